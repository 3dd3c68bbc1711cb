import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { CloudStore } from '@/services/cloud/CloudStore';
import { listDirectory } from '@/services/cloud/listDirectory';
import { overwriteRemoteVersion, uploadCopy, uploadFile } from '@/services/cloud/syncRules';
import { MAX_SCRIPT_FILE_BYTES } from '@/services/scripts/scriptFile';
import { FakeCloudProvider } from '@dev/cloud/FakeCloudProvider';
import type { MemoryDrive } from '@dev/cloud/MemoryDrive';
import { MockDropboxServer } from '@test/support/cloud/MockDropboxServer';
import { MockOneDriveServer } from '@test/support/cloud/MockOneDriveServer';
import type { MockProviderServer } from '@test/support/cloud/MockProviderServer';
import { signInAndOpenStore } from '@test/support/cloud/signInAndOpenStore';

const PATH = '/Ops/Backup.ps1';
const LOCAL_BYTES = utf8ToBytes('local');

async function startMockBackend(server: MockProviderServer) {
  await server.start();
  return { provider: server.createProvider(), drive: server.drive, stop: () => server.stop() };
}

function startFakeBackend() {
  const provider = new FakeCloudProvider('onedrive');
  return Promise.resolve({ provider, drive: provider.drive, stop: () => Promise.resolve() });
}

