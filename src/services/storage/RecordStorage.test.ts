import { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import { RecordStorage, StorageWriteError, UnreadableRecordError } from './RecordStorage';

const schema = z.object({ name: z.string() });

function createStorage(values: Record<string, string> = {}) {
  const store = new MemoryKeyValueStore();
  for (const [key, value] of Object.entries(values)) store.values.set(key, value);
  const onUnreadableRecord = jest.fn();
  return { store, onUnreadableRecord, storage: new RecordStorage(store, onUnreadableRecord) };
}

it('returns the readable records beside a damaged one', async () => {
  const { storage } = createStorage({ 'item:1': '{"name":"first"}', 'item:2': '{"na' });

  expect(await storage.readRecords('item:', schema)).toEqual([{ name: 'first' }]);
});

it('reports a record that fails its schema', async () => {
  const { storage, onUnreadableRecord } = createStorage({ 'item:1': '{"name":7}' });

  await expect(storage.readRecord('item:1', schema)).rejects.toThrow(UnreadableRecordError);

  expect(onUnreadableRecord).toHaveBeenCalledWith('item:1');
});

it('preserves an unreadable value when its key is written again', async () => {
  const { storage, store } = createStorage({ 'item:1': '{"na' });
  await storage.readRecords('item:', schema);

  await storage.writeRecord('item:1', { name: 'new' });

  expect([...store.values.values()]).toContain('{"na');
});

it('keeps the previous value when a record exceeds the size limit', async () => {
  const { storage } = createStorage({ 'item:1': '{"name":"first"}' });

  const write = storage.writeRecord('item:1', { name: 'x'.repeat(MAX_STORED_VALUE_BYTES) });

  await expect(write).rejects.toThrow(StorageWriteError);
  expect(await storage.readRecord('item:1', schema)).toEqual({ name: 'first' });
});
