import { createStore, type StoreApi } from 'zustand';

import type { CloudAccount, CloudAccountRepository } from '@/services/cloud/CloudAccountRepository';
import { CloudError, isCloudError } from '@/services/cloud/CloudError';
import { CLOUD_PROVIDER_NAMES, type CloudProvider, type CloudProviderId } from '@/services/cloud/CloudProvider';
import type { CloudStore } from '@/services/cloud/CloudStore';
import { UserFacingError } from '@/utils/UserFacingError';

interface CloudAccountsState {
  /** The providers that this build has a client id for. */
  providerIds: CloudProviderId[];
  accounts: CloudAccount[];
  loadAccounts: () => Promise<void>;
  /** Signing in to an account that is already listed renews it. */
  linkAccount: (providerId: CloudProviderId, signal?: AbortSignal) => Promise<CloudAccount>;
  unlinkAccount: (accountId: string) => Promise<void>;
  /** Sets the account to expired when `operation` rejects with that kind. */
  runWithAccount: <Result>(accountId: string, operation: (store: CloudStore) => Promise<Result>) => Promise<Result>;
}

export type CloudAccountsStore = StoreApi<CloudAccountsState>;

export function createCloudAccountsStore(
  repository: CloudAccountRepository,
  providers: CloudProvider[],
): CloudAccountsStore {
  // Each CloudStore holds its account's access token.
  const storesByAccountId = new Map<string, CloudStore>();

  function findProvider(providerId: CloudProviderId): CloudProvider | undefined {
    return providers.find(({ id }) => id === providerId);
  }

  function getProvider(providerId: CloudProviderId): CloudProvider {
    const provider = findProvider(providerId);
    if (!provider) throw new UserFacingError(`This version of the app cannot use ${CLOUD_PROVIDER_NAMES[providerId]}.`);
    return provider;
  }

  function getCloudStore(account: CloudAccount): CloudStore {
    const store =
      storesByAccountId.get(account.id) ??
      getProvider(account.provider).openStore({
        readToken: () => repository.readToken(account.id),
        // The previous refresh token stays valid, so a failure to store its successor need not fail the call.
        writeToken: (refreshToken) => repository.replaceToken(account, refreshToken).catch(() => undefined),
      });
    storesByAccountId.set(account.id, store);
    return store;
  }

  return createStore<CloudAccountsState>((set, get) => {
    function publishAccounts(): void {
      set({ accounts: repository.listAccounts() });
    }

    function getAccount(accountId: string): CloudAccount {
      const account = get().accounts.find(({ id }) => id === accountId);
      if (!account) throw new UserFacingError('This cloud account is no longer linked.');
      return account;
    }

    return {
      providerIds: providers.map(({ id }) => id),
      accounts: [],

      async loadAccounts() {
        await repository.loadAccounts();
        publishAccounts();
      },

      async linkAccount(providerId, signal) {
        const grant = await getProvider(providerId).signIn(signal);
        const account = await repository.saveGrant(providerId, grant);
        storesByAccountId.delete(account.id);
        publishAccounts();
        return account;
      },

      async unlinkAccount(accountId) {
        const provider = findProvider(getAccount(accountId).provider);
        // A token that secure storage cannot read must not keep the account listed.
        const refreshToken = await repository.readToken(accountId).catch(() => null);
        await repository.removeAccount(accountId);
        storesByAccountId.delete(accountId);
        publishAccounts();
        // The token has already left the phone's storage, so unlinking also succeeds offline.
        if (refreshToken !== null) provider?.revokeToken?.(refreshToken).catch(() => undefined);
      },

      async runWithAccount(accountId, operation) {
        const account = getAccount(accountId);
        if (account.status === 'expired') throw new CloudError('expired');
        try {
          return await operation(getCloudStore(account));
        } catch (error) {
          if (isCloudError(error, 'expired')) {
            await repository.markExpired(account);
            publishAccounts();
          }
          throw error;
        }
      },
    };
  });
}
