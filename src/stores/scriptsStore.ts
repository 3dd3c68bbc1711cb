import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { getScriptSynopsis } from '@/powershell/getScriptSynopsis';
import {
  DEFAULT_SCRIPT_ENCODING,
  encodeScriptFile,
  measureScript,
  type ScriptContent,
} from '@/services/scripts/scriptFile';
import { createUniqueScriptName } from '@/services/scripts/scriptName';
import { UnreadableRecordError } from '@/services/storage/RecordStorage';
import type { ScriptDraft, ScriptRepository } from '@/services/storage/ScriptRepository';
import type { CloudLink, DraftJournal, Script, StoredText } from '@/services/storage/scriptSchema';
import { insertByName, sortByName } from '@/utils/sortByName';
import { UserFacingError } from '@/utils/UserFacingError';

/** The cloud file that some content came from. */
type CloudSource = Omit<CloudLink, 'syncedContentVersion'>;

interface NewScript extends Partial<ScriptContent> {
  name: string;
  isPinned?: boolean;
  cloudSource?: CloudSource;
}

interface ScriptsState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Sorted by name. */
  scripts: Script[];
  loadScripts: () => Promise<void>;
  /** A taken name gets a suffix. For a file, spread the result of `decodeScriptFile` into the argument. */
  createScript: (newScript: NewScript) => Promise<Script>;
  readScript: (scriptId: string) => Promise<{ script: Script; body: string }>;
  /** `bytes` is the file of `script.contentVersion`. */
  readScriptFile: (scriptId: string) => Promise<{ script: Script; bytes: Uint8Array }>;
  /** Replaces the body and discards the draft. With `cloudSource`, the script matches that file and keeps its draft. */
  saveScript: (scriptId: string, content: ScriptContent, cloudSource?: CloudSource) => Promise<Script>;
  renameScript: (scriptId: string, name: string) => Promise<Script>;
  duplicateScript: (scriptId: string) => Promise<Script>;
  deleteScript: (scriptId: string) => Promise<void>;
  setPinned: (scriptId: string, isPinned: boolean) => Promise<Script>;
  setCloudLink: (scriptId: string, cloudLink: CloudLink | undefined) => Promise<Script>;
  readDraft: (scriptId: string) => Promise<ScriptDraft | null>;
  /** Writes the whole text, and returns it as the snapshot for `saveDraftJournal`. */
  saveDraft: (scriptId: string, text: string) => Promise<StoredText>;
  /** Ignores a journal whose `contentVersion` a save has replaced. */
  saveDraftJournal: (scriptId: string, journal: DraftJournal) => Promise<void>;
  discardDraft: (scriptId: string) => Promise<void>;
}

export type ScriptsStore = StoreApi<ScriptsState>;

export function hasChangesNotUploaded({ cloudLink, contentVersion }: Script): boolean {
  return cloudLink !== undefined && cloudLink.syncedContentVersion !== contentVersion;
}

