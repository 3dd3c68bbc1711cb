import type { CloudStore } from './CloudStore';

export const CLOUD_PROVIDER_IDS = ['onedrive', 'dropbox'] as const;
export type CloudProviderId = (typeof CLOUD_PROVIDER_IDS)[number];

export const CLOUD_PROVIDER_NAMES: Record<CloudProviderId, string> = { onedrive: 'OneDrive', dropbox: 'Dropbox' };

interface CloudIdentity {
  /** The provider's stable identifier of the user. */
  remoteAccountId: string;
  displayLabel: string;
}

export interface CloudGrant extends CloudIdentity {
  refreshToken: string;
}

export interface RefreshTokenStorage {
  /** Resolves to `null` when the token is gone, as it is on a phone restored from a backup. */
  readToken(): Promise<string | null>;
  writeToken(refreshToken: string): Promise<void>;
}

export interface CloudProvider {
  id: CloudProviderId;
  /** Shows the provider's sign-in page. Rejects with the CloudError kind `cancelled` when the user leaves it. */
  signIn(signal?: AbortSignal): Promise<CloudGrant>;
  openStore(tokenStorage: RefreshTokenStorage): CloudStore;
  /** Absent when the provider cannot revoke the grant of one app. */
  revokeToken?(refreshToken: string): Promise<void>;
}
