import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { UnreadableRecordError, type RecordStorage } from '@/services/storage/RecordStorage';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { topicEntrySchema, topicPageSchema, type HelpTopic, type TopicPage } from './HelpTopic';
import type { IndexEntry } from './topicIndex';

const SET_KEY_PREFIX = 'reference:set:';
const OWNER_KEY_PREFIX = 'reference:owner:';
const STANDARD_KEY = `${OWNER_KEY_PREFIX}standard`;
const CUSTOM_FILE_KEY_PREFIX = `${OWNER_KEY_PREFIX}file:`;
const BOOKMARKS_KEY = 'reference:bookmarks';
const CACHE_BUILT_AT_KEY = 'reference:cache-built-at';

/** Keeps an index record under MAX_STORED_VALUE_BYTES even when every field has its maximum length. */
const INDEX_CHUNK_SIZE = 100;
const WRITE_BATCH_SIZE = 20;

/** Immutable topics under one key prefix: a chunked index, and a page and a search text for each topic. */
const topicSetSchema = z.object({ id: z.uuid(), topicCount: z.int().nonnegative() });

const standardReferenceSchema = z.object({
  version: z.string(),
  downloadedAt: z.iso.datetime(),
  etag: z.string().optional(),
  topicSet: topicSetSchema,
});

const customHelpFileSchema = z.object({
  id: z.uuid(),
  fileName: z.string(),
  kind: z.enum(['help', 'alias', 'about']),
  importedAt: z.iso.datetime(),
  state: z.enum(['pending', 'valid', 'invalid']),
  errorText: z.string().optional(),
  topicSet: topicSetSchema.optional(),
  /** Present for help saved from a server. It has no file, and `fileName` is the command's name. */
  serverName: z.string().optional(),
});

const indexChunkSchema = z.array(topicEntrySchema);
const searchRecordSchema = z.object({ id: z.string(), searchText: z.string() });

type TopicSet = z.infer<typeof topicSetSchema>;
type StandardReference = z.infer<typeof standardReferenceSchema>;
export type CustomHelpFile = z.infer<typeof customHelpFileSchema>;

/**
 * Topics are never changed in place. A new set is written in full, then the one record that owns it is replaced, so an
 * interrupted write leaves the previous topics whole.
 */
export class ReferenceRepository {
  constructor(private readonly storage: RecordStorage) {}

  /** `topics` have distinct ids. `onProgress` receives a fraction, and can throw to stop the write. */
  async writeTopicSet(topics: HelpTopic[], onProgress?: (fraction: number) => void): Promise<TopicSet> {
    const id = createUuid();
    for (const [batchIndex, batch] of splitIntoChunks(topics, WRITE_BATCH_SIZE).entries()) {
      onProgress?.((batchIndex * WRITE_BATCH_SIZE) / topics.length);
      await this.storage.writeRecords(
        batch.flatMap(({ searchText, ...page }): [string, unknown][] => [
          [getSetKey(id, 'page', page.id), page],
          [getSetKey(id, 'text', page.id), { id: page.id, searchText }],
        ]),
      );
      await yieldToEventLoop();
    }
    await this.storage.writeRecords(
      splitIntoChunks(topics, INDEX_CHUNK_SIZE).map((chunk, chunkIndex) => [
        getSetKey(id, 'index', chunkIndex),
        // The schema strips every field that an entry does not have.
        indexChunkSchema.parse(chunk),
      ]),
    );
    return { id, topicCount: topics.length };
  }

  /** Throws UnreadableRecordError when a part of the index is damaged or missing. */
  async readEntries({ id, topicCount }: TopicSet): Promise<IndexEntry[]> {
    const chunks = await Promise.all(
      Array.from({ length: Math.ceil(topicCount / INDEX_CHUNK_SIZE) }, (_, chunkIndex) =>
        this.readRequiredRecord(getSetKey(id, 'index', chunkIndex), indexChunkSchema),
      ),
    );
    return chunks.flat().map((entry) => ({ ...entry, setId: id }));
  }

  readPage({ setId, id }: IndexEntry): Promise<TopicPage> {
    return this.readRequiredRecord(getSetKey(setId, 'page', id), topicPageSchema);
  }

  async readSearchText({ setId, id }: IndexEntry): Promise<string> {
    return (await this.readRequiredRecord(getSetKey(setId, 'text', id), searchRecordSchema)).searchText;
  }

  /** Must not run between `writeTopicSet` and the write of the set's owner. */
  async deleteUnownedTopicSets(): Promise<void> {
    const ownerKeys = await this.storage.listKeys(OWNER_KEY_PREFIX);
    // A text search also protects the set of an owner that no longer passes its schema.
    const ownersText = (await Promise.all(ownerKeys.map((key) => this.storage.readRecordText(key)))).join();
    const setKeys = await this.storage.listKeys(SET_KEY_PREFIX);
    const getSetId = (key: string): string => key.slice(SET_KEY_PREFIX.length).split(':', 1)[0] ?? '';
    const ownedSetIds = new Set([...new Set(setKeys.map(getSetId))].filter((setId) => ownersText.includes(setId)));
    await this.storage.removeRecords(setKeys.filter((key) => !ownedSetIds.has(getSetId(key))));
  }

  readStandardReference(): Promise<StandardReference | null> {
    return this.storage.readRecord(STANDARD_KEY, standardReferenceSchema);
  }

  writeStandardReference(reference: StandardReference): Promise<void> {
    return this.storage.writeRecord(STANDARD_KEY, reference);
  }

  removeStandardReference(): Promise<void> {
    return this.storage.removeRecords([STANDARD_KEY]);
  }

  readCustomFiles(): Promise<CustomHelpFile[]> {
    return this.storage.readRecords(CUSTOM_FILE_KEY_PREFIX, customHelpFileSchema);
  }

  writeCustomFile(file: CustomHelpFile): Promise<void> {
    return this.storage.writeRecord(CUSTOM_FILE_KEY_PREFIX + file.id, file);
  }

  removeCustomFile(fileId: string): Promise<void> {
    return this.storage.removeRecords([CUSTOM_FILE_KEY_PREFIX + fileId]);
  }

  /** Returns an empty list for a damaged record, which RecordStorage reports and keeps. */
  async readBookmarkIds(): Promise<string[]> {
    return (await this.storage.readRecords(BOOKMARKS_KEY, z.array(z.string()))).flat();
  }

  writeBookmarkIds(topicIds: string[]): Promise<void> {
    return this.storage.writeRecord(BOOKMARKS_KEY, topicIds);
  }

  async readCacheBuiltAt(): Promise<string | undefined> {
    return (await this.storage.readRecords(CACHE_BUILT_AT_KEY, z.iso.datetime()))[0];
  }

  writeCacheBuiltAt(cacheBuiltAt: string): Promise<void> {
    return this.storage.writeRecord(CACHE_BUILT_AT_KEY, cacheBuiltAt);
  }

  private async readRequiredRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value> {
    const value = await this.storage.readRecord(key, schema);
    if (value === null) throw new UnreadableRecordError(key);
    return value;
  }
}

function getSetKey(setId: string, recordKind: 'index' | 'page' | 'text', name: string | number): string {
  return `${SET_KEY_PREFIX}${setId}:${recordKind}:${name}`;
}
