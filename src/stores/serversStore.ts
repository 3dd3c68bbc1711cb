import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { ServerRepository } from '@/services/storage/ServerRepository';
import type { Server } from '@/services/storage/serverSchema';

/** Every write rejects, and changes nothing, when storage fails. */
interface ServersState {
  servers: Server[];
  loadServers: () => Promise<void>;
  getServer: (serverId: string) => Server | undefined;
  addServer: (server: Omit<Server, 'secretRef'>, secret: string | null) => Promise<void>;
  /** Adds servers without secrets, and notifies subscribers once. After a failure, those already written stay. */
  addServers: (servers: Omit<Server, 'secretRef'>[]) => Promise<void>;
  /** `secret` replaces the stored secret, `null` deletes it, and `undefined` keeps it. Ignores a deleted server. */
  updateServer: (
    serverId: string,
    changes: Partial<Omit<Server, 'id' | 'secretRef'>>,
    secret?: string | null,
  ) => Promise<void>;
  /** Returns `null` when no secret is stored, or secure storage has lost it. */
  readSecret: (serverId: string) => Promise<string | null>;
  /** Deletes the record and its secret. Screens call `deleteServer`, which also removes what depends on them. */
  removeServer: (serverId: string) => Promise<void>;
}

export type ServersStore = StoreApi<ServersState>;

export function createServersStore(repository: ServerRepository): ServersStore {
  const runExclusively = pLimit(1);
  return createStore((set, get) => ({
    servers: [],

    loadServers: async () => set({ servers: await repository.listServers() }),

    getServer: (serverId) => get().servers.find((server) => server.id === serverId),

    addServer: (server, secret) =>
      runExclusively(async () => {
        const storedServer = await repository.writeServer({ ...server, secretRef: undefined }, secret);
        set({ servers: [...get().servers, storedServer] });
      }),

    addServers: (servers) =>
      runExclusively(async () => {
        const storedServers: Server[] = [];
        try {
          for (const server of servers) {
            storedServers.push(await repository.writeServer({ ...server, secretRef: undefined }));
          }
        } finally {
          set({ servers: [...get().servers, ...storedServers] });
        }
      }),

    updateServer: (serverId, changes, secret) =>
      runExclusively(async () => {
        const previousServer = get().getServer(serverId);
        if (!previousServer) return;
        const storedServer = await repository.writeServer({ ...previousServer, ...changes }, secret);
        set({ servers: get().servers.map((server) => (server.id === serverId ? storedServer : server)) });
      }),

    readSecret: (serverId) =>
      runExclusively(async () => {
        const server = get().getServer(serverId);
        return server ? repository.readSecret(server) : null;
      }),

    removeServer: (serverId) =>
      runExclusively(async () => {
        const server = get().getServer(serverId);
        if (!server) return;
        await repository.deleteServer(server);
        set({ servers: get().servers.filter(({ id }) => id !== serverId) });
      }),
  }));
}
