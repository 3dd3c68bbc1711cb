import { type ChangeSet, Text } from '@codemirror/state';
import { createStore, type StoreApi } from 'zustand';

import { hasSignatureBlock } from '@/services/scripts/hasSignatureBlock';
import { getFirstLineEnding, normalizeLineEndings, restoreLineEndings } from '@/services/scripts/lineEndings';
import type { ScriptDraft } from '@/services/storage/ScriptRepository';
import type { Script, ScriptEncoding, TextChange } from '@/services/storage/scriptSchema';
import type { ScriptsStore } from '@/stores/scriptsStore';
import { getUserMessage } from '@/utils/UserFacingError';

import { DraftWriter } from './DraftWriter';
import type { EditorDocument, EditorStatus } from './editorBridge';
import { measureEditorText } from './measureEditorText';
import { createChangeSet } from './textChanges';

/** The stored script, with its body also as the editor's LF text. */
interface SavedVersion {
  script: Script;
  body: string;
  text: Text;
}

type EditorPhase =
  | { name: 'loading' }
  | { name: 'failed'; message: string }
  | { name: 'draftOffered'; draft: ScriptDraft }
  | { name: 'editing' };

interface EditorState {
  phase: EditorPhase;
  isModified: boolean;
  isSigned: boolean;
  hasDraftFailed: boolean;
  /** `null` until the editor page has shown the text. */
  status: EditorStatus | null;
  /** Increases when the editor page must load the text again. */
  documentVersion: number;
  loadScript: () => Promise<void>;
  answerDraftOffer: (answer: 'restore' | 'discard') => void;
  getDocument: () => EditorDocument;
  applyUpdate: (changes: TextChange[], status: EditorStatus) => void;
  /** The text with the file's line endings. */
  getBody: () => string;
  /** The selected text, preceded by white space that keeps its line and column numbers. */
  getPaddedSelection: () => string;
  /** Rejects when the text cannot be saved, and then changes nothing. */
  saveScript: (encoding?: ScriptEncoding) => Promise<void>;
  discardChanges: () => void;
  /** Follows a save from elsewhere, such as cloud sync. Unsaved changes stay in the editor. */
  syncWithStoredScript: () => Promise<void>;
}

export type EditorStore = StoreApi<EditorState>;

/** Holds the text of one open script. The editor page only mirrors it, so the text survives the end of the web view. */
export function createEditorStore(scripts: ScriptsStore, scriptId: string): EditorStore {
  const { readScript, readDraft, saveScript } = scripts.getState();
  let saved: SavedVersion | null = null;
  // A rope, so that a keystroke neither copies nor compares the whole script.
  let text = Text.empty;
  let draftWriter: DraftWriter | null = null;
  let pendingSave: Promise<unknown> = Promise.resolve();

  return createStore<EditorState>((set, get) => {
    function getSavedVersion(): SavedVersion {
      if (!saved) throw new Error(`Script ${scriptId} has not been loaded`);
      return saved;
    }

    function setSavedVersion(script: Script, body: string): SavedVersion {
      saved = { script, body, text: createText(normalizeLineEndings(body)) };
      set({ isSigned: hasSignatureBlock(body) });
      return saved;
    }

    function setText(newText: Text, changes?: ChangeSet): void {
      const { script, text: savedText } = getSavedVersion();
      text = newText;
      const isModified = !text.eq(savedText);
      if (isModified !== get().isModified) set({ isModified });
      draftWriter?.updateDraft({ script, text, isModified }, changes);
    }

    function setDraftFailed(hasDraftFailed: boolean): void {
      if (hasDraftFailed !== get().hasDraftFailed) set({ hasDraftFailed });
    }

    function reloadDocument(): void {
      set(({ documentVersion }) => ({ documentVersion: documentVersion + 1 }));
    }

    return {
      phase: { name: 'loading' },
      isModified: false,
      isSigned: false,
      hasDraftFailed: false,
      status: null,
      documentVersion: 0,

      async loadScript() {
        try {
          const { script, body } = await readScript(scriptId);
          text = setSavedVersion(script, body).text;
          draftWriter = new DraftWriter(scripts, text, setDraftFailed);
          // Storage reports a damaged draft itself, and it must not lock the user out of the script.
          const draft = await readDraft(scriptId).catch(() => null);
          set({
            phase: draft && draft.text !== text.toString() ? { name: 'draftOffered', draft } : { name: 'editing' },
          });
        } catch (error) {
          set({ phase: { name: 'failed', message: getUserMessage(error, 'Nothing was deleted. Try again.') } });
        }
      },

      answerDraftOffer(answer) {
        const { phase } = get();
        if (phase.name !== 'draftOffered') return;
        setText(answer === 'restore' ? createText(phase.draft.text) : text);
        set({ phase: { name: 'editing' } });
      },

      getDocument() {
        const { script, body } = getSavedVersion();
        const format = { encodingName: script.encoding.name, lineEndingLength: getFirstLineEnding(body).length };
        const content = text.toString();
        const byteCount = get().isModified ? measureEditorText(content, format) : script.byteCount;
        return { ...format, text: content, byteCount, cursorOffset: get().status?.selectionTo ?? 0 };
      },

      applyUpdate(changes, status) {
        const changeSet = createChangeSet(changes, text.length);
        if (!changeSet.empty) setText(changeSet.apply(text), changeSet);
        set({ status });
      },

      getBody() {
        const { body } = getSavedVersion();
        return get().isModified ? restoreLineEndings(text.toString(), body) : body;
      },

      getPaddedSelection() {
        const { selectionFrom = 0, selectionTo = 0 } = get().status ?? {};
        const line = text.lineAt(selectionFrom);
        const padding = '\n'.repeat(line.number - 1) + ' '.repeat(selectionFrom - line.from);
        return padding + text.sliceString(selectionFrom, selectionTo);
      },

      async saveScript(newEncoding) {
        if (!get().isModified && !newEncoding) return;
        const body = get().getBody();
        const encoding = newEncoding ?? getSavedVersion().script.encoding;
        const save = saveScript(scriptId, { body, encoding }).then((script) => setSavedVersion(script, body));
        pendingSave = save.catch(() => undefined);
        await save;
        // The user may have typed during the save.
        setText(text);
        if (newEncoding) reloadDocument();
      },

      discardChanges() {
        setText(getSavedVersion().text);
      },

      async syncWithStoredScript() {
        await pendingSave;
        const storedScript = scripts.getState().scripts.find(({ id }) => id === scriptId);
        if (!saved || !storedScript || storedScript.contentVersion === saved.script.contentVersion) return;
        const { script, body } = await readScript(scriptId);
        const storedText = setSavedVersion(script, body).text;
        // A draft that is still on offer must not be replaced by the stored text.
        if (get().phase.name === 'editing') setText(get().isModified ? text : storedText);
        else text = storedText;
        reloadDocument();
      },
    };
  });
}

function createText(content: string): Text {
  return Text.of(content.split('\n'));
}
