import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { UnreadableRecordError, type RecordStorage } from '@/services/storage/RecordStorage';
import { settingsSchema, type Settings } from '@/services/storage/settingsSchema';

const SETTINGS_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Rejects, and changes nothing, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: RecordStorage): SettingsStore {
  const runExclusively = pLimit(1);
  return createStore((set, get) => ({
    settings: settingsSchema.parse({}),

    loadSettings: async () => {
      try {
        const settings = await storage.readRecord(SETTINGS_KEY, settingsSchema);
        if (settings) set({ settings });
      } catch (error) {
        // RecordStorage has reported the record, and preserves it before the next write.
        if (!(error instanceof UnreadableRecordError)) throw error;
      }
    },

    updateSettings: (changes) =>
      runExclusively(async () => {
        const settings = settingsSchema.parse({ ...get().settings, ...changes });
        await storage.writeRecord(SETTINGS_KEY, settings);
        set({ settings });
      }),
  }));
}
