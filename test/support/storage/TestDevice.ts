import { setImmediate } from 'node:timers/promises';

import { RecordStorage } from '@/services/storage/RecordStorage';
import { createAppStores } from '@/stores/createAppStores';

import { createTestServices } from '../createTestServices';

export interface StorageSnapshot {
  records: Record<string, string>;
  secrets: Record<string, string>;
  /** The shared help files, as text. */
  files: Record<string, string>;
}

/** A phone's storage, on which the app can be launched repeatedly. */
export class TestDevice {
  readonly services = createTestServices();
  /** For the repositories that no store exposes. */
  readonly storage = new RecordStorage(this.services.keyValueStore);

  constructor({ records, secrets, files }: StorageSnapshot = { records: {}, secrets: {}, files: {} }) {
    for (const [key, value] of Object.entries(records)) this.services.keyValueStore.values.set(key, value);
    for (const [key, value] of Object.entries(secrets)) this.services.secretStore.values.set(key, value);
    for (const [name, text] of Object.entries(files)) this.writeSharedFile(name, text);
  }

  /** Also waits for background loading and clean-up, which in-memory storage completes in microtasks. */
  async launchApp() {
    const stores = await createAppStores(this.services);
    await setImmediate();
    return stores;
  }

  /** `listener` runs before each key of either store is written or removed, and throws to fail that write. */
  interceptWrites(listener: () => void) {
    this.services.keyValueStore.onBeforeWrite = listener;
    this.services.secretStore.onBeforeWrite = listener;
  }

  writeSharedFile(name: string, text: string) {
    this.services.files.sharedFiles.set(name, Uint8Array.from(Buffer.from(text)));
  }

  createSnapshot(): StorageSnapshot {
    const { keyValueStore, secretStore, files } = this.services;
    return {
      records: Object.fromEntries(keyValueStore.values),
      secrets: Object.fromEntries(secretStore.values),
      files: Object.fromEntries([...files.sharedFiles].map(([name, bytes]) => [name, Buffer.from(bytes).toString()])),
    };
  }
}
