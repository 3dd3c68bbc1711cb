import { fireEvent, screen } from '@testing-library/react-native';

import { CloudError } from '@/services/cloud/CloudError';
import { FakeCloudProvider } from '@dev/cloud/FakeCloudProvider';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

async function openAccountsScreen(cloudProviders: FakeCloudProvider[], isInternetReachable = true) {
  const services = { ...createTestServices(), cloudProviders };
  services.network.setStatus({ isConnected: true, isInternetReachable });
  await renderApp({ services });
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByText('Cloud accounts'));
}

it('shows a linked account', async () => {
  await openAccountsScreen([new FakeCloudProvider('dropbox')]);

  fireEvent.press(await screen.findByRole('button', { name: 'Link Dropbox' }));

  expect(await screen.findByText('ops@corp.example')).toBeOnTheScreen();
});

it('explains a build without providers', async () => {
  await openAccountsScreen([]);

  expect(await screen.findByText('Cloud storage is not available')).toBeOnTheScreen();
});

it('shows why a sign-in was refused', async () => {
  const provider = new FakeCloudProvider('onedrive');
  jest.spyOn(provider, 'signIn').mockRejectedValue(new CloudError('signInFailed', { message: 'Consent is required.' }));
  await openAccountsScreen([provider]);

  fireEvent.press(await screen.findByRole('button', { name: 'Link OneDrive' }));

  expect(await screen.findByText('Consent is required.')).toBeOnTheScreen();
});

it('disables linking on a network without internet access', async () => {
  await openAccountsScreen([new FakeCloudProvider('onedrive')], false);

  expect(await screen.findByRole('button', { name: 'Link OneDrive' })).toBeDisabled();
});
