import { AuthRequest } from 'expo-auth-session';

import type { AuthorizationRequest, AuthorizationResult } from '../cloud/OAuthClient';

/** AuthRequest generates the PKCE verifier and the `state` value, and checks `state` in the redirect. */
export async function requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationResult> {
  const { clientId, redirectUri, scopes, extraParameters, authorizationUrl } = request;
  const authRequest = new AuthRequest({ clientId, redirectUri, scopes, extraParams: extraParameters, usePKCE: true });
  const result = await authRequest.promptAsync({ authorizationEndpoint: authorizationUrl });
  if (result.type !== 'success' && result.type !== 'error') return { status: 'cancelled' };

  const { code, error_description: description } = result.params;
  const { codeVerifier } = authRequest;
  if (result.type === 'success' && code && codeVerifier) return { status: 'granted', code, codeVerifier };
  return { status: 'failed', description };
}
