import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { decodeTransferFile, encodeTransferFile } from '@/services/transfer/transferFile';
import { createServer } from '@test/support/createServer';
import { createTestServices } from '@test/support/createTestServices';

import { createAppStores, type AppStores } from './createAppStores';
import { collectTransferContent, importTransferContent } from './transferData';

const UTF16 = { name: 'utf-16le', hasByteOrderMark: true } as const;

async function createFilledStores() {
  const stores = await createAppStores(createTestServices());
  await stores.servers.getState().addServer(createServer(), 'correct horse');
  await stores.scripts.getState().createScript({ name: 'Report.ps1', body: '"größe"\r\n', encoding: UTF16 });
  return stores;
}

async function transferData(source: AppStores, target: AppStores) {
  return importTransferContent(target, decodeTransferFile(encodeTransferFile(await collectTransferContent(source))));
}

it('moves a script with its encoding and line endings', async () => {
  const target = await createAppStores(createTestServices());

  await transferData(await createFilledStores(), target);

  expect((await collectTransferContent(target)).scripts).toMatchObject([
    { name: 'Report.ps1', body: '"größe"\r\n', encoding: UTF16 },
  ]);
});

it('writes neither a secret nor its reference into the file', async () => {
  const bytes = encodeTransferFile(await collectTransferContent(await createFilledStores()));

  expect(new TextDecoder().decode(bytes)).not.toMatch(/correct horse|secretRef/);
});

it('keeps a server that was edited after the export', async () => {
  const stores = await createFilledStores();
  const content = await collectTransferContent(stores);
  await stores.servers.getState().updateServer(content.servers[0]?.id ?? '', { name: 'Renamed' });

  await importTransferContent(stores, content);

  expect(stores.servers.getState().servers).toMatchObject([{ name: 'Renamed' }]);
});

it('keeps both scripts when a different one has the same name', async () => {
  const target = await createAppStores(createTestServices());
  await target.scripts.getState().createScript({ name: 'report.ps1', body: 'Get-Date' });

  await transferData(await createFilledStores(), target);

  expect(
    target.scripts
      .getState()
      .scripts.map(({ name }) => name)
      .sort(),
  ).toEqual(['Report (2).ps1', 'report.ps1']);
});

it('adds nothing when the same file is imported again', async () => {
  const source = await createFilledStores();
  const target = await createAppStores(createTestServices());
  await target.scripts.getState().createScript({ name: 'Report.ps1', body: 'Get-Date' });
  await transferData(source, target);

  expect(await transferData(source, target)).toEqual({ serverCount: 0, scriptCount: 0, skippedCount: 2 });
});

it.each([
  ['Report.ps1', 'Report (2).ps1'],
  ['Deploy.ps1', 'Deploy (test).ps1'],
  ['Tools.ps1', 'Tools.psm1'],
])('moves both %s and %s when their text is equal', async (...names) => {
  const source = await createAppStores(createTestServices());
  for (const name of names) await source.scripts.getState().createScript({ name, body: 'Get-Date' });

  const summary = await transferData(source, await createAppStores(createTestServices()));

  expect(summary.scriptCount).toBe(2);
});

it('recognizes a suffixed script that an earlier import gave the next suffix', async () => {
  const source = await createAppStores(createTestServices());
  const target = await createAppStores(createTestServices());
  await source.scripts.getState().createScript({ name: 'Report (2).ps1', body: 'Get-Date' });
  await target.scripts.getState().createScript({ name: 'Report (2).ps1', body: 'Get-Host' });
  await transferData(source, target);

  expect((await transferData(source, target)).scriptCount).toBe(0);
});

it('imports nothing when one script is over the limit', async () => {
  const stores = await createAppStores(createTestServices());
  const script = { name: 'Huge.ps1', body: 'x'.repeat(MAX_SCRIPT_BYTES + 1), encoding: UTF16, isPinned: false };

  await expect(importTransferContent(stores, { servers: [createServer()], scripts: [script] })).rejects.toThrow(
    'Huge.ps1',
  );

  expect(stores.servers.getState().servers).toEqual([]);
});
