import { z } from 'zod';

import type { HttpResponse } from '../http/sendHttpRequest';
import { CloudError } from './CloudError';
import { isSuccessful, parseBody, tryParseBody, type SendCloudRequest } from './cloudRequests';

/** Only these errors mean that the user must sign in again. */
const REVOKED_GRANT_ERRORS = new Set(['invalid_grant', 'interaction_required', 'consent_required']);

const refreshReplySchema = z.object({ access_token: z.string().min(1), refresh_token: z.string().min(1).optional() });
const exchangeReplySchema = refreshReplySchema.required();
const errorReplySchema = z.object({ error: z.string(), error_description: z.string().optional() });

export interface AuthorizationRequest {
  authorizationUrl: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParameters: Record<string, string>;
}

export type AuthorizationResult =
  | { status: 'granted'; code: string; codeVerifier: string }
  | { status: 'cancelled' }
  | { status: 'failed'; description?: string };

/** Shows the sign-in page of the authorization code flow with PKCE. */
export type RequestAuthorization = (request: AuthorizationRequest) => Promise<AuthorizationResult>;

interface OAuthConfiguration extends AuthorizationRequest {
  tokenUrl: string;
}

/** A public OAuth client, which has no client secret. */
export class OAuthClient {
  constructor(
    private readonly configuration: OAuthConfiguration,
    private readonly requestAuthorization: RequestAuthorization,
    private readonly sendRequest: SendCloudRequest,
  ) {}

  async signIn(signal?: AbortSignal): Promise<{ accessToken: string; refreshToken: string }> {
    const authorization = await this.requestAuthorization(this.configuration);
    if (authorization.status === 'cancelled') throw new CloudError('cancelled');
    if (authorization.status === 'failed') throw createSignInError(authorization.description);

    const response = await this.postTokenForm(
      {
        grant_type: 'authorization_code',
        code: authorization.code,
        code_verifier: authorization.codeVerifier,
        redirect_uri: this.configuration.redirectUri,
      },
      signal,
    );
    if (!isSuccessful(response)) throw createSignInError(tryParseBody(response, errorReplySchema)?.error_description);
    const reply = parseBody(response, exchangeReplySchema);
    return { accessToken: reply.access_token, refreshToken: reply.refresh_token };
  }

  /** The returned `refreshToken` differs from the given one when the provider rotates it. */
  async refreshTokens(refreshToken: string): Promise<{ accessToken: string; refreshToken: string }> {
    const response = await this.postTokenForm({ grant_type: 'refresh_token', refresh_token: refreshToken });
    if (!isSuccessful(response)) {
      const errorCode = tryParseBody(response, errorReplySchema)?.error ?? '';
      throw new CloudError(REVOKED_GRANT_ERRORS.has(errorCode) ? 'expired' : 'unexpectedReply');
    }
    const reply = parseBody(response, refreshReplySchema);
    return { accessToken: reply.access_token, refreshToken: reply.refresh_token ?? refreshToken };
  }

  // The token helpers of expo-auth-session expose no HTTP status and take no abort signal.
  private postTokenForm(fields: Record<string, string>, signal?: AbortSignal): Promise<HttpResponse> {
    return this.sendRequest(
      {
        url: this.configuration.tokenUrl,
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({ client_id: this.configuration.clientId, ...fields }).toString(),
      },
      { signal },
    );
  }
}

/** The provider's description names causes that only it knows, such as a missing administrator consent. */
function createSignInError(description: string | undefined): CloudError {
  const firstLine = description?.split(/[\r\n]/, 1)[0];
  return new CloudError('signInFailed', { message: firstLine ? `The sign-in was refused. ${firstLine}` : undefined });
}
