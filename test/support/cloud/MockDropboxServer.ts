import type { CloudEntry, CloudFile } from '@/services/cloud/CloudStore';
import { createDropboxProvider, type ProviderDependencies } from '@/services/cloud/createCloudProviders';
import type { AuthorizationRequest } from '@/services/cloud/OAuthClient';

import {
  MOCK_ACCOUNT_LABEL,
  MOCK_CLIENT_ID,
  MockProviderServer,
  type MockReply,
  type MockRequest,
} from './MockProviderServer';

interface RouteArgument {
  path: string;
  limit?: number;
  cursor?: string;
  mode?: { '.tag': 'add' | 'update' | 'overwrite'; update?: string };
  strict_conflict?: boolean;
}

/** Follows dropbox-api-spec for the `files`, `users` and `auth` namespaces. */
export class MockDropboxServer extends MockProviderServer {
  protected readonly rotatesRefreshTokens = false;

  createProvider(overrides?: Partial<ProviderDependencies>) {
    const { origin, requestAuthorization } = this;
    return createDropboxProvider(
      MOCK_CLIENT_ID,
      {
        authorizationUrl: `${origin}/authorize`,
        tokenUrl: `${origin}/token`,
        apiUrl: `${origin}/api`,
        contentUrl: `${origin}/content`,
      },
      { fetch, requestAuthorization, ...overrides },
    );
  }

  protected grantsOfflineAccess(authorization: AuthorizationRequest) {
    return authorization.extraParameters.token_access_type === 'offline';
  }

  protected handleApiRequest({ method, url, headers, body }: MockRequest, isAuthorized: boolean): MockReply {
    if (!isAuthorized) return { ...createError('expired_access_token'), status: 401 };
    const isContentRoute = url.pathname.startsWith('/content/');
    const argumentText = isContentRoute ? String(headers['dropbox-api-arg']) : body.toString();
    if (isContentRoute && /[^ -~]/.test(argumentText)) return { status: 400, body: 'Dropbox-API-Arg is not ASCII' };
    const argument = JSON.parse(argumentText) as RouteArgument;

    switch (`${method} ${url.pathname}`) {
      case 'POST /api/users/get_current_account':
        return { status: 200, body: { account_id: 'dbid:1', email: MOCK_ACCOUNT_LABEL } };
      case 'POST /api/auth/token/revoke':
        this.drive.isGrantRevoked = true;
        return { status: 200, body: 'null' };
      case 'POST /api/files/list_folder':
        if (argument.path === '/') return { status: 400, body: 'Specify the root folder as an empty string' };
        return this.listFolder(argument);
      case 'POST /api/files/list_folder/continue':
        return this.listFolder(JSON.parse(argument.cursor ?? '') as RouteArgument);
      case 'POST /api/files/get_metadata': {
        const entry = this.drive.getEntry(argument.path);
        return entry ? { status: 200, body: describeEntry(entry) } : createError('path/not_found');
      }
      case 'POST /content/files/download':
        return this.downloadFile(argument);
      case 'POST /content/files/upload':
        if (headers['content-type'] !== 'application/octet-stream') return { status: 400, body: 'Bad Content-Type' };
        return this.uploadFile(argument, body);
      default:
        return { status: 400, body: `Unknown route ${method} ${url.pathname}` };
    }
  }

  private listFolder({ path, cursor, limit }: RouteArgument): MockReply {
    const page = this.drive.listPage(path || '/', cursor, limit);
    if (!page) return createError('path/not_found');
    return {
      status: 200,
      body: {
        entries: page.entries.map(describeEntry),
        cursor: JSON.stringify({ path, limit, cursor: page.nextCursor }),
        has_more: page.nextCursor !== null,
      },
    };
  }

  private downloadFile({ path }: RouteArgument): MockReply {
    const storedFile = this.drive.readFile(path);
    if (!storedFile) return createError(this.drive.getEntry(path) ? 'path/not_file' : 'path/not_found');
    const result = JSON.stringify(describeFile(storedFile.file)).replace(
      /[^ -~]/g,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    return { status: 200, headers: { 'Dropbox-API-Result': result }, body: storedFile.bytes };
  }

  private uploadFile({ path, mode, strict_conflict: isStrict }: RouteArgument, body: Buffer): MockReply {
    const entry = this.drive.getEntry(path);
    if (entry?.kind === 'directory') return createError('path/conflict/folder');
    const isStale = mode?.['.tag'] === 'update' && (entry ? entry.revision !== mode.update : isStrict);
    if (isStale || (entry && mode?.['.tag'] === 'add')) return createError('path/conflict/file');
    if (this.drive.isFull) return createError('path/insufficient_space');
    const file = this.drive.writeFile(path, body);
    return this.drive.consumeLostReplyFault() ? 'disconnect' : { status: 200, body: describeFile(file) };
  }
}

function describeEntry(entry: CloudEntry) {
  if (entry.kind === 'file') return { '.tag': 'file', ...describeFile(entry) };
  return { '.tag': 'folder', name: entry.name, path_display: entry.path };
}

function describeFile({ name, path, revision, byteCount, modifiedAt }: CloudFile) {
  return { name, path_display: path, rev: revision, size: byteCount, server_modified: modifiedAt.replace(/\.\d+/, '') };
}

function createError(summary: string) {
  return { status: 409, body: { error_summary: `${summary}/..`, error: { '.tag': summary.split('/')[0] } } };
}
