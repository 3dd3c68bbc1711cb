import type { Server } from '../storage/serverSchema';

/** Whether a connection to `server` passes through, or ends at, the server with id `hopId`. */
function isOnRoute(hopId: string, server: Server, servers: Server[]): boolean {
  const visitedIds = new Set<string>();
  let hop: Server | undefined = server;
  while (hop && !visitedIds.has(hop.id)) {
    visitedIds.add(hop.id);
    const jumpServerId: string | undefined = hop.jumpServerId;
    hop = jumpServerId === undefined ? undefined : servers.find(({ id }) => id === jumpServerId);
  }
  return visitedIds.has(hopId);
}

/** The SSH servers that the server with id `serverId` can connect through without forming a cycle. */
export function listJumpCandidates(serverId: string, servers: Server[]): Server[] {
  return servers.filter((server) => server.protocol === 'ssh' && !isOnRoute(serverId, server, servers));
}

/** The servers that connect through the server with id `serverId`, directly or not. */
export function listDependentServers(serverId: string, servers: Server[]): Server[] {
  return servers.filter((server) => server.id !== serverId && isOnRoute(serverId, server, servers));
}
