import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { CloudStore } from '@/services/cloud/CloudStore';
import { MockDropboxServer } from '@test/support/cloud/MockDropboxServer';
import { MockOneDriveServer } from '@test/support/cloud/MockOneDriveServer';
import {
  MOCK_ACCOUNT_LABEL,
  type MockProviderServer,
  type MockReply,
  type MockRequest,
} from '@test/support/cloud/MockProviderServer';
import { signInAndOpenStore } from '@test/support/cloud/signInAndOpenStore';

const PATH = '/Backup.ps1';
const LOCAL_BYTES = utf8ToBytes('local');

let server: MockProviderServer;
let store: CloudStore;
let session: Awaited<ReturnType<typeof signInAndOpenStore>>;

async function startSession(mockServer: MockProviderServer) {
  server = await mockServer.start();
  session = await signInAndOpenStore(server.createProvider());
  store = session.store;
  server.requests.length = 0;
}

const isTokenRequest = (request: MockRequest) => request.url.pathname === '/token';
const isApiRequest = (request: MockRequest) => !isTokenRequest(request);
const isUploadRequest = (request: MockRequest) => request.body.toString() === 'local';

function replaceReplies(matchesRequest: (request: MockRequest) => boolean, reply: MockReply, count = Infinity) {
  let remainingCount = count;
  server.interceptRequest = (request) => {
    if (!matchesRequest(request) || remainingCount === 0) return undefined;
    remainingCount -= 1;
    return reply;
  };
}

function createThrottledReply(retryAfterSeconds: number): MockReply {
  return { status: 429, headers: { 'Retry-After': String(retryAfterSeconds) } };
}

afterEach(() => server.stop());

describe.each([
  ['OneDrive', MockOneDriveServer],
  ['Dropbox', MockDropboxServer],
])('%s client', (_name, MockServer) => {
  beforeEach(() => startSession(new MockServer()));

  it('labels the account with its address', () => {
    expect(session.grant.displayLabel).toBe(MOCK_ACCOUNT_LABEL);
  });

  it('rejects as cancelled when the user leaves the sign-in page', async () => {
    const provider = server.createProvider({ requestAuthorization: () => Promise.resolve({ status: 'cancelled' }) });

    await expect(provider.signIn()).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('shows the first line of the description of a refused sign-in', async () => {
    const body = { error: 'invalid_grant', error_description: 'An administrator must consent.\r\nTrace ID: 1' };
    replaceReplies(isTokenRequest, { status: 400, body });

    await expect(server.createProvider().signIn()).rejects.toMatchObject({
      message: 'The sign-in was refused. An administrator must consent.',
    });
  });

  it('shares one refresh between concurrent calls whose access token has expired', async () => {
    await store.list('/');
    server.accessTokens.clear();
    server.requests.length = 0;

    await Promise.all([store.list('/'), store.list('/'), store.list('/')]);

    expect(server.requests.filter(isTokenRequest)).toHaveLength(1);
  });

  it('keeps the newest refresh token', async () => {
    await store.list('/');

    expect(session.credentials.refreshToken).toBe([...server.refreshTokens].at(-1));
  });

  it('rejects as expired when a new access token is refused too', async () => {
    replaceReplies(isApiRequest, { status: 401 });

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'expired' });
  });

  it.each<[string, MockReply, string]>([
    ['a dropped connection', 'disconnect', 'unreachable'],
    ['a server error', { status: 503, headers: { 'Retry-After': '0' } }, 'busy'],
    ['a captive portal', { status: 200, body: '<html>Accept the terms</html>' }, 'unexpectedReply'],
    ['a proxy refusal', { status: 401, body: 'Unauthorized' }, 'unexpectedReply'],
  ])('does not report %s during a refresh as expired', async (_description, reply, kind) => {
    replaceReplies(isTokenRequest, reply);

    await expect(store.list('/')).rejects.toMatchObject({ kind });
  });

  it('refreshes again after a failed refresh', async () => {
    replaceReplies(isTokenRequest, 'disconnect', 1);
    await expect(store.list('/')).rejects.toMatchObject({ kind: 'unreachable' });

    expect((await store.list('/')).entries).toEqual([]);
  });

  it('repeats a throttled upload after Retry-After', async () => {
    replaceReplies(isUploadRequest, createThrottledReply(1), 1);
    const onRetryScheduled = jest.fn();

    const result = await store.upload(PATH, LOCAL_BYTES, null, { onRetryScheduled });

    expect(result.status).toBe('uploaded');
    expect(onRetryScheduled.mock.calls).toEqual([[1000]]);
  });

  it('rejects as busy after three throttled attempts', async () => {
    replaceReplies(isApiRequest, createThrottledReply(0));

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'busy' });
    expect(server.requests.filter(isApiRequest)).toHaveLength(3);
  });

  it('rejects as busy without waiting when Retry-After is an hour', async () => {
    replaceReplies(isApiRequest, createThrottledReply(3600));

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'busy' });
  });

  it('can be cancelled while it waits for Retry-After', async () => {
    replaceReplies(isApiRequest, createThrottledReply(30));
    const controller = new AbortController();

    const listing = store.list('/', { signal: controller.signal, onRetryScheduled: () => controller.abort() });

    await expect(listing).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it.each([
    ['replaces', true],
    ['creates', false],
  ])('reports a conflict when another device %s the file after the comparison', async (_action, doesFileExist) => {
    if (doesFileExist) server.drive.writeFile(PATH, 'original');
    const expectedRevision = doesFileExist ? (await store.download(PATH)).file.revision : null;
    server.interceptRequest = (request) => {
      if (isUploadRequest(request)) server.drive.writeFile(PATH, 'remote');
      return undefined;
    };

    expect(await store.upload(PATH, LOCAL_BYTES, expectedRevision)).toEqual({ status: 'conflict' });
  });

  it('rejects status 403 as accessDenied', async () => {
    replaceReplies(isApiRequest, { status: 403 });

    await expect(store.list('/')).rejects.toMatchObject({ kind: 'accessDenied' });
  });
});

