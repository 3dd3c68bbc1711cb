import { equalBytes } from '@noble/ciphers/utils.js';

import { MAX_CLOUD_COPY_NUMBER } from '@/constants/limits';

import { MAX_SCRIPT_FILE_BYTES } from '../scripts/scriptFile';
import { CloudError } from './CloudError';
import { getCopyPath } from './cloudPaths';
import type { CloudCallOptions, CloudEntry, CloudFile, CloudStore } from './CloudStore';

export type RemoteVersion =
  | { state: 'readable'; file: CloudFile; bytes: Uint8Array }
  | { state: 'tooLarge'; file: CloudFile }
  | { state: 'deleted' };

export interface UploadRequest {
  path: string;
  bytes: Uint8Array;
  /** `null` when no file is expected at `path`. */
  expectedRevision: string | null;
}

export interface SyncSuccess {
  status: 'synced';
  path: string;
  revision: string;
}

export interface SyncConflict {
  status: 'conflict';
  request: UploadRequest;
  remoteVersion: RemoteVersion;
}

export type SyncResult = SyncSuccess | SyncConflict;

export function isAtRevision(entry: CloudEntry | null, expectedRevision: string | null): boolean {
  if (entry === null) return expectedRevision === null;
  return entry.kind === 'file' && entry.revision === expectedRevision;
}

/** Uploads conditionally, and returns the remote version when the user has to choose between the two. */
export async function uploadFile(
  store: CloudStore,
  request: UploadRequest,
  options?: CloudCallOptions,
): Promise<SyncResult> {
  const { path, bytes, expectedRevision } = request;
  const result = await store.upload(path, bytes, expectedRevision, options);
  if (result.status === 'uploaded') return { status: 'synced', path, revision: result.revision };
  // An upload whose reply was lost conflicts with itself when it is repeated, and then compares as equal.
  return compareWithRemoteVersion(store, request, options);
}

/** Writes nothing. Equal bytes count as synced, whatever the revision. */
export async function compareWithRemoteVersion(
  store: CloudStore,
  request: UploadRequest,
  options?: CloudCallOptions,
): Promise<SyncResult> {
  const remoteVersion = await readRemoteVersion(store, request.path, options);
  if (remoteVersion.state === 'readable' && equalBytes(remoteVersion.bytes, request.bytes)) {
    return { status: 'synced', path: request.path, revision: remoteVersion.file.revision };
  }
  return { status: 'conflict', request, remoteVersion };
}

/** Keep mine. Replaces only the version that the user was shown: a later edit gives another conflict. */
export function overwriteRemoteVersion(
  store: CloudStore,
  { request, remoteVersion }: SyncConflict,
  options?: CloudCallOptions,
): Promise<SyncResult> {
  const expectedRevision = remoteVersion.state === 'deleted' ? null : remoteVersion.file.revision;
  return uploadFile(store, { ...request, expectedRevision }, options);
}

/** Save as copy. Uploads under the first free name of the series `Name (2).ps1`, `Name (3).ps1`. */
export async function uploadCopy(
  store: CloudStore,
  { request }: SyncConflict,
  options?: CloudCallOptions,
): Promise<SyncSuccess> {
  for (let copyNumber = 2; copyNumber <= MAX_CLOUD_COPY_NUMBER; copyNumber += 1) {
    const path = getCopyPath(request.path, copyNumber);
    if (path === request.path) continue;
    const result = await uploadFile(store, { path, bytes: request.bytes, expectedRevision: null }, options);
    if (result.status === 'synced') return result;
  }
  throw new CloudError('invalidName', { message: 'This folder has too many copies of the file. Delete some first.' });
}

async function readRemoteVersion(store: CloudStore, path: string, options?: CloudCallOptions): Promise<RemoteVersion> {
  const entry = await store.getEntry(path, options);
  if (entry === null) return { state: 'deleted' };
  if (entry.kind === 'directory') {
    throw new CloudError('invalidName', { message: `A folder is already named ${entry.name}. Choose another name.` });
  }
  if (entry.byteCount > MAX_SCRIPT_FILE_BYTES) return { state: 'tooLarge', file: entry };
  return { state: 'readable', ...(await store.download(path, options)) };
}
