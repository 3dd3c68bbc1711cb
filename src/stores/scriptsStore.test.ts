import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { decodeScriptFile, DEFAULT_SCRIPT_ENCODING, ScriptTooLargeError } from '@/services/scripts/scriptFile';
import { RecordStorage, UnreadableRecordError } from '@/services/storage/RecordStorage';
import { ScriptRepository } from '@/services/storage/ScriptRepository';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import { createScriptsStore, hasChangesNotUploaded } from './scriptsStore';

const CLOUD_SOURCE = { accountId: 'account', remotePath: '/a.ps1', remoteRevision: 'r1' };
const encoding = DEFAULT_SCRIPT_ENCODING;

async function openStore(keyValueStore = new MemoryKeyValueStore()) {
  const store = createScriptsStore(new ScriptRepository(new RecordStorage(keyValueStore)));
  await store.getState().loadScripts();
  return { ...store.getState(), keyValueStore };
}

function failWritesAfter(keyValueStore: MemoryKeyValueStore, successfulWriteCount: number) {
  let writeCount = 0;
  keyValueStore.onBeforeWrite = () => {
    if (writeCount++ >= successfulWriteCount) throw new Error('Simulated interruption');
  };
}

it('gives concurrently created scripts different names', async () => {
  const { createScript } = await openStore();

  const scripts = await Promise.all([createScript({ name: 'A.ps1' }), createScript({ name: 'a.ps1' })]);

  expect(scripts.map(({ name }) => name)).toEqual(['A.ps1', 'a (2).ps1']);
});

it('lets a rename change only the case of a name', async () => {
  const { createScript, renameScript } = await openStore();
  const { id } = await createScript({ name: 'disk.ps1' });

  expect((await renameScript(id, 'Disk.ps1')).name).toBe('Disk.ps1');
});

it('exports an LF body with a CRLF signature block byte for byte after a restart', async () => {
  const bytes = Uint8Array.from(Buffer.from('Get-Date\n\r\n# SIG # Begin signature block\r\n# MIIF\r\n'));
  const { createScript, keyValueStore } = await openStore();
  const { id } = await createScript({ name: 'Signed.ps1', ...decodeScriptFile(bytes) });

  const file = await (await openStore(keyValueStore)).readScriptFile(id);

  expect([...file.bytes]).toEqual([...bytes]);
});

it.each([
  ['control characters, which JSON escapes to 6 bytes', '\u0001'.repeat(MAX_SCRIPT_BYTES)],
  ['surrogate pairs across chunk boundaries', '😀'.repeat(MAX_SCRIPT_BYTES / 4)],
])('stores a 1 MB script of %s', async (_, body) => {
  const { createScript, readScript } = await openStore();

  const { id } = await createScript({ name: 'Large.ps1', body });

  expect((await readScript(id)).body === body).toBe(true);
});

it('refuses to save a body over 1 MB', async () => {
  const { createScript, saveScript } = await openStore();
  const { id } = await createScript({ name: 'A.ps1' });

  await expect(saveScript(id, { body: 'x'.repeat(MAX_SCRIPT_BYTES + 1), encoding })).rejects.toThrow(
    ScriptTooLargeError,
  );
});

describe.each([0, 1, 2, 3, 4, 5])('when writes stop after %i keys', (successfulWriteCount) => {
  const oldText = 'a'.repeat(300_000);
  const newText = 'b'.repeat(300_000);

  it('keeps the body that the result of the save reports', async () => {
    const { createScript, saveScript, keyValueStore } = await openStore();
    const { id } = await createScript({ name: 'A.ps1', body: oldText });
    failWritesAfter(keyValueStore, successfulWriteCount);

    const [result] = await Promise.allSettled([saveScript(id, { body: newText, encoding })]);

    const { body } = await (await openStore(keyValueStore)).readScript(id);
    expect(body === (result.status === 'fulfilled' ? newText : oldText)).toBe(true);
  });

  it('keeps a whole draft', async () => {
    const { createScript, saveDraft, keyValueStore } = await openStore();
    const { id } = await createScript({ name: 'A.ps1' });
    await saveDraft(id, oldText);
    failWritesAfter(keyValueStore, successfulWriteCount);

    const [result] = await Promise.allSettled([saveDraft(id, newText)]);

    const draft = await (await openStore(keyValueStore)).readDraft(id);
    expect(draft?.text === (result.status === 'fulfilled' ? newText : oldText)).toBe(true);
  });
});

it('finishes an interrupted deletion at the next start', async () => {
  const { createScript, saveDraft, deleteScript, keyValueStore } = await openStore();
  const { id } = await createScript({ name: 'A.ps1', body: 'body' });
  await saveDraft(id, 'draft');
  failWritesAfter(keyValueStore, 1);
  await deleteScript(id);
  failWritesAfter(keyValueStore, Infinity);

  await openStore(keyValueStore);

  expect([...keyValueStore.values.keys()]).toEqual([]);
});

it('keeps the body of a script whose record is damaged', async () => {
  const { createScript, keyValueStore } = await openStore();
  const { id } = await createScript({ name: 'A.ps1', body: 'only copy' });
  keyValueStore.values.set(`script:${id}`, '{');

  await openStore(keyValueStore);

  expect([...keyValueStore.values.values()]).toContain('"only copy"');
});

it('reports a missing chunk instead of returning part of a body', async () => {
  const { createScript, readScript, keyValueStore } = await openStore();
  const { id } = await createScript({ name: 'A.ps1', body: 'a'.repeat(300_000) });
  keyValueStore.values.delete(`script-text:${id}:body:1:1`);

  await expect(readScript(id)).rejects.toThrow(UnreadableRecordError);
});

it('discards the draft on save', async () => {
  const { createScript, saveDraft, saveScript, readDraft } = await openStore();
  const { id } = await createScript({ name: 'A.ps1' });
  await saveDraft(id, 'draft');

  await saveScript(id, { body: 'saved', encoding });

  expect(await readDraft(id)).toBeNull();
});

describe('a linked script', () => {
  it('is in sync after an import', async () => {
    const { createScript } = await openStore();

    expect(hasChangesNotUploaded(await createScript({ name: 'A.ps1', cloudSource: CLOUD_SOURCE }))).toBe(false);
  });

  it('has changes to upload after a save', async () => {
    const { createScript, saveScript } = await openStore();
    const { id } = await createScript({ name: 'A.ps1', cloudSource: CLOUD_SOURCE });

    expect(hasChangesNotUploaded(await saveScript(id, { body: 'edited', encoding }))).toBe(true);
  });

  it('is in sync after it is replaced by the cloud file', async () => {
    const { createScript, saveScript } = await openStore();
    const { id } = await createScript({ name: 'A.ps1', cloudSource: CLOUD_SOURCE });

    expect(hasChangesNotUploaded(await saveScript(id, { body: 'remote', encoding }, CLOUD_SOURCE))).toBe(false);
  });

  it('is duplicated without its link', async () => {
    const { createScript, duplicateScript } = await openStore();
    const { id } = await createScript({ name: 'A.ps1', cloudSource: CLOUD_SOURCE });

    expect((await duplicateScript(id)).cloudLink).toBeUndefined();
  });
});
