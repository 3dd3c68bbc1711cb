import pLimit from 'p-limit';
import { z } from 'zod';

import { HISTORY_CHUNK_LENGTH, MAX_HISTORY_ENTRIES, MAX_INLINE_HISTORY_LENGTH } from '@/constants/limits';

import { getOwnerId, UnreadableRecordError, type RecordStorage } from './RecordStorage';

const LIST_KEY_PREFIX = 'history:';
const CHUNK_KEY_PREFIX = 'history-command:';
export const HISTORY_KEY_PREFIXES = [LIST_KEY_PREFIX, CHUNK_KEY_PREFIX];

/** A ScriptArgument other than a secure string. */
const storedArgumentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['string', 'expression']), value: z.string() }),
  z.object({ kind: z.literal('number'), value: z.number() }),
  z.object({ kind: z.literal('boolean'), value: z.boolean() }),
  z.object({ kind: z.literal('list'), value: z.array(z.string()) }),
]);

const scriptReferenceSchema = z.object({
  /** Absent when the text did not come from a script on this phone. */
  id: z.string().optional(),
  /** A selection leads to its lines in the script, but cannot be run again. */
  isSelection: z.boolean().optional(),
  name: z.string(),
  /** The arguments that hold no secret, for filling in the run form again. */
  parameters: z.record(z.string(), storedArgumentSchema),
});

const historyEntrySchema = z.object({
  id: z.uuid(),
  serverId: z.uuid(),
  /** Masked. For a script, its name and arguments. With `chunkCount`, only the start: use `readCommand`. */
  command: z.string(),
  chunkCount: z.int().positive().optional(),
  ranAt: z.iso.datetime(),
  status: z.enum(['ok', 'error', 'cancelled', 'unknown']),
  exitCode: z.number().optional(),
  script: scriptReferenceSchema.optional(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type ScriptReference = z.infer<typeof scriptReferenceSchema>;
export type HistoryResult = Pick<HistoryEntry, 'status' | 'exitCode'>;

/** One list a server, newest first. A method that changes a list resolves to the new list. */
export class HistoryRepository {
  /** Each change reads and rewrites a list, so changes must not interleave. */
  private readonly runExclusively = pLimit(1);

  constructor(private readonly storage: RecordStorage) {}

  listEntries(serverId: string): Promise<HistoryEntry[]> {
    const entries = this.runExclusively(() => this.readList(serverId));
    this.runExclusively(() => this.removeUnreferencedChunks(serverId)).catch(() => undefined);
    return entries;
  }

  async readCommand(entry: HistoryEntry): Promise<string> {
    if (entry.chunkCount === undefined) return entry.command;
    let command = '';
    for (const key of listChunkKeys(entry)) {
      const chunk = await this.storage.readRecord(key, z.string());
      if (chunk === null) throw new UnreadableRecordError(key);
      command += chunk;
    }
    return command;
  }

  addEntry(entry: Omit<HistoryEntry, 'chunkCount'>): Promise<HistoryEntry[]> {
    return this.runExclusively(async () => {
      const entries = [await this.writeLongCommand(entry), ...(await this.readList(entry.serverId))];
      const droppedEntries = entries.splice(MAX_HISTORY_ENTRIES);
      await this.storage.writeRecord(LIST_KEY_PREFIX + entry.serverId, entries);
      await this.storage.removeUnreferencedRecords(droppedEntries.flatMap(listChunkKeys));
      return entries;
    });
  }

  /** Writes nothing when the entry was cleared while its command ran. */
  updateResult(serverId: string, entryId: string, { status, exitCode }: HistoryResult): Promise<HistoryEntry[]> {
    return this.runExclusively(async () => {
      const entries = await this.readList(serverId);
      if (!entries.some(({ id }) => id === entryId)) return entries;
      const updatedEntries = entries.map((entry) => (entry.id === entryId ? { ...entry, status, exitCode } : entry));
      await this.storage.writeRecord(LIST_KEY_PREFIX + serverId, updatedEntries);
      return updatedEntries;
    });
  }

  clearEntries(serverId: string): Promise<void> {
    return this.removeListsAndChunks(LIST_KEY_PREFIX + serverId, CHUNK_KEY_PREFIX + serverId);
  }

  clearAllEntries(): Promise<void> {
    return this.removeListsAndChunks(LIST_KEY_PREFIX, CHUNK_KEY_PREFIX);
  }

  /** Completes an interrupted clearing. Must not overlap `addEntry`. */
  removeOrphanedChunks(): Promise<void> {
    return this.storage.removeOrphanedRecords(LIST_KEY_PREFIX, [CHUNK_KEY_PREFIX]);
  }

  private removeListsAndChunks(listKeyPrefix: string, chunkKeyPrefix: string): Promise<void> {
    return this.runExclusively(async () => {
      const [listKeys, chunkKeys] = await Promise.all([
        this.storage.listKeys(listKeyPrefix),
        this.storage.listKeys(chunkKeyPrefix),
      ]);
      await this.storage.removeRecords(listKeys);
      await this.storage.removeUnreferencedRecords(chunkKeys);
    });
  }

  /** Cleans up after an interrupted `addEntry`. Doing so at launch would read every server's list. */
  private async removeUnreferencedChunks(serverId: string): Promise<void> {
    const keyPrefix = `${CHUNK_KEY_PREFIX}${serverId}:`;
    const chunkKeys = await this.storage.listKeys(keyPrefix);
    if (chunkKeys.length === 0) return;
    // A text search also protects the chunks of a list that no longer passes its schema.
    const listText = await this.storage.readRecordText(LIST_KEY_PREFIX + serverId);
    await this.storage.removeUnreferencedRecords(
      chunkKeys.filter((key) => !listText?.includes(getOwnerId(key, keyPrefix))),
    );
  }

  private async readList(serverId: string): Promise<HistoryEntry[]> {
    try {
      return (await this.storage.readRecord(LIST_KEY_PREFIX + serverId, z.array(historyEntrySchema))) ?? [];
    } catch (error) {
      // RecordStorage has reported the damaged list, and preserves it before the next write.
      if (error instanceof UnreadableRecordError) return [];
      throw error;
    }
  }

  private async writeLongCommand(entry: HistoryEntry): Promise<HistoryEntry> {
    const { command } = entry;
    if (command.length <= MAX_INLINE_HISTORY_LENGTH) return entry;
    const shortenedEntry = {
      ...entry,
      command: command.slice(0, MAX_INLINE_HISTORY_LENGTH),
      chunkCount: Math.ceil(command.length / HISTORY_CHUNK_LENGTH),
    };
    await this.storage.writeRecords(
      listChunkKeys(shortenedEntry).map((key, index) => [
        key,
        command.slice(index * HISTORY_CHUNK_LENGTH, (index + 1) * HISTORY_CHUNK_LENGTH),
      ]),
    );
    return shortenedEntry;
  }
}

function listChunkKeys({ serverId, id, chunkCount = 0 }: HistoryEntry): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${CHUNK_KEY_PREFIX}${serverId}:${id}:${index}`);
}
