import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { extract } from 'tar';

import { CURRENT_VERSION, LEGACY_VERSION } from './readDocsPages';

const PINNED_COMMIT = '7fc681d1cd5cfb1a3129621e5be5d53fcee80f66';
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** Returns a directory that holds the pinned commit's reference pages, and downloads them unless they are cached. */
export async function downloadDocs({
  archiveUrl = `https://codeload.github.com/MicrosoftDocs/PowerShell-Docs/tar.gz/${PINNED_COMMIT}`,
  cacheDirectory = path.resolve('.cache/powershell-docs'),
} = {}): Promise<string> {
  const sourceDirectory = path.join(cacheDirectory, PINNED_COMMIT);
  if (existsSync(sourceDirectory)) return sourceDirectory;

  await mkdir(cacheDirectory, { recursive: true });
  // Renamed once complete, so that an interrupted download is never taken for the cache.
  const temporaryDirectory = await mkdtemp(path.join(cacheDirectory, 'download-'));
  try {
    const response = await fetch(archiveUrl, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`Response has status ${response.status}`);
    const archiveFile = path.join(temporaryDirectory, 'archive.tar.gz');
    await writeFile(archiveFile, Buffer.from(await response.arrayBuffer()));
    // An asynchronous extraction keeps writing after it has failed, which defeats the clean-up below.
    extract({
      file: archiveFile,
      cwd: temporaryDirectory,
      sync: true,
      strip: 1,
      strict: true,
      filter: isReferencePage,
    });
    await rm(archiveFile);
    await rename(temporaryDirectory, sourceDirectory);
    return sourceDirectory;
  } catch (cause) {
    await rm(temporaryDirectory, { recursive: true, force: true });
    throw new Error(`Could not download ${archiveUrl}: ${String(cause)}`, { cause });
  }
}

function isReferencePage(entryPath: string): boolean {
  const [, directory, version = ''] = entryPath.split('/');
  return directory === 'reference' && [CURRENT_VERSION, LEGACY_VERSION].includes(version) && entryPath.endsWith('.md');
}
