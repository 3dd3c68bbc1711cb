import { MAX_STORAGE_BYTES, MAX_STORED_VALUE_BYTES } from '@/constants/limits';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';

/** Enforces Android's size limits. A batch is applied one key at a time, as on iOS. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  capacityBytes = MAX_STORAGE_BYTES;
  /** Called before each key is written or removed. It throws to simulate a failure. */
  onBeforeWrite: (key: string) => void = () => undefined;

  getItem(key: string) {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  multiGet(keys: readonly string[]) {
    return Promise.resolve(keys.map((key) => [key, this.values.get(key) ?? null] as const));
  }

  getAllKeys() {
    return Promise.resolve([...this.values.keys()]);
  }

  async multiSet(entries: [string, string][]) {
    await Promise.resolve();
    let usedBytes = [...this.values.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);
    for (const [key, value] of entries) {
      this.onBeforeWrite(key);
      const valueBytes = Buffer.byteLength(value);
      usedBytes += valueBytes - Buffer.byteLength(this.values.get(key) ?? '');
      if (valueBytes > MAX_STORED_VALUE_BYTES) throw new Error(`Value of ${key} has ${valueBytes} bytes`);
      if (usedBytes > this.capacityBytes) throw new Error('database or disk is full');
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    await Promise.resolve();
    for (const key of keys) {
      this.onBeforeWrite(key);
      this.values.delete(key);
    }
  }
}