describe('OneDrive client only', () => {
  beforeEach(() => startSession(new MockOneDriveServer()));

  it('sends nothing to a next-page link on another origin', async () => {
    const otherServer = await new MockOneDriveServer().start();

    const error = await store.list('/', { cursor: `${otherServer.origin}/v1.0/me` }).catch((cause: unknown) => cause);
    await otherServer.stop();

    expect(error).toMatchObject({ kind: 'unexpectedReply' });
    expect(otherServer.requests).toEqual([]);
  });

  it('omits items that are neither files nor directories', async () => {
    const notebook = { name: 'Notes', lastModifiedDateTime: '2026-01-01T00:00:00Z', package: { type: 'oneNote' } };
    replaceReplies(isApiRequest, { status: 200, body: { value: [notebook] } });

    expect((await store.list('/')).entries).toEqual([]);
  });

  it('reports an account without a drive', async () => {
    replaceReplies(isApiRequest, { status: 404 });

    await expect(store.list('/')).rejects.toThrow('This account has no OneDrive');
  });

  it('rejects a name with a reserved character as invalidName', async () => {
    await expect(store.upload('/a:b.ps1', LOCAL_BYTES, null)).rejects.toMatchObject({ kind: 'invalidName' });
  });
});

describe('Dropbox client only', () => {
  beforeEach(() => startSession(new MockDropboxServer()));

  it('revokes the grant', async () => {
    await server.createProvider().revokeToken?.(session.grant.refreshToken);

    expect(server.drive.isGrantRevoked).toBe(true);
  });

  it('repeats an upload that is refused with too_many_write_operations', async () => {
    const body = { error_summary: 'path/too_many_write_operations/.' };
    replaceReplies(isUploadRequest, { status: 409, headers: { 'Retry-After': '0' }, body }, 1);

    expect((await store.upload(PATH, LOCAL_BYTES, null)).status).toBe('uploaded');
  });
});
