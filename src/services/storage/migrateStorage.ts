import { z } from 'zod';

import { UserFacingError } from '@/utils/UserFacingError';

import type { RecordStorage } from './RecordStorage';

const VERSION_KEY = 'schemaVersion';

type Migration = (storage: RecordStorage) => Promise<void>;

/** The entry at index `n` upgrades version `n + 1`. It runs again after an interruption, so it must be idempotent. */
const MIGRATIONS: Migration[] = [];

export async function migrateStorage(storage: RecordStorage, migrations = MIGRATIONS): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.readRecord(VERSION_KEY, z.int().min(1));
  if (storedVersion === null) return storage.writeRecord(VERSION_KEY, currentVersion);
  if (storedVersion > currentVersion) {
    throw new UserFacingError('Your data was saved by a newer version of Poshdeck. Update the app to open it.');
  }
  for (const [index, migration] of migrations.entries()) {
    if (index + 1 < storedVersion) continue;
    await migration(storage);
    await storage.writeRecord(VERSION_KEY, index + 2);
  }
}
