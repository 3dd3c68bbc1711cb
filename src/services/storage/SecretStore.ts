/** The device's secure storage. Keys match `^[\w.-]+$`, and values hold at most MAX_SECRET_CHUNK_BYTES. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
