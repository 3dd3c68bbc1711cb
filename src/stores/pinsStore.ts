import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { MAX_PINNED_COMMAND_LENGTH, MAX_PINNED_COMMANDS } from '@/constants/limits';
import { maskSecrets } from '@/powershell/maskSecrets';
import { UnreadableRecordError, type RecordStorage } from '@/services/storage/RecordStorage';
import { UserFacingError } from '@/utils/UserFacingError';

export const PINS_KEY_PREFIX = 'pinned-commands:';
const NO_COMMANDS: string[] = [];

/** Every action rejects, and changes nothing, when storage fails. */
interface PinsState {
  /** Masked, in the order in which they were pinned. */
  commandsByServerId: Partial<Record<string, string[]>>;
  loadPins: (serverId: string) => Promise<void>;
  /** Masks `command` and pins it, or unpins it if it is pinned. Resolves to whether it is pinned now. */
  togglePin: (serverId: string, command: string) => Promise<boolean>;
  deletePins: (serverId: string) => Promise<void>;
}

export type PinsStore = StoreApi<PinsState>;

export function selectPinnedCommands(state: PinsState, serverId: string): string[] {
  return state.commandsByServerId[serverId] ?? NO_COMMANDS;
}

/** Returns the form in which `command` is stored, or `null` if it is too long to pin. */
export function createPinText(command: string): string | null {
  return command.length > MAX_PINNED_COMMAND_LENGTH ? null : maskSecrets(command.trim());
}

export function createPinsStore(storage: RecordStorage): PinsStore {
  const runExclusively = pLimit(1);

  async function readCommands(serverId: string): Promise<string[]> {
    try {
      return (await storage.readRecord(PINS_KEY_PREFIX + serverId, z.array(z.string()))) ?? [];
    } catch (error) {
      // RecordStorage has reported the damaged list, and preserves it before the next write.
      if (error instanceof UnreadableRecordError) return [];
      throw error;
    }
  }

  return createStore<PinsState>()((set) => {
    function setCommands(serverId: string, commands: string[]): void {
      set((state) => ({ commandsByServerId: { ...state.commandsByServerId, [serverId]: commands } }));
    }

    return {
      commandsByServerId: {},

      loadPins: (serverId) => runExclusively(async () => setCommands(serverId, await readCommands(serverId))),

      togglePin: (serverId, command) =>
        runExclusively(async () => {
          const pinText = createPinText(command);
          if (pinText === null) throw new UserFacingError('This command is too long to pin. Save it as a script.');
          const oldCommands = await readCommands(serverId);
          const wasPinned = oldCommands.includes(pinText);
          if (!wasPinned && oldCommands.length >= MAX_PINNED_COMMANDS) {
            throw new UserFacingError(`A server can have ${MAX_PINNED_COMMANDS} pinned commands. Unpin one first.`);
          }
          const commands = wasPinned ? oldCommands.filter((other) => other !== pinText) : [...oldCommands, pinText];
          await storage.writeRecord(PINS_KEY_PREFIX + serverId, commands);
          setCommands(serverId, commands);
          return !wasPinned;
        }),

      deletePins: (serverId) =>
        runExclusively(async () => {
          await storage.removeRecords([PINS_KEY_PREFIX + serverId]);
          setCommands(serverId, []);
        }),
    };
  });
}
