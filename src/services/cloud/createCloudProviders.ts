import { z } from 'zod';

import type { AppConfiguration } from '../AppConfiguration';
import { addBearerToken, createAuthorizedSender } from './authorizedRequests';
import type { CloudProvider } from './CloudProvider';
import { createRequestSender, parseBody } from './cloudRequests';
import { createRpcRequest, DropboxStore } from './DropboxStore';
import { OAuthClient, type RequestAuthorization } from './OAuthClient';
import { OneDriveStore } from './OneDriveStore';

const ONEDRIVE_URLS = {
  authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
  tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
  graphUrl: 'https://graph.microsoft.com/v1.0',
};

const DROPBOX_URLS = {
  authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
  tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
  apiUrl: 'https://api.dropboxapi.com/2',
  contentUrl: 'https://content.dropboxapi.com/2',
};

const graphUserSchema = z.object({
  id: z.string(),
  mail: z.string().nullish(),
  userPrincipalName: z.string().nullish(),
  displayName: z.string().nullish(),
});
const dropboxAccountSchema = z.object({ account_id: z.string(), email: z.string() });

export interface ProviderDependencies {
  fetch: typeof fetch;
  requestAuthorization: RequestAuthorization;
}

/** A provider without a client id is not offered. */
export function createCloudProviders(
  { oneDriveClientId, dropboxClientId }: Pick<AppConfiguration, 'oneDriveClientId' | 'dropboxClientId'>,
  dependencies: ProviderDependencies,
): CloudProvider[] {
  const providers: CloudProvider[] = [];
  if (oneDriveClientId) providers.push(createOneDriveProvider(oneDriveClientId, ONEDRIVE_URLS, dependencies));
  if (dropboxClientId) providers.push(createDropboxProvider(dropboxClientId, DROPBOX_URLS, dependencies));
  return providers;
}

/** Has no `revokeToken`: Graph can only sign the user out of every application. */
export function createOneDriveProvider(
  clientId: string,
  urls: typeof ONEDRIVE_URLS,
  dependencies: ProviderDependencies,
): CloudProvider {
  const sendRequest = createRequestSender(dependencies.fetch);
  const oauthClient = new OAuthClient(
    {
      ...urls,
      clientId,
      redirectUri: 'poshdeck://oauth/onedrive',
      scopes: ['Files.ReadWrite', 'User.Read', 'offline_access'],
      extraParameters: { prompt: 'select_account' },
    },
    dependencies.requestAuthorization,
    sendRequest,
  );

  return {
    id: 'onedrive',
    async signIn(signal) {
      const { accessToken, refreshToken } = await oauthClient.signIn(signal);
      const request = { url: `${urls.graphUrl}/me?$select=id,displayName,mail,userPrincipalName` };
      const user = parseBody(await addBearerToken(sendRequest, accessToken)(request, { signal }), graphUserSchema);
      const displayLabel = user.mail ?? user.userPrincipalName ?? user.displayName ?? 'Microsoft account';
      return { refreshToken, remoteAccountId: user.id, displayLabel };
    },
    openStore: (tokenStorage) =>
      new OneDriveStore(urls.graphUrl, createAuthorizedSender(sendRequest, oauthClient, tokenStorage), sendRequest),
  };
}

export function createDropboxProvider(
  clientId: string,
  urls: typeof DROPBOX_URLS,
  dependencies: ProviderDependencies,
): CloudProvider {
  const sendRequest = createRequestSender(dependencies.fetch);
  const oauthClient = new OAuthClient(
    {
      ...urls,
      clientId,
      redirectUri: 'poshdeck://oauth/dropbox',
      scopes: ['account_info.read', 'files.metadata.read', 'files.content.read', 'files.content.write'],
      // Without force_reapprove, Dropbox can skip its page, which leaves no way to choose a second account.
      extraParameters: { token_access_type: 'offline', force_reapprove: 'true' },
    },
    dependencies.requestAuthorization,
    sendRequest,
  );

  return {
    id: 'dropbox',
    async signIn(signal) {
      const { accessToken, refreshToken } = await oauthClient.signIn(signal);
      const request = createRpcRequest(urls, 'users/get_current_account', null);
      const response = await addBearerToken(sendRequest, accessToken)(request, { signal });
      const account = parseBody(response, dropboxAccountSchema);
      return { refreshToken, remoteAccountId: account.account_id, displayLabel: account.email };
    },
    openStore: (tokenStorage) => new DropboxStore(urls, createAuthorizedSender(sendRequest, oauthClient, tokenStorage)),
    async revokeToken(refreshToken) {
      // Revoking an access token also disables the refresh token that issued it.
      const { accessToken } = await oauthClient.refreshTokens(refreshToken);
      await addBearerToken(sendRequest, accessToken)(createRpcRequest(urls, 'auth/token/revoke', null));
    },
  };
}
