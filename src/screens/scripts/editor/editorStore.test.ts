import fc from 'fast-check';

import { MAX_DRAFT_JOURNAL_LENGTH } from '@/constants/limits';
import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { ScriptRepository } from '@/services/storage/ScriptRepository';
import { createScriptsStore } from '@/stores/scriptsStore';
import { createEditorStatus } from '@test/support/createEditorStatus';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import { createEditorStore } from './editorStore';

const CLOUD_SOURCE = { accountId: 'account', remotePath: '/a.ps1', remoteRevision: 'r1' };

async function openEditor(body: string) {
  const keyValueStore = new MemoryKeyValueStore();
  const scripts = createScriptsStore(new ScriptRepository(new RecordStorage(keyValueStore)));
  const { id } = await scripts.getState().createScript({ name: 'A.ps1', body });
  const reopenEditor = async () => {
    const editor = createEditorStore(scripts, id);
    await editor.getState().loadScript();
    return editor;
  };
  const editor = await reopenEditor();
  return {
    editor,
    keyValueStore,
    reopenEditor,
    replaceText: (from: number, to: number, insertedText: string) =>
      editor.getState().applyUpdate([{ from, to, insertedText }], createEditorStatus()),
    readBody: async () => (await scripts.getState().readScript(id)).body,
    replaceFromCloud: (newBody: string) =>
      scripts.getState().saveScript(id, { body: newBody, encoding: DEFAULT_SCRIPT_ENCODING }, CLOUD_SOURCE),
    saveElsewhere: (newBody: string) =>
      scripts.getState().saveScript(id, { body: newBody, encoding: DEFAULT_SCRIPT_ENCODING }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Lets pending promises settle without advancing the clock. */
const flushWrites = () => jest.advanceTimersByTimeAsync(0);

it('saves an edit with the line endings of the file', async () => {
  const { editor, replaceText, readBody } = await openEditor('a\r\nc\r\n');
  replaceText(2, 2, 'b\n');

  await editor.getState().saveScript();

  expect(await readBody()).toBe('a\r\nb\r\nc\r\n');
});

it('applies several changes of one update at their original offsets', async () => {
  const { editor } = await openEditor('a-a');
  const changes = [0, 2].map((from) => ({ from, to: from + 1, insertedText: 'long' }));

  editor.getState().applyUpdate(changes, createEditorStatus());

  expect(editor.getState().getBody()).toBe('long-long');
});

it('is unmodified again when an edit is undone', async () => {
  const { editor, replaceText } = await openEditor('a\n\r\n# SIG # Begin signature block\r\n');
  replaceText(0, 0, 'x');

  replaceText(0, 1, '');

  expect(editor.getState().isModified).toBe(false);
});

it('gives a reloaded editor page the edited text', async () => {
  const { editor, replaceText } = await openEditor('a');

  replaceText(1, 1, 'ö');

  expect(editor.getState().getDocument()).toMatchObject({ text: 'aö', byteCount: 3 });
});

it('offers the draft after the app ends without saving', async () => {
  const { replaceText, reopenEditor } = await openEditor('a');
  replaceText(1, 1, 'b');

  await flushWrites();

  expect((await reopenEditor()).getState().phase).toMatchObject({ name: 'draftOffered', draft: { text: 'ab' } });
});

it('writes one small record for a keystroke in a large script', async () => {
  const { replaceText, keyValueStore } = await openEditor('x'.repeat(500_000));
  const getStoredLength = () => [...keyValueStore.values.values()].join('').length;
  const initialLength = getStoredLength();

  replaceText(1, 1, 'b');
  await flushWrites();

  expect(getStoredLength() - initialLength).toBeLessThan(200);
});

it('offers the latest text after any sequence of edits, pastes and saves', async () => {
  const stepArbitrary = fc.record({
    offset: fc.nat(5),
    removedLength: fc.nat(2),
    insertedText: fc.constantFrom('', 'a', 'b\n', 'x'.repeat(MAX_DRAFT_JOURNAL_LENGTH)),
    nextAction: fc.constantFrom('type', 'wait', 'save', 'replaceFromCloud'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { editor, replaceText, replaceFromCloud, reopenEditor } = await openEditor('one\r\ntwo\r\n');
      const { getDocument, saveScript, syncWithStoredScript } = editor.getState();
      for (const { offset, removedLength, insertedText, nextAction } of steps) {
        const { length } = getDocument().text;
        replaceText(Math.min(offset, length), Math.min(offset + removedLength, length), insertedText);
        if (nextAction === 'wait') await flushWrites();
        if (nextAction === 'save') void saveScript();
        if (nextAction === 'replaceFromCloud') void replaceFromCloud('remote').then(syncWithStoredScript);
      }
      await flushWrites();

      const reopened = (await reopenEditor()).getState();
      reopened.answerDraftOffer('restore');
      expect(reopened.getDocument().text === getDocument().text).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('offers the draft after the cloud version replaced the body', async () => {
  const { replaceText, replaceFromCloud, reopenEditor } = await openEditor('a');
  replaceText(1, 1, 'b');
  await flushWrites();

  await replaceFromCloud('remote');

  expect((await reopenEditor()).getState().phase).toMatchObject({ draft: { text: 'ab' } });
});

it('writes the draft again once storage has room', async () => {
  const { replaceText, reopenEditor, keyValueStore } = await openEditor('a');
  keyValueStore.capacityBytes = 0;
  replaceText(1, 1, 'b');
  await flushWrites();
  keyValueStore.capacityBytes = Infinity;

  replaceText(2, 2, 'c');
  await flushWrites();

  expect((await reopenEditor()).getState().phase).toMatchObject({ draft: { text: 'abc' } });
});

it('offers no draft after the changes were discarded', async () => {
  const { editor, replaceText, reopenEditor } = await openEditor('a');
  replaceText(1, 1, 'b');
  await flushWrites();

  editor.getState().discardChanges();

  expect((await reopenEditor()).getState().phase.name).toBe('editing');
});

it('keeps text that was typed during a save as a draft', async () => {
  const { editor, replaceText, reopenEditor } = await openEditor('a');
  replaceText(1, 1, 'b');

  const save = editor.getState().saveScript();
  replaceText(2, 2, 'c');
  await save;
  await flushWrites();

  expect((await reopenEditor()).getState().phase).toMatchObject({ draft: { text: 'abc' } });
});

it('reports a draft that could not be written', async () => {
  const { editor, replaceText, keyValueStore } = await openEditor('a');
  keyValueStore.capacityBytes = 0;
  replaceText(1, 1, 'b');

  await flushWrites();

  expect(editor.getState().hasDraftFailed).toBe(true);
});

it('shows a body that was replaced from elsewhere', async () => {
  const { editor, saveElsewhere } = await openEditor('local');
  await saveElsewhere('remote');

  await editor.getState().syncWithStoredScript();

  expect(editor.getState().getDocument().text).toBe('remote');
});

it('keeps unsaved changes when the body is replaced from elsewhere', async () => {
  const { editor, replaceText, saveElsewhere } = await openEditor('local');
  replaceText(5, 5, '!');
  await saveElsewhere('remote');

  await editor.getState().syncWithStoredScript();

  expect(editor.getState().getDocument().text).toBe('local!');
});

it('keeps the line and column of a selection', async () => {
  const { editor } = await openEditor('first\nif ($a) { second }');

  editor.getState().applyUpdate([], createEditorStatus({ selectionFrom: 16, selectionTo: 22 }));

  expect(editor.getState().getPaddedSelection()).toBe('\n          second');
});