export function createScriptsStore(repository: ScriptRepository): ScriptsStore {
  // One operation at a time keeps names unique, and keeps a read away from a body that a save is replacing.
  const enqueue = pLimit(1);

  return createStore<ScriptsState>((set, get) => {
    function getScript(scriptId: string): Script {
      const script = get().scripts.find(({ id }) => id === scriptId);
      if (!script) throw new UserFacingError('This script is no longer on this phone.');
      return script;
    }

    function listOtherScripts(scriptId?: string): Script[] {
      return get().scripts.filter(({ id }) => id !== scriptId);
    }

    function getAvailableName(name: string, scriptId?: string): string {
      const takenNames = listOtherScripts(scriptId).map((script) => script.name);
      return createUniqueScriptName(name, takenNames);
    }

    function publishScript(script: Script): Script {
      set({ scripts: insertByName(listOtherScripts(script.id), script) });
      return script;
    }

    function updateScript(scriptId: string, getChanges: () => Partial<Script>): Promise<Script> {
      return enqueue(async () => {
        const script = { ...getScript(scriptId), ...getChanges() };
        await repository.writeScript(script);
        return publishScript(script);
      });
    }

    /** Stores the draft as a snapshot, so that it stays readable after the body is replaced. */
    async function detachDraftFromBody(script: Script): Promise<void> {
      try {
        const draft = await repository.readDraft(script);
        if (draft) await repository.writeDraftSnapshot(script, draft);
      } catch (error) {
        if (!(error instanceof UnreadableRecordError)) throw error;
      }
    }

    return {
      loadStatus: 'loading',
      scripts: [],

      loadScripts: () =>
        enqueue(async () => {
          try {
            set({ scripts: sortByName(await repository.listScripts()), loadStatus: 'ready' });
            await repository.removeUnreferencedTexts(get().scripts);
          } catch {
            set({ loadStatus: 'failed' });
          }
        }),

      createScript: ({ name, body = '', encoding = DEFAULT_SCRIPT_ENCODING, isPinned = false, cloudSource }) =>
        enqueue(async () => {
          const contentFields = getContentFields({ body, encoding });
          const fields = {
            ...contentFields,
            id: createUuid(),
            name: getAvailableName(name),
            isPinned,
            createdAt: contentFields.updatedAt,
            cloudLink: cloudSource && { ...cloudSource, syncedContentVersion: 1 },
          };
          return publishScript(await repository.writeScriptWithBody(fields, body));
        }),

      readScript: (scriptId) =>
        enqueue(async () => {
          const script = getScript(scriptId);
          return { script, body: await repository.readBody(script) };
        }),

      async readScriptFile(scriptId) {
        const { script, body } = await get().readScript(scriptId);
        return { script, bytes: encodeScriptFile({ body, encoding: script.encoding }) };
      },

      saveScript: (scriptId, content, cloudSource) =>
        enqueue(async () => {
          const previous = getScript(scriptId);
          const cloudLink = cloudSource
            ? { ...cloudSource, syncedContentVersion: previous.contentVersion + 1 }
            : previous.cloudLink;
          const fields = { ...previous, ...getContentFields(content), cloudLink };
          if (cloudSource) await detachDraftFromBody(previous);
          const script = publishScript(await repository.writeScriptWithBody(fields, content.body, previous));
          // The script is saved. A draft that survives is only offered back, never applied by itself.
          if (!cloudSource) await repository.deleteDraft(scriptId).catch(() => undefined);
          return script;
        }),

      renameScript: (scriptId, name) => updateScript(scriptId, () => ({ name: getAvailableName(name, scriptId) })),

      async duplicateScript(scriptId) {
        const { script, body } = await get().readScript(scriptId);
        return get().createScript({ name: script.name, body, encoding: script.encoding });
      },

      deleteScript: (scriptId) =>
        enqueue(async () => {
          await repository.deleteScript(scriptId);
          set({ scripts: listOtherScripts(scriptId) });
        }),

      setPinned: (scriptId, isPinned) => updateScript(scriptId, () => ({ isPinned })),
      setCloudLink: (scriptId, cloudLink) => updateScript(scriptId, () => ({ cloudLink })),

      readDraft: (scriptId) => enqueue(() => repository.readDraft(getScript(scriptId))),
      saveDraft: (scriptId, text) =>
        enqueue(() => repository.writeDraftSnapshot(getScript(scriptId), { text, savedAt: new Date().toISOString() })),
      saveDraftJournal: (scriptId, journal) =>
        enqueue(async () => {
          if (journal.contentVersion !== getScript(scriptId).contentVersion) return;
          await repository.writeDraftJournal(scriptId, journal, new Date().toISOString());
        }),
      discardDraft: (scriptId) => enqueue(() => repository.deleteDraft(scriptId)),
    };
  });
}

function getContentFields(content: ScriptContent): Pick<Script, 'byteCount' | 'encoding' | 'synopsis' | 'updatedAt'> {
  return {
    byteCount: measureScript(content),
    encoding: content.encoding,
    synopsis: getScriptSynopsis(content.body),
    updatedAt: new Date().toISOString(),
  };
}
