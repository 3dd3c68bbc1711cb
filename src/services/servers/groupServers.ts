import { compareSortKeys, createSortKey, sortByName } from '@/utils/sortByName';

import type { Server } from '../storage/serverSchema';

export interface ServerGroup {
  /** Absent for the servers without a group, which come last. */
  name?: string;
  servers: Server[];
}

export function filterServers(servers: Server[], searchText: string): Server[] {
  const term = searchText.trim().toLowerCase();
  return servers.filter(({ name, host, username, group, computerName }) =>
    [name, host, username, group, computerName].some((text) => text?.toLowerCase().includes(term)),
  );
}

/** Sorts groups and their servers by name. Group names that differ only in case are one group. */
export function groupServers(servers: Server[]): ServerGroup[] {
  const groups = new Map<string | undefined, ServerGroup>();
  for (const server of sortByName(servers)) {
    const key = server.group?.toLowerCase();
    const group = groups.get(key) ?? { name: server.group, servers: [] };
    group.servers.push(server);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) =>
      Number(first.name === undefined) - Number(second.name === undefined) ||
      compareSortKeys(createSortKey(first.name ?? ''), createSortKey(second.name ?? '')),
  );
}
