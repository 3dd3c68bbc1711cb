import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { create as createArchive } from 'tar';

import { SAMPLE_DOCS_DIRECTORY } from '@dev/servers/buildDevReference';
import { listenOnLoopback, LOOPBACK_HOST } from '@dev/servers/listenOnLoopback';

import { convertDocs } from '../../scripts/reference/convertDocs';
import { downloadDocs } from '../../scripts/reference/downloadDocs';

let server: Server;
let options: { archiveUrl: string; cacheDirectory: string };
let response: { status: number; body: Buffer };

beforeEach(async () => {
  const archive = createArchive({ gzip: true, cwd: SAMPLE_DOCS_DIRECTORY, prefix: 'PowerShell-Docs-commit' }, [
    'reference',
  ]);
  response = { status: 200, body: await archive.concat() };
  server = createServer((_, serverResponse) => serverResponse.writeHead(response.status).end(response.body));
  options = {
    archiveUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}/archive`,
    cacheDirectory: await mkdtemp(path.join(tmpdir(), 'poshdeck-docs-')),
  };
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(options.cacheDirectory, { recursive: true });
});

it('extracts a checkout that converts to the same topics', async () => {
  expect(await convertDocs(await downloadDocs(options))).toEqual(await convertDocs(SAMPLE_DOCS_DIRECTORY));
});

it('uses the cache instead of a second download', async () => {
  const sourceDirectory = await downloadDocs(options);
  response.status = 500;

  expect(await downloadDocs(options)).toBe(sourceDirectory);
});

it('reports an error status', async () => {
  response.status = 404;

  await expect(downloadDocs(options)).rejects.toThrow('status 404');
});

it('caches nothing from a cut archive', async () => {
  response.body = response.body.subarray(0, response.body.length / 2);

  await expect(downloadDocs(options)).rejects.toThrow('Could not download');

  expect(await readdir(options.cacheDirectory)).toEqual([]);
});
