import { createStore, type StoreApi } from 'zustand';

import type { CommandMetadata } from '@/powershell/CommandMetadata';
import type { CommandRepository } from '@/services/commands/CommandRepository';
import {
  queryCommandHelp,
  queryCommandMetadata,
  queryCommandModules,
  type CommandModules,
} from '@/services/commands/queryServerCommands';
import { getStarterMetadata } from '@/services/commands/starterCommands';
import type { SessionQueries } from '@/services/remote/RemoteSession';
import { UserFacingError } from '@/utils/UserFacingError';

import type { ReferenceStore } from './reference/ReferenceState';
import type { ServersStore } from './serversStore';
import { selectSession, type SessionsStore } from './sessions/sessionsStore';

const MAX_RECENT_COUNT = 6;

interface ServerCommands {
  modules?: CommandModules;
  refreshState?: 'refreshing' | 'failed';
}

interface CommandsState {
  /** Newest first. */
  recentNames: string[];
  commandsByServerId: Partial<Record<string, ServerCommands>>;
  /** Reads what is stored, then asks the server once for each connection. Never rejects. */
  loadCommands: (serverId: string | undefined, signal: AbortSignal) => Promise<void>;
  /** Never rejects: a failure is in `refreshState`. */
  refreshServerCommands: (serverId: string, signal?: AbortSignal) => Promise<void>;
  /** Prefers the server's parameters, which match its version. Rejects when no source has any. */
  readMetadata: (name: string, serverId: string | undefined, signal: AbortSignal) => Promise<CommandMetadata>;
  /** Adds the server's help for `name` to the reference. */
  saveServerHelp: (serverId: string, name: string, metadata: CommandMetadata) => Promise<void>;
  recordUse: (name: string) => Promise<void>;
  deleteServerCommands: (serverId: string) => Promise<void>;
}

export type CommandsStore = StoreApi<CommandsState>;

interface CommandsDependencies {
  repository: CommandRepository;
  servers: ServersStore;
  sessions: SessionsStore;
  reference: ReferenceStore;
}

/** Everything that this store keeps can be obtained again, so a failed read or write only loses the shortcut. */
const ignoreCacheError = (): null => null;

export function createCommandsStore({ repository, servers, sessions, reference }: CommandsDependencies): CommandsStore {
  const listedConnections = new WeakSet<SessionQueries>();
  const getQueries = (serverId: string): SessionQueries | null => sessions.getState().getQueries(serverId);
  const findServer = (serverId: string): { name: string } | undefined =>
    servers.getState().servers.find(({ id }) => id === serverId);

  return createStore<CommandsState>((set, get) => {
    function updateServer(serverId: string, changes: ServerCommands): void {
      const { commandsByServerId } = get();
      set({
        commandsByServerId: { ...commandsByServerId, [serverId]: { ...commandsByServerId[serverId], ...changes } },
      });
    }

    async function readServerMetadata(
      serverId: string,
      name: string,
      hasFallback: boolean,
      signal: AbortSignal,
    ): Promise<CommandMetadata | null> {
      const cachedMetadata = await repository.readMetadata(serverId, name).catch(ignoreCacheError);
      const queries = getQueries(serverId);
      const hasAlternative = hasFallback || cachedMetadata !== null;
      // A query waits behind a running command or another query.
      const isBusy =
        selectSession(sessions.getState(), serverId).state === 'running' ||
        get().commandsByServerId[serverId]?.refreshState === 'refreshing';
      if (!queries || (isBusy && hasAlternative)) return cachedMetadata;
      try {
        const metadata = await queryCommandMetadata(queries, name, signal);
        if (metadata && findServer(serverId)) {
          await repository.writeMetadata(serverId, name, metadata).catch(ignoreCacheError);
        }
        return metadata;
      } catch (error) {
        if (hasAlternative) return cachedMetadata;
        throw error;
      }
    }

    return {
      recentNames: [],
      commandsByServerId: {},

      loadCommands: async (serverId, signal) => {
        set({ recentNames: (await repository.readRecentNames().catch(ignoreCacheError)) ?? get().recentNames });
        if (serverId === undefined) return;
        if (!get().commandsByServerId[serverId]?.modules) {
          const modules = await repository.readModules(serverId).catch(ignoreCacheError);
          if (modules) updateServer(serverId, { modules });
        }
        const queries = getQueries(serverId);
        if (queries && !listedConnections.has(queries)) await get().refreshServerCommands(serverId, signal);
      },

      refreshServerCommands: async (serverId, signal) => {
        const queries = getQueries(serverId);
        if (!queries || signal?.aborted) return;
        updateServer(serverId, { refreshState: 'refreshing' });
        try {
          const modules = await queryCommandModules(queries, signal);
          if (!findServer(serverId)) return;
          listedConnections.add(queries);
          updateServer(serverId, { modules, refreshState: undefined });
          await repository.writeModules(serverId, modules).catch(ignoreCacheError);
        } catch {
          updateServer(serverId, { refreshState: signal?.aborted ? undefined : 'failed' });
        }
      },

      readMetadata: async (name, serverId, signal) => {
        const referenceMetadata = await reference.getState().readCommandMetadata(name).catch(ignoreCacheError);
        const localMetadata = referenceMetadata ?? getStarterMetadata(name);
        const serverMetadata =
          serverId === undefined ? null : await readServerMetadata(serverId, name, localMetadata !== null, signal);
        const metadata = serverMetadata ? addHelpText(serverMetadata, referenceMetadata) : localMetadata;
        if (metadata) return metadata;
        const isConnected = serverId !== undefined && getQueries(serverId) !== null;
        throw new UserFacingError(
          isConnected ? 'The server does not have this command.' : 'Connect to the server to read them once.',
        );
      },

      saveServerHelp: async (serverId, name, metadata) => {
        const queries = getQueries(serverId);
        const server = findServer(serverId);
        if (!queries || !server) throw new UserFacingError('Connect to the server to save its help.');
        await reference.getState().saveCommandHelp(await queryCommandHelp(queries, name, metadata), server.name);
      },

      recordUse: async (name) => {
        const recentNames = [...new Set([name, ...get().recentNames])].slice(0, MAX_RECENT_COUNT);
        set({ recentNames });
        await repository.writeRecentNames(recentNames).catch(ignoreCacheError);
      },

      deleteServerCommands: async (serverId) => {
        await repository.deleteServerCache(serverId);
        updateServer(serverId, { modules: undefined, refreshState: undefined });
      },
    };
  });
}

function addHelpText(metadata: CommandMetadata, documentedMetadata: CommandMetadata | null): CommandMetadata {
  const helpTexts = new Map(documentedMetadata?.parameters.map(({ name, helpText }) => [name, helpText]));
  return {
    ...metadata,
    parameters: metadata.parameters.map((parameter) => ({ ...parameter, helpText: helpTexts.get(parameter.name) })),
  };
}