describe.each([
  ['the in-memory fake', startFakeBackend],
  ['OneDrive', () => startMockBackend(new MockOneDriveServer())],
  ['Dropbox', () => startMockBackend(new MockDropboxServer())],
])('CloudStore contract: %s', (_name, startBackend) => {
  let store: CloudStore;
  let drive: MemoryDrive;
  let credentials: { refreshToken: string | null };
  let stopBackend: () => Promise<void>;

  beforeEach(async () => {
    const backend = await startBackend();
    ({ drive, stop: stopBackend } = backend);
    ({ store, credentials } = await signInAndOpenStore(backend.provider));
  });

  afterEach(() => stopBackend());

  function readRemoteText(path = PATH) {
    const storedFile = drive.readFile(path);
    return storedFile && Buffer.from(storedFile.bytes).toString();
  }

  async function createRemoteFile() {
    drive.writeFile(PATH, 'original');
    return (await store.download(PATH)).file.revision;
  }

  async function createConflict(changeRemoteFile: () => unknown = () => drive.writeFile(PATH, 'remote')) {
    const expectedRevision = await createRemoteFile();
    changeRemoteFile();
    const result = await uploadFile(store, { path: PATH, bytes: LOCAL_BYTES, expectedRevision });
    if (result.status !== 'conflict') throw new Error(`Expected status conflict, received ${result.status}`);
    return result;
  }

  describe('list', () => {
    it('describes the files and directories of the root', async () => {
      drive.writeFile('/Root.ps1', 'abc');
      drive.writeFile(PATH, '');

      expect(await store.list('/')).toMatchObject({
        entries: [
          { kind: 'file', name: 'Root.ps1', path: '/Root.ps1', byteCount: 3 },
          { kind: 'directory', name: 'Ops', path: '/Ops' },
        ],
        nextCursor: null,
      });
    });

    it('joins pages into one list with directories first', async () => {
      drive.maxPageSize = 2;
      for (const name of ['c.ps1', 'B.ps1', 'z/x.ps1', 'a.ps1', 'D.ps1']) drive.writeFile(`/Ops/${name}`, '');

      const entries = await listDirectory(store, '/Ops');

      expect(entries.map((entry) => entry.name)).toEqual(['z', 'a.ps1', 'B.ps1', 'c.ps1', 'D.ps1']);
    });

    it('rejects a missing directory as notFound', async () => {
      await expect(store.list('/Missing')).rejects.toMatchObject({ kind: 'notFound' });
    });
  });

  describe('download', () => {
    it('rejects a missing file as notFound', async () => {
      await expect(store.download(PATH)).rejects.toMatchObject({ kind: 'notFound' });
    });

    it('accepts a file of exactly MAX_SCRIPT_FILE_BYTES', async () => {
      drive.writeFile(PATH, new Uint8Array(MAX_SCRIPT_FILE_BYTES));

      expect((await store.download(PATH)).bytes.length).toBe(MAX_SCRIPT_FILE_BYTES);
    });

    it('rejects a larger file as tooLarge', async () => {
      drive.writeFile(PATH, new Uint8Array(MAX_SCRIPT_FILE_BYTES + 1));

      await expect(store.download(PATH)).rejects.toMatchObject({ kind: 'tooLarge' });
    });
  });

  describe('upload', () => {
    it.each([
      ['every byte value', Uint8Array.from({ length: 256 }, (_, index) => 255 - index)],
      ['an empty file', new Uint8Array()],
    ])('preserves %s', async (_description, bytes) => {
      await store.upload(PATH, bytes, null);

      expect([...(await store.download(PATH)).bytes]).toEqual([...bytes]);
    });

    it.each(['/Größe/日本語 😀.ps1', "/a b/100% #1 & O'Brien+x=y.ps1"])('uses the path %s unchanged', async (path) => {
      await store.upload(path, LOCAL_BYTES, null);

      expect(readRemoteText(path)).toBe('local');
      expect((await store.download(path)).file.path).toBe(path);
    });

    it('replaces a file that is at expectedRevision', async () => {
      await store.upload(PATH, LOCAL_BYTES, await createRemoteFile());

      expect(readRemoteText()).toBe('local');
    });

    it('returns the revision that a listing then reports', async () => {
      const result = await store.upload(PATH, LOCAL_BYTES, null);

      const [entry] = (await store.list('/Ops')).entries;
      expect(result).toEqual({ status: 'uploaded', revision: entry?.kind === 'file' && entry.revision });
    });

    it('reports a conflict for a taken name that differs only in case', async () => {
      await createRemoteFile();

      expect(await store.upload(PATH.toUpperCase(), LOCAL_BYTES, null)).toEqual({ status: 'conflict' });
      expect(readRemoteText()).toBe('original');
    });

    it('rejects as driveFull when the drive is full', async () => {
      drive.isFull = true;

      await expect(store.upload(PATH, LOCAL_BYTES, null)).rejects.toMatchObject({ kind: 'driveFull' });
    });
  });

  describe('sync rules', () => {
    it('leaves a changed remote file intact and returns its content', async () => {
      const { remoteVersion } = await createConflict();

      expect(remoteVersion.state === 'readable' && Buffer.from(remoteVersion.bytes).toString()).toBe('remote');
      expect(readRemoteText()).toBe('remote');
    });

    it('does not recreate a deleted remote file without a choice', async () => {
      const { remoteVersion } = await createConflict(() => drive.deleteFile(PATH));

      expect(remoteVersion).toEqual({ state: 'deleted' });
      expect(readRemoteText()).toBeNull();
    });

    it('reports a conflict with a remote file over 1 MB', async () => {
      const conflict = await createConflict(() => drive.writeFile(PATH, new Uint8Array(MAX_SCRIPT_FILE_BYTES + 1)));

      expect(conflict.remoteVersion.state).toBe('tooLarge');
    });

    it('rejects a path that names a directory', async () => {
      await createRemoteFile();

      const upload = uploadFile(store, { path: '/Ops', bytes: LOCAL_BYTES, expectedRevision: null });

      await expect(upload).rejects.toMatchObject({ kind: 'invalidName' });
    });

    it('succeeds without a conflict when an upload is repeated after a lost reply', async () => {
      const request = { path: PATH, bytes: LOCAL_BYTES, expectedRevision: await createRemoteFile() };
      drive.shouldLoseNextUploadReply = true;
      await expect(uploadFile(store, request)).rejects.toMatchObject({ kind: 'unreachable' });

      const result = await uploadFile(store, request);

      expect(result).toEqual({ status: 'synced', path: PATH, revision: (await store.download(PATH)).file.revision });
    });

    it('overwrites the version that the user was shown', async () => {
      await overwriteRemoteVersion(store, await createConflict());

      expect(readRemoteText()).toBe('local');
    });

    it('does not overwrite a version that the user was not shown', async () => {
      const conflict = await createConflict();
      drive.writeFile(PATH, 'later');

      expect((await overwriteRemoteVersion(store, conflict)).status).toBe('conflict');
      expect(readRemoteText()).toBe('later');
    });

    it('recreates a deleted remote file on request', async () => {
      await overwriteRemoteVersion(store, await createConflict(() => drive.deleteFile(PATH)));

      expect(readRemoteText()).toBe('local');
    });

    it('uploads a copy under the first free name', async () => {
      drive.writeFile('/Ops/Backup (2).ps1', 'earlier copy');

      await uploadCopy(store, await createConflict());

      const paths = [PATH, '/Ops/Backup (2).ps1', '/Ops/Backup (3).ps1'];
      expect(paths.map((path) => readRemoteText(path))).toEqual(['remote', 'earlier copy', 'local']);
    });

    it('creates one copy when Save as copy is repeated after a lost reply', async () => {
      const conflict = await createConflict();
      drive.shouldLoseNextUploadReply = true;
      await expect(uploadCopy(store, conflict)).rejects.toMatchObject({ kind: 'unreachable' });

      expect((await uploadCopy(store, conflict)).path).toBe('/Ops/Backup (2).ps1');
    });
  });

  it('rejects as expired when the grant is revoked', async () => {
    await store.list('/');
    drive.isGrantRevoked = true;

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'expired' });
  });

  it('rejects as expired when the refresh token is missing from the device', async () => {
    credentials.refreshToken = null;

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'expired' });
  });

  it('rejects as unreachable when the connection drops', async () => {
    drive.isUnreachable = true;

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('rejects a slow call as cancelled when its signal aborts', async () => {
    await store.list('/');
    drive.latencyMs = 3_600_000;
    const controller = new AbortController();

    const upload = store.upload(PATH, LOCAL_BYTES, null, { signal: controller.signal });
    setImmediate(() => controller.abort());

    await expect(upload).rejects.toMatchObject({ kind: 'cancelled' });
  });
});
