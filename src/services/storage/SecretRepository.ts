import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { MAX_SECRET_CHUNK_BYTES } from '@/constants/limits';

import { StorageWriteError, UnreadableRecordError, type RecordStorage } from './RecordStorage';
import type { SecretStore } from './SecretStore';

const KEY_PREFIX = 'secret-index:';

const indexEntrySchema = z.object({ secretRef: z.string(), ownerKey: z.string(), chunkCount: z.int() });
type IndexEntry = z.infer<typeof indexEntrySchema>;

/**
 * Immutable secrets, in chunks. Secure storage cannot list its keys, so an index entry in RecordStorage is written
 * before a secret and removed after it. An interrupted write therefore leaves nothing that cannot be found.
 */
export class SecretRepository {
  constructor(
    private readonly storage: RecordStorage,
    private readonly secretStore: SecretStore,
  ) {}

  /**
   * Stores `secret`, lets `writeOwner` write its reference into the record at `ownerKey`, then deletes `previousRef`.
   * When a step fails, the record keeps its previous secret.
   */
  async replaceSecret<Owner>(options: {
    ownerKey: string;
    secret: string;
    previousRef: string | undefined;
    writeOwner: (secretRef: string) => Promise<Owner>;
  }): Promise<Owner> {
    const secretRef = createUuid();
    let owner: Owner;
    try {
      await this.writeSecret(secretRef, options.ownerKey, options.secret);
      owner = await options.writeOwner(secretRef);
    } catch (error) {
      await this.releaseSecret(secretRef);
      throw error;
    }
    await this.releaseSecret(options.previousRef);
    return owner;
  }

  /** Returns `null` when the secret is gone, as it is on a phone restored from a backup. */
  async readSecret(secretRef: string): Promise<string | null> {
    const entry = await this.readIndexEntry(secretRef);
    if (!entry) return null;
    const chunks = await Promise.all(listChunkKeys(entry).map((key) => this.secretStore.getItem(key)));
    return chunks.includes(null) ? null : utf8toString(fromBase64(chunks.join('')));
  }

  /** Deletes a secret that its owner no longer refers to. `deleteOrphanedSecrets` completes a deletion that fails. */
  async releaseSecret(secretRef: string | undefined): Promise<void> {
    if (secretRef === undefined) return;
    try {
      const entry = await this.readIndexEntry(secretRef);
      if (!entry) return;
      for (const key of listChunkKeys(entry)) await this.secretStore.removeItem(key);
      await this.storage.removeRecords([KEY_PREFIX + secretRef]);
    } catch {
      // The index entry remains, so the next launch finds the secret again.
    }
  }

  /** Must run before any secret is written, because a secret is briefly unreferenced during `replaceSecret`. */
  async deleteOrphanedSecrets(): Promise<void> {
    const entries = await this.storage.readRecords(KEY_PREFIX, indexEntrySchema);
    const ownerTexts = await this.storage.readRecordTexts(entries.map(({ ownerKey }) => ownerKey));
    for (const { secretRef, ownerKey } of entries) {
      // A text search also protects the secret of an owner that no longer passes its schema.
      if (!ownerTexts.get(ownerKey)?.includes(secretRef)) await this.releaseSecret(secretRef);
    }
  }

  private async readIndexEntry(secretRef: string): Promise<IndexEntry | null> {
    try {
      return await this.storage.readRecord(KEY_PREFIX + secretRef, indexEntrySchema);
    } catch (error) {
      if (error instanceof UnreadableRecordError) return null;
      throw error;
    }
  }

  private async writeSecret(secretRef: string, ownerKey: string, secret: string): Promise<void> {
    // Base64 is one byte a character, so a chunk boundary cannot split a character or exceed the byte limit.
    const encodedSecret = toBase64(utf8fromString(secret));
    const entry = { secretRef, ownerKey, chunkCount: Math.ceil(encodedSecret.length / MAX_SECRET_CHUNK_BYTES) };
    await this.storage.writeRecord(KEY_PREFIX + secretRef, entry);
    try {
      for (const [index, key] of listChunkKeys(entry).entries()) {
        const start = index * MAX_SECRET_CHUNK_BYTES;
        await this.secretStore.setItem(key, encodedSecret.slice(start, start + MAX_SECRET_CHUNK_BYTES));
      }
    } catch (cause) {
      throw new StorageWriteError(cause);
    }
  }
}

function listChunkKeys({ secretRef, chunkCount }: IndexEntry): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${secretRef}.${index}`);
}
