import type { ZodType } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';
import { UserFacingError } from '@/utils/UserFacingError';

import type { KeyValueStore } from './KeyValueStore';

const PRESERVED_KEY_PREFIX = 'unreadable:';

export class StorageWriteError extends UserFacingError {
  constructor(cause: unknown) {
    super('Could not save. Free some storage on this phone and try again.', { cause });
  }
}

export class UnreadableRecordError extends UserFacingError {
  constructor(readonly key: string) {
    super('This item is damaged and cannot be opened. Its data has been kept.');
  }
}

/** JSON records over a KeyValueStore. Every read passes a schema, and an unreadable value is never discarded. */
export class RecordStorage {
  private readonly unreadableValues = new Map<string, string>();
  private pendingKeyListing: Promise<readonly string[]> | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onUnreadableRecord?: (key: string) => void,
  ) {}

  /** Returns `null` for a missing record. Throws UnreadableRecordError for one that fails `schema`. */
  async readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    const text = await this.store.getItem(key);
    if (text === null) return null;
    const value = this.parseRecord(key, text, schema);
    if (value === undefined) throw new UnreadableRecordError(key);
    return value;
  }

  /** Returns the readable records whose key starts with `keyPrefix`, and reports the others. */
  async readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]> {
    const entries = await this.store.multiGet(await this.listKeys(keyPrefix));
    return entries
      .map(([key, text]) => (text === null ? undefined : this.parseRecord(key, text, schema)))
      .filter((value) => value !== undefined);
  }

  /** Returns the stored JSON text without validating it. */
  readRecordText(key: string): Promise<string | null> {
    return this.store.getItem(key);
  }

  /** Returns the stored JSON texts by key, in one call to the store. */
  async readRecordTexts(keys: string[]): Promise<Map<string, string | null>> {
    return new Map(await this.store.multiGet(keys));
  }

  /** Reads every key of the store, so it must not run for each write. Calls that overlap share one listing. */
  async listKeys(keyPrefix: string): Promise<string[]> {
    this.pendingKeyListing ??= this.store.getAllKeys().finally(() => {
      this.pendingKeyListing = null;
    });
    return (await this.pendingKeyListing).filter((key) => key.startsWith(keyPrefix));
  }

  writeRecord(key: string, value: unknown): Promise<void> {
    return this.writeRecords([[key, value]]);
  }

  /** Not atomic on iOS: write the record that refers to these in a later call. */
  async writeRecords(records: [key: string, value: unknown][]): Promise<void> {
    if (records.length === 0) return;
    try {
      const entries = records.map(([key, value]) => serializeRecord(key, value));
      for (const [key] of entries) await this.preserveUnreadableValue(key);
      await this.store.multiSet(entries);
    } catch (cause) {
      throw new StorageWriteError(cause);
    } finally {
      this.pendingKeyListing = null;
    }
  }

  async removeRecords(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    try {
      await this.store.multiRemove(keys);
    } catch (cause) {
      throw new StorageWriteError(cause);
    } finally {
      this.pendingKeyListing = null;
    }
    for (const key of keys) this.unreadableValues.delete(key);
  }

  /** For records that an operation has left unreferenced. It has taken effect, so a failure here is not its failure. */
  removeUnreferencedRecords(keys: string[]): Promise<void> {
    return this.removeRecords(keys).catch(() => undefined);
  }

  /**
   * Removes the records that an interrupted creation or deletion left without an owner. An owner's key is
   * `ownerKeyPrefix` and an id. A dependent key is one of `dependentKeyPrefixes`, that id, and optionally `:` and more.
   */
  async removeOrphanedRecords(ownerKeyPrefix: string, dependentKeyPrefixes: string[]): Promise<void> {
    const keys = await this.listKeys('');
    const ownerKeys = new Set(keys.filter((key) => key.startsWith(ownerKeyPrefix)));
    await this.removeUnreferencedRecords(
      dependentKeyPrefixes.flatMap((keyPrefix) =>
        keys.filter((key) => key.startsWith(keyPrefix) && !ownerKeys.has(ownerKeyPrefix + getOwnerId(key, keyPrefix))),
      ),
    );
  }

  private parseRecord<Value>(key: string, text: string, schema: ZodType<Value>): Value | undefined {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      this.unreadableValues.set(key, text);
      this.onUnreadableRecord?.(key);
      return undefined;
    }
  }

  private async preserveUnreadableValue(key: string): Promise<void> {
    const text = this.unreadableValues.get(key);
    if (text === undefined) return;
    await this.store.multiSet([[`${PRESERVED_KEY_PREFIX}${key}:${Date.now()}`, text]]);
    this.unreadableValues.delete(key);
  }
}

/** Returns the segment of `key` that follows `keyPrefix`. */
export function getOwnerId(key: string, keyPrefix: string): string {
  return key.slice(keyPrefix.length).split(':', 1)[0] ?? '';
}

function serializeRecord(key: string, value: unknown): [string, string] {
  const text = JSON.stringify(value);
  const byteCount = getUtf8ByteLength(text);
  if (byteCount > MAX_STORED_VALUE_BYTES) {
    throw new RangeError(
      `Record ${key} of ${byteCount} bytes exceeds MAX_STORED_VALUE_BYTES ${MAX_STORED_VALUE_BYTES}`,
    );
  }
  return [key, text];
}
