import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import { migrateStorage } from './migrateStorage';
import { RecordStorage } from './RecordStorage';

function createStorage(version?: number) {
  const store = new MemoryKeyValueStore();
  if (version) store.values.set('schemaVersion', String(version));
  return { store, storage: new RecordStorage(store) };
}

it('starts a new install at version 1', async () => {
  const { store, storage } = createStorage();

  await migrateStorage(storage);

  expect(store.values.get('schemaVersion')).toBe('1');
});

it('runs only the migrations after the stored version', async () => {
  const migrations = [jest.fn(), jest.fn()];

  await migrateStorage(createStorage(2).storage, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
});

it('keeps the last completed version when a migration fails', async () => {
  const { store, storage } = createStorage(1);

  await expect(migrateStorage(storage, [jest.fn(), () => Promise.reject(new Error('full'))])).rejects.toThrow('full');

  expect(store.values.get('schemaVersion')).toBe('2');
});

it('refuses data from a newer release', async () => {
  await expect(migrateStorage(createStorage(99).storage)).rejects.toThrow('newer version');
});
