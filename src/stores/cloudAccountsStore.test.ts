import { CloudError } from '@/services/cloud/CloudError';
import type { RefreshTokenStorage } from '@/services/cloud/CloudProvider';
import { FAKE_REFRESH_TOKEN, FakeCloudProvider } from '@dev/cloud/FakeCloudProvider';
import { createTestServices } from '@test/support/createTestServices';

import { createAppStores } from './createAppStores';

async function createLinkedAccount() {
  const provider = Object.assign(new FakeCloudProvider('dropbox'), { revokeToken: jest.fn(() => Promise.resolve()) });
  const openStore = jest.spyOn(provider, 'openStore');
  const services = { ...createTestServices(), cloudProviders: [provider] };
  const { getState } = (await createAppStores(services)).cloudAccounts;
  const account = await getState().linkAccount('dropbox');
  const listRoot = () => getState().runWithAccount(account.id, (store) => store.list('/'));

  async function getTokenStorage(): Promise<RefreshTokenStorage> {
    await listRoot();
    const tokenStorage = openStore.mock.lastCall?.[0];
    if (!tokenStorage) throw new Error('openStore was not called');
    return tokenStorage;
  }

  return { provider, services, getState, account, listRoot, getTokenStorage };
}

it('lists several accounts of one provider', async () => {
  const { provider, getState } = await createLinkedAccount();
  provider.accountLabel = 'lab@corp.example';

  await getState().linkAccount('dropbox');

  expect(getState().accounts.map((account) => account.displayLabel)).toEqual(['ops@corp.example', 'lab@corp.example']);
});

it('stores the status expired when the grant is revoked', async () => {
  const { provider, services, listRoot } = await createLinkedAccount();
  provider.drive.isGrantRevoked = true;

  await expect(listRoot()).rejects.toMatchObject({ kind: 'expired' });

  expect((await createAppStores(services)).cloudAccounts.getState().accounts).toMatchObject([{ status: 'expired' }]);
});

it.each(['unreachable', 'timeout', 'busy', 'accessDenied'] as const)(
  'stays linked after the error %s',
  async (kind) => {
    const { getState, account } = await createLinkedAccount();

    await expect(getState().runWithAccount(account.id, () => Promise.reject(new CloudError(kind)))).rejects.toThrow();

    expect(getState().accounts).toMatchObject([{ status: 'linked' }]);
  },
);

it('unlinks an account whose token cannot be read', async () => {
  const { services, getState, account } = await createLinkedAccount();
  jest.spyOn(services.secretStore, 'getItem').mockRejectedValue(new Error('The keystore cannot decrypt the item'));

  await getState().unlinkAccount(account.id);

  expect(getState().accounts).toEqual([]);
});

it('renews an expired account in place', async () => {
  const { provider, getState, account, listRoot } = await createLinkedAccount();
  provider.drive.isGrantRevoked = true;
  await expect(listRoot()).rejects.toThrow();

  await getState().linkAccount('dropbox');

  expect(getState().accounts).toMatchObject([{ id: account.id, status: 'linked' }]);
});

it('gives an account the same id after it was unlinked', async () => {
  const { getState, account } = await createLinkedAccount();
  await getState().unlinkAccount(account.id);

  expect((await getState().linkAccount('dropbox')).id).toBe(account.id);
});

it('replaces a rotated token and deletes its predecessor', async () => {
  const { services, getTokenStorage } = await createLinkedAccount();
  const tokenStorage = await getTokenStorage();

  await tokenStorage.writeToken('rotated');

  expect(await tokenStorage.readToken()).toBe('rotated');
  expect(services.secretStore.values.size).toBe(1);
});

it('keeps the previous token when a rotated one cannot be stored', async () => {
  const { services, getTokenStorage } = await createLinkedAccount();
  const tokenStorage = await getTokenStorage();
  services.keyValueStore.capacityBytes = 0;

  await tokenStorage.writeToken('rotated');

  expect(await tokenStorage.readToken()).toBe(FAKE_REFRESH_TOKEN);
});

it('stores no token that is rotated after unlinking', async () => {
  const { services, getState, account, getTokenStorage } = await createLinkedAccount();
  const tokenStorage = await getTokenStorage();
  await getState().unlinkAccount(account.id);

  await tokenStorage.writeToken('rotated');

  expect(services.secretStore.values.size).toBe(0);
});

it('revokes the token of an unlinked account', async () => {
  const { provider, getState, account } = await createLinkedAccount();

  await getState().unlinkAccount(account.id);

  expect(provider.revokeToken).toHaveBeenCalledWith(FAKE_REFRESH_TOKEN);
});

it('unlinks although the revocation fails', async () => {
  const { provider, getState, account } = await createLinkedAccount();
  provider.revokeToken.mockRejectedValue(new CloudError('unreachable'));

  await getState().unlinkAccount(account.id);

  expect(getState().accounts).toEqual([]);
});
