import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { CloudProvider } from '@/services/cloud/CloudProvider';
import type { ProviderDependencies } from '@/services/cloud/createCloudProviders';
import type { AuthorizationRequest, AuthorizationResult } from '@/services/cloud/OAuthClient';
import { MemoryDrive } from '@dev/cloud/MemoryDrive';

export const MOCK_CLIENT_ID = 'mock-client-id';
export const MOCK_ACCOUNT_LABEL = 'ops@corp.example';

export interface MockRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** An object `body` is sent as JSON. */
export type MockReply = { status: number; headers?: Record<string, string>; body?: object | string } | 'disconnect';

/** The HTTP and OAuth behaviour that the OneDrive and Dropbox mocks share. It listens on loopback only. */
export abstract class MockProviderServer {
  readonly drive = new MemoryDrive();
  readonly requests: MockRequest[] = [];
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  /** Runs before each request is handled. A returned reply replaces the normal one. */
  interceptRequest: (request: MockRequest) => MockReply | undefined = () => undefined;
  origin = '';

  private readonly server = createServer((request, response) => void this.serveRequest(request, response));
  private readonly authorizationsByCode = new Map<string, AuthorizationRequest & { codeChallenge: string }>();

  protected abstract readonly rotatesRefreshTokens: boolean;
  abstract createProvider(overrides?: Partial<ProviderDependencies>): CloudProvider;
  protected abstract grantsOfflineAccess(authorization: AuthorizationRequest): boolean;
  protected abstract handleApiRequest(request: MockRequest, isAuthorized: boolean): MockReply;

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** Stands in for the sign-in page, where the user always consents. */
  protected readonly requestAuthorization = (request: AuthorizationRequest): Promise<AuthorizationResult> => {
    const [code, codeVerifier] = [randomUUID(), randomUUID()];
    this.authorizationsByCode.set(code, { ...request, codeChallenge: getCodeChallenge(codeVerifier) });
    this.drive.isGrantRevoked = false;
    return Promise.resolve({ status: 'granted', code, codeVerifier });
  };

  private async serveRequest(message: IncomingMessage, response: ServerResponse) {
    const body = await buffer(message).catch(() => null);
    if (body === null) return;
    const url = new URL(message.url ?? '/', this.origin);
    const request = { method: message.method ?? 'GET', url, headers: message.headers, body };
    this.requests.push(request);
    if (this.drive.latencyMs > 0) await waitForTimeout(this.drive.latencyMs, undefined, { ref: false });

    const reply = this.interceptRequest(request) ?? this.handleRequest(request);
    if (reply === 'disconnect') {
      response.destroy();
      return;
    }
    const isJson = typeof reply.body === 'object' && !ArrayBuffer.isView(reply.body);
    response.statusCode = reply.status;
    for (const [name, value] of Object.entries(reply.headers ?? {})) response.setHeader(name, value);
    response.end(isJson ? JSON.stringify(reply.body) : reply.body);
  }

  private handleRequest(request: MockRequest): MockReply {
    if (this.drive.isUnreachable) return 'disconnect';
    if (request.url.pathname === '/token') return this.handleTokenRequest(new URLSearchParams(request.body.toString()));
    const accessToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    return this.handleApiRequest(request, this.accessTokens.has(accessToken) && !this.drive.isGrantRevoked);
  }

  private handleTokenRequest(form: URLSearchParams): MockReply {
    if (form.get('client_id') !== MOCK_CLIENT_ID || form.has('client_secret')) {
      return { status: 400, body: { error: 'invalid_client' } };
    }
    if (form.get('grant_type') === 'refresh_token') {
      const isValid = this.refreshTokens.has(form.get('refresh_token') ?? '') && !this.drive.isGrantRevoked;
      return isValid ? this.issueTokens(this.rotatesRefreshTokens) : { status: 400, body: { error: 'invalid_grant' } };
    }
    const authorization = this.authorizationsByCode.get(form.get('code') ?? '');
    if (
      form.get('grant_type') !== 'authorization_code' ||
      authorization?.redirectUri !== form.get('redirect_uri') ||
      authorization.codeChallenge !== getCodeChallenge(form.get('code_verifier') ?? '')
    ) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    return this.issueTokens(this.grantsOfflineAccess(authorization));
  }

  private issueTokens(includesRefreshToken: boolean): MockReply {
    const accessToken = `access-${randomUUID()}`;
    const refreshToken = includesRefreshToken ? `refresh+/=${randomUUID()}` : undefined;
    this.accessTokens.add(accessToken);
    if (refreshToken) this.refreshTokens.add(refreshToken);
    return {
      status: 200,
      body: { token_type: 'Bearer', expires_in: 3600, access_token: accessToken, refresh_token: refreshToken },
    };
  }
}

function getCodeChallenge(codeVerifier: string) {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}
