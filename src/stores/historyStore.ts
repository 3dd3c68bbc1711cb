import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { maskSecrets } from '@/powershell/maskSecrets';
import type {
  HistoryEntry,
  HistoryRepository,
  HistoryResult,
  ScriptReference,
} from '@/services/storage/HistoryRepository';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** Masking takes about a second a megabyte on a phone, so a longer command is first sent and shown as running. */
const MAX_UNDEFERRED_COMMAND_LENGTH = 20_000;

/** Every action rejects when storage fails. */
interface HistoryState {
  /** Newest first. A server is absent until its history has been loaded. */
  entriesByServerId: Partial<Record<string, HistoryEntry[]>>;
  loadHistory: (serverId: string) => Promise<void>;
  /** The whole masked command, of which `entry.command` may be only the start. */
  readCommand: (entry: HistoryEntry) => Promise<string>;
  /** Masks `command` and stores it with the status `unknown`, which stays if the app ends first. Returns its id. */
  recordCommand: (serverId: string, command: string, script?: ScriptReference) => Promise<string>;
  recordResult: (serverId: string, entryId: string, result: HistoryResult) => Promise<void>;
  clearHistory: (serverId: string) => Promise<void>;
  clearAllHistory: () => Promise<void>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(repository: HistoryRepository): HistoryStore {
  return createStore<HistoryState>()((set) => {
    function setEntries(serverId: string, entries: HistoryEntry[]): void {
      set((state) => ({ entriesByServerId: { ...state.entriesByServerId, [serverId]: entries } }));
    }

    return {
      entriesByServerId: {},

      async loadHistory(serverId) {
        setEntries(serverId, await repository.listEntries(serverId));
      },

      readCommand: (entry) => repository.readCommand(entry),

      async recordCommand(serverId, command, script) {
        if (command.length > MAX_UNDEFERRED_COMMAND_LENGTH) await yieldToEventLoop();
        const id = createUuid();
        const entry = { id, serverId, command: maskSecrets(command), ranAt: new Date().toISOString(), script };
        setEntries(serverId, await repository.addEntry({ ...entry, status: 'unknown' }));
        return id;
      },

      async recordResult(serverId, entryId, result) {
        setEntries(serverId, await repository.updateResult(serverId, entryId, result));
      },

      async clearHistory(serverId) {
        await repository.clearEntries(serverId);
        setEntries(serverId, []);
      },

      async clearAllHistory() {
        await repository.clearAllEntries();
        set(({ entriesByServerId }) => ({
          entriesByServerId: Object.fromEntries(Object.keys(entriesByServerId).map((serverId) => [serverId, []])),
        }));
      },
    };
  });
}
