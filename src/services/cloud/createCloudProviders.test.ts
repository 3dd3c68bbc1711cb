import { createCloudProviders } from './createCloudProviders';

it.each([
  [{}, []],
  [{ oneDriveClientId: '', dropboxClientId: 'id' }, ['dropbox']],
  [{ oneDriveClientId: 'id', dropboxClientId: 'id' }, ['onedrive', 'dropbox']],
])('offers only the providers that have a client id in %j', (configuration, expectedIds) => {
  const providers = createCloudProviders(configuration, { fetch: jest.fn(), requestAuthorization: jest.fn() });

  expect(providers.map(({ id }) => id)).toEqual(expectedIds);
});
