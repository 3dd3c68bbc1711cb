import { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';

import { normalizeLineEndings } from '../scripts/lineEndings';
import { getOwnerId, type RecordStorage, UnreadableRecordError } from './RecordStorage';
import {
  type DraftJournal,
  draftSchema,
  type Script,
  scriptSchema,
  type StoredText,
  type TextChange,
} from './scriptSchema';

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
    if (previous) await this.records.removeUnreferencedRecords(listChunkKeys(bodyKey, previous));
    return script;
  }

  async deleteScript(scriptId: string): Promise<void> {
    await this.records.removeRecords([getScriptKey(scriptId)]);
    await this.records.removeUnreferencedRecords(await this.records.listKeys(TEXT_KEY_PREFIX + scriptId));
  }

  async readDraft(script: Script): Promise<ScriptDraft | null> {
    const draftKey = getDraftKey(script.id);
    const draft = await this.records.readRecord(draftKey, draftSchema);
    if (!draft || isDraftObsolete(draft, script)) return null;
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
    const previous = await this.readReplaceableJournal(id);
    const snapshot = await this.writeChunks(draftKey, text, previous?.snapshot ?? undefined);
    await this.writeDraftJournal(id, { contentVersion, snapshot, changes: [] }, savedAt);
    if (previous?.snapshot) await this.records.removeUnreferencedRecords(listChunkKeys(draftKey, previous.snapshot));
    return snapshot;
  }

  async deleteDraft(scriptId: string): Promise<void> {
    const draftKey = getDraftKey(scriptId);
    const journal = await this.readReplaceableJournal(scriptId);
    await this.records.removeRecords([draftKey]);
    if (journal?.snapshot) await this.records.removeUnreferencedRecords(listChunkKeys(draftKey, journal.snapshot));
  }

  /** Removes what interrupted writes left behind. The texts of a damaged script or draft are kept. */
  async removeUnreferencedTexts(readableScripts: Script[]): Promise<void> {
    const [textKeys] = await Promise.all([
      this.records.listKeys(TEXT_KEY_PREFIX),
      this.records.removeOrphanedRecords(SCRIPT_KEY_PREFIX, [TEXT_KEY_PREFIX]),
    ]);
    const keysByScriptId = new Map<string, string[]>();
    for (const key of textKeys) {
      const scriptId = getOwnerId(key, TEXT_KEY_PREFIX);
      keysByScriptId.set(scriptId, [...(keysByScriptId.get(scriptId) ?? []), key]);
    }
    for (const script of readableScripts) {
      const storedKeys = keysByScriptId.get(script.id) ?? [];
      if (storedKeys.length <= script.chunkCount) continue;
      const referencedKeys = await this.listReferencedKeys(script).catch(() => storedKeys);
      await this.records.removeUnreferencedRecords(storedKeys.filter((key) => !referencedKeys.includes(key)));
    }
  }

  private async listReferencedKeys(script: Script): Promise<string[]> {
    const bodyKeys = listChunkKeys(getBodyKey(script.id), script);
    const draftKey = getDraftKey(script.id);
    const journal = await this.records.readRecord(draftKey, draftSchema);
    if (!journal || isDraftObsolete(journal, script)) return bodyKeys;
    return [...bodyKeys, draftKey, ...(journal.snapshot ? listChunkKeys(draftKey, journal.snapshot) : [])];
  }

  /** Returns `null` for a damaged record too, which RecordStorage preserves before it is overwritten. */
  private async readReplaceableJournal(scriptId: string): Promise<DraftJournal | null> {
    try {
      return await this.records.readRecord(getDraftKey(scriptId), draftSchema);
    } catch (error) {
      if (error instanceof UnreadableRecordError) return null;
      throw error;
    }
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
}

/** A save that was interrupted before it removed the draft leaves changes to a body that no longer exists. */
function isDraftObsolete({ snapshot, contentVersion }: DraftJournal, script: Script): boolean {
  return !snapshot && contentVersion !== script.contentVersion;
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
