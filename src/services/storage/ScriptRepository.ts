import { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';

import { normalizeLineEndings } from '../scripts/lineEndings';
import { type RecordStorage, UnreadableRecordError } from './RecordStorage';
import { type DraftJournal, draftSchema, type Script, scriptSchema, type StoredText, type TextChange } from './scriptSchema';

const SCRIPT_KEY_PREFIX = 'script:';
/** The keys of bodies and drafts continue with the script's id. */
const TEXT_KEY_PREFIX = 'script-text:';

/** JSON escapes a UTF-16 code unit to at most 6 bytes, and adds two quotes. */
const CHUNK_LENGTH = Math.floor((MAX_STORED_VALUE_BYTES - 2) / 6);

export interface ScriptDraft {
  text: string;
  savedAt: string;
}

const getScriptKey = (scriptId: string): string => SCRIPT_KEY_PREFIX + scriptId;
const getBodyKey = (scriptId: string): string => `${TEXT_KEY_PREFIX}${scriptId}:body`;
const getDraftKey = (scriptId: string): string => `${TEXT_KEY_PREFIX}${scriptId}:draft`;

/**
 * A text is written as new chunks first, then the one record that points to them. An interrupted write therefore
 * leaves the previous text whole. Callers do not overlap calls that concern one script.
 */
export class ScriptRepository {
  constructor(private readonly records: RecordStorage) {}

  listScripts(): Promise<Script[]> {
    return this.records.readRecords(SCRIPT_KEY_PREFIX, scriptSchema);
  }

  readBody(script: Script): Promise<string> {
    return this.readChunks(getBodyKey(script.id), script);
  }

  /** Writes every field but the body. */
  writeScript(script: Script): Promise<void> {
    return this.records.writeRecord(getScriptKey(script.id), script);
  }

  async writeScriptWithBody(fields: Omit<Script, keyof StoredText>, body: string, previous?: Script): Promise<Script> {
    const bodyKey = getBodyKey(fields.id);
    const script = { ...fields, ...(await this.writeChunks(bodyKey, body, previous)) };
    await this.writeScript(script);
    if (previous) await this.removeUnreferencedRecords(listChunkKeys(bodyKey, previous));
    return script;
  }

  async deleteScript(scriptId: string): Promise<void> {
    await this.records.removeRecords([getScriptKey(scriptId)]);
    await this.removeUnreferencedRecords(await this.records.listKeys(TEXT_KEY_PREFIX + scriptId));
  }

  async readDraft(script: Script): Promise<ScriptDraft | null> {
    const draftKey = getDraftKey(script.id);
    const draft = await this.records.readRecord(draftKey, draftSchema);
    // A save that was interrupted before it removed the draft leaves changes to a body that no longer exists.
    if (!draft || (!draft.snapshot && draft.contentVersion !== script.contentVersion)) return null;
    const baseText = draft.snapshot
      ? await this.readChunks(draftKey, draft.snapshot)
      : normalizeLineEndings(await this.readBody(script));
    return { text: applyTextChanges(baseText, draft.changes), savedAt: draft.savedAt };
  }

  /** Writes one small record, whatever the size of the script. */
  writeDraftJournal(scriptId: string, journal: DraftJournal, savedAt: string): Promise<void> {
    return this.records.writeRecord(getDraftKey(scriptId), { ...journal, savedAt });
  }

  /** Returns the snapshot, for later journals to refer to. */
  async writeDraftSnapshot({ id, contentVersion }: Script, { text, savedAt }: ScriptDraft): Promise<StoredText> {
    const draftKey = getDraftKey(id);
    const previous = await this.records.readRecord(draftKey, draftSchema).catch((error: unknown) => {
      // RecordStorage preserves a damaged record before it is overwritten.
      if (error instanceof UnreadableRecordError) return null;
      throw error;
    });
    const snapshot = await this.writeChunks(draftKey, text, previous?.snapshot ?? undefined);
    await this.writeDraftJournal(id, { contentVersion, snapshot, changes: [] }, savedAt);
    if (previous?.snapshot) await this.removeUnreferencedRecords(listChunkKeys(draftKey, previous.snapshot));
    return snapshot;
  }

  async deleteDraft(scriptId: string): Promise<void> {
    const draftKey = getDraftKey(scriptId);
    await this.records.removeRecords([draftKey]);
    await this.removeUnreferencedRecords(await this.records.listKeys(draftKey));
  }

  /** Removes the texts that an interrupted creation or deletion left without a script. */
  async removeOrphanedTexts(): Promise<void> {
    const scriptKeys = new Set(await this.records.listKeys(SCRIPT_KEY_PREFIX));
    const textKeys = await this.records.listKeys(TEXT_KEY_PREFIX);
    await this.removeUnreferencedRecords(
      textKeys.filter((key) => !scriptKeys.has(getScriptKey(key.split(':')[1] ?? ''))),
    );
  }

  private async readChunks(textKey: string, storedText: StoredText): Promise<string> {
    const chunks = await Promise.all(
      listChunkKeys(textKey, storedText).map((key) => this.records.readRecord(key, z.string())),
    );
    if (chunks.includes(null)) throw new UnreadableRecordError(textKey);
    return chunks.join('');
  }

  private async writeChunks(textKey: string, text: string, previous: StoredText | undefined): Promise<StoredText> {
    const storedText = {
      contentVersion: (previous?.contentVersion ?? 0) + 1,
      chunkCount: Math.ceil(text.length / CHUNK_LENGTH),
    };
    await this.records.writeRecords(
      listChunkKeys(textKey, storedText).map((key, index) => [
        key,
        text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
      ]),
    );
    return storedText;
  }

  /** The operation has already taken effect, so a failure here must not report it as failed. */
  private removeUnreferencedRecords(keys: string[]): Promise<void> {
    return this.records.removeRecords(keys).catch(() => undefined);
  }
}

function applyTextChanges(text: string, changes: TextChange[]): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insertedText } of changes) {
    result += text.slice(offset, from) + insertedText;
    offset = to;
  }
  return result + text.slice(offset);
}

function listChunkKeys(textKey: string, { contentVersion, chunkCount }: StoredText): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${textKey}:${contentVersion}:${index}`);
}
