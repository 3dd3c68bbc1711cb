import { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';

import { type RecordStorage, UnreadableRecordError } from './RecordStorage';
import { type Script, scriptSchema, type StoredText, storedTextSchema } from './scriptSchema';

const SCRIPT_KEY_PREFIX = 'script:';
/** The keys of bodies and drafts continue with the script's id. */
const TEXT_KEY_PREFIX = 'script-text:';

/** JSON escapes a UTF-16 code unit to at most 6 bytes, and adds two quotes. */
const CHUNK_LENGTH = Math.floor((MAX_STORED_VALUE_BYTES - 2) / 6);

const draftSchema = storedTextSchema.extend({ savedAt: z.iso.datetime() });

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

  async readDraft(scriptId: string): Promise<ScriptDraft | null> {
    const draftKey = getDraftKey(scriptId);
    const draft = await this.records.readRecord(draftKey, draftSchema);
    return draft && { text: await this.readChunks(draftKey, draft), savedAt: draft.savedAt };
  }

  async writeDraft(scriptId: string, { text, savedAt }: ScriptDraft): Promise<void> {
    const draftKey = getDraftKey(scriptId);
    const previous = await this.records.readRecord(draftKey, draftSchema).catch((error: unknown) => {
      // RecordStorage preserves a damaged record before it is overwritten.
      if (error instanceof UnreadableRecordError) return null;
      throw error;
    });
    const storedText = await this.writeChunks(draftKey, text, previous ?? undefined);
    await this.records.writeRecord(draftKey, { ...storedText, savedAt });
    if (previous) await this.removeUnreferencedRecords(listChunkKeys(draftKey, previous));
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

function listChunkKeys(textKey: string, { contentVersion, chunkCount }: StoredText): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${textKey}:${contentVersion}:${index}`);
}
