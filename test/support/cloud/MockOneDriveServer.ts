import { randomUUID } from 'node:crypto';

import type { CloudEntry } from '@/services/cloud/CloudStore';
import { createOneDriveProvider, type ProviderDependencies } from '@/services/cloud/createCloudProviders';
import type { AuthorizationRequest } from '@/services/cloud/OAuthClient';

import {
  MOCK_ACCOUNT_LABEL,
  MOCK_CLIENT_ID,
  MockProviderServer,
  type MockReply,
  type MockRequest,
} from './MockProviderServer';

const ITEM_ROUTE = /^\/v1\.0\/me\/drive\/root(?::(?<path>\/[^:]+))?(?::?\/(?<relation>children|content))?$/;
const DEFAULT_PAGE_SIZE = 200;

/** Follows the Microsoft Graph v1.0 reference for `user` and `driveItem`. */
export class MockOneDriveServer extends MockProviderServer {
  protected readonly rotatesRefreshTokens = true;

  createProvider(overrides?: Partial<ProviderDependencies>) {
    const { origin, requestAuthorization } = this;
    return createOneDriveProvider(
      MOCK_CLIENT_ID,
      { authorizationUrl: `${origin}/authorize`, tokenUrl: `${origin}/token`, graphUrl: `${origin}/v1.0` },
      { fetch, requestAuthorization, ...overrides },
    );
  }

  protected grantsOfflineAccess(authorization: AuthorizationRequest) {
    return authorization.scopes.includes('offline_access');
  }

  protected handleApiRequest(request: MockRequest, isAuthorized: boolean): MockReply {
    const { pathname, searchParams } = request.url;
    if (pathname === '/download') {
      if (request.headers.authorization) return createError(401, 'unauthenticated');
      return { status: 200, body: this.drive.readFile(searchParams.get('path') ?? '')?.bytes };
    }
    if (!isAuthorized) return createError(401, 'InvalidAuthenticationToken');
    if (pathname === '/v1.0/me') {
      return { status: 200, body: { id: 'user-1', mail: null, userPrincipalName: MOCK_ACCOUNT_LABEL } };
    }

    const route = ITEM_ROUTE.exec(pathname)?.groups;
    const path = decodeURIComponent(route?.path ?? '/');
    if (!route || /["*<>?:|\\]/.test(path)) return createError(400, 'invalidRequest');
    if (route.relation === 'children') return this.listChildren(path, request.url);
    if (route.relation === 'content' && request.method === 'PUT') return this.putContent(path, request);
    const entry = this.drive.getEntry(path);
    return entry ? { status: 200, body: this.describeItem(entry) } : createError(404, 'itemNotFound');
  }

  private listChildren(directory: string, url: URL): MockReply {
    const pageSize = Number(url.searchParams.get('$top') ?? DEFAULT_PAGE_SIZE);
    const page = this.drive.listPage(directory, url.searchParams.get('$skiptoken') ?? undefined, pageSize);
    if (!page) return createError(404, 'itemNotFound');
    const nextUrl = new URL(url);
    nextUrl.searchParams.set('$skiptoken', page.nextCursor ?? '');
    const selectedFields = url.searchParams.get('$select')?.split(',');
    const value = page.entries.map((entry) =>
      Object.fromEntries(
        Object.entries(this.describeItem(entry)).filter(([name]) => selectedFields?.includes(name) ?? true),
      ),
    );
    return { status: 200, body: { value, '@odata.nextLink': page.nextCursor === null ? undefined : nextUrl.href } };
  }

  /** Assumes the least safe reading of the reference: a PUT replaces, and If-Match is ignored for a missing file. */
  private putContent(path: string, { url, headers, body }: MockRequest): MockReply {
    const entry = this.drive.getEntry(path);
    const failsIfPresent = url.searchParams.get('@microsoft.graph.conflictBehavior') === 'fail';
    if (entry?.kind === 'directory' || (entry && failsIfPresent)) return createError(409, 'nameAlreadyExists');
    if (entry && headers['if-match'] && headers['if-match'] !== formatContentTag(entry.revision)) {
      return createError(412, 'resourceModified');
    }
    if (this.drive.isFull) return createError(507, 'quotaLimitReached');
    const file = this.drive.writeFile(path, body);
    if (this.drive.consumeLostReplyFault()) return 'disconnect';
    return { status: entry ? 200 : 201, body: this.describeItem(file) };
  }

  private describeItem(entry: CloudEntry): object {
    // An eTag can change without a change of content.
    const common = { id: entry.path, name: entry.name, eTag: `"{${randomUUID()}},1"` };
    if (entry.kind === 'directory') {
      return { ...common, size: 0, lastModifiedDateTime: '2026-01-01T00:00:00Z', folder: { childCount: 0 } };
    }
    return {
      ...common,
      size: entry.byteCount,
      lastModifiedDateTime: entry.modifiedAt,
      cTag: formatContentTag(entry.revision),
      file: { mimeType: 'application/octet-stream' },
      '@microsoft.graph.downloadUrl': `${this.origin}/download?path=${encodeURIComponent(entry.path)}`,
    };
  }
}

function formatContentTag(revision: string) {
  return `"c:{${revision}},1"`;
}

function createError(status: number, code: string): MockReply {
  return { status, body: { error: { code, message: code } } };
}
