import { waitUnlessAborted } from './abortableWaits';
import { CloudError } from './CloudError';
import type { RefreshTokenStorage } from './CloudProvider';
import type { SendCloudRequest } from './cloudRequests';
import type { OAuthClient } from './OAuthClient';

const UNAUTHORIZED_STATUS = 401;

export function addBearerToken(sendRequest: SendCloudRequest, accessToken: string): SendCloudRequest {
  return (request, options) =>
    sendRequest({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }, options);
}

/** Keeps the access token in memory only. When it is refused, refreshes it once and repeats the request once. */
export function createAuthorizedSender(
  sendRequest: SendCloudRequest,
  oauthClient: OAuthClient,
  tokenStorage: RefreshTokenStorage,
): SendCloudRequest {
  // Concurrent requests share one refresh. No caller can abort it, which would lose a rotated refresh token.
  let sharedAccessToken: Promise<string> | null = null;

  async function refreshAccessToken(): Promise<string> {
    const storedToken = await tokenStorage.readToken();
    if (storedToken === null) throw new CloudError('expired');
    const { accessToken, refreshToken } = await oauthClient.refreshTokens(storedToken);
    if (refreshToken !== storedToken) await tokenStorage.writeToken(refreshToken);
    return accessToken;
  }

  function getAccessToken(): Promise<string> {
    sharedAccessToken ??= refreshAccessToken().catch((error: unknown) => {
      sharedAccessToken = null;
      throw error;
    });
    return sharedAccessToken;
  }

  const sendWithCurrentToken: SendCloudRequest = async (request, options) => {
    const usedAccessToken = getAccessToken();
    const accessToken = await waitUnlessAborted(usedAccessToken, options?.signal);
    const response = await addBearerToken(sendRequest, accessToken)(request, options);
    if (response.status === UNAUTHORIZED_STATUS && sharedAccessToken === usedAccessToken) sharedAccessToken = null;
    return response;
  };

  return async (request, options) => {
    const response = await sendWithCurrentToken(request, options);
    if (response.status !== UNAUTHORIZED_STATUS) return response;
    const repeatedResponse = await sendWithCurrentToken(request, options);
    if (repeatedResponse.status === UNAUTHORIZED_STATUS) throw new CloudError('expired');
    return repeatedResponse;
  };
}
