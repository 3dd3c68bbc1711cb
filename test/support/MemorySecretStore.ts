import { MAX_SECRET_CHUNK_BYTES } from '@/constants/limits';
import type { SecretStore } from '@/services/storage/SecretStore';

/** Enforces the key format and the value size of expo-secure-store. */
export class MemorySecretStore implements SecretStore {
  readonly values = new Map<string, string>();
  /** Called before each key is written or removed. It throws to simulate a failure. */
  onBeforeWrite: (key: string) => void = () => undefined;

  getItem(key: string) {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  async setItem(key: string, value: string) {
    await Promise.resolve();
    this.onBeforeWrite(key);
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key ${key}`);
    if (Buffer.byteLength(value) > MAX_SECRET_CHUNK_BYTES) throw new Error(`Value of ${key} is too large`);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    await Promise.resolve();
    this.onBeforeWrite(key);
    this.values.delete(key);
  }
}
