import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_TRANSFER_FILE_BYTES } from '@/constants/limits';
import { createAppStores } from '@/stores/createAppStores';
import { createServer } from '@test/support/createServer';
import { createReadableFile } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

const server = createServer({
  trustedHostKey: { keyType: 'ssh-ed25519', fingerprint: 'SHA256:abcd', trustedAt: '2027-01-01T09:00:00.000Z' },
});

async function openScreen(title: string) {
  const app = await renderApp({ prepareStores: (stores) => stores.servers.getState().addServer(server, null) });
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await userEvent.press(await screen.findByText(title));
  return app;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('keeps the font size for the next launch', async () => {
  const { services } = await openScreen('Settings');

  await pressButton('Larger font');

  expect((await createAppStores(services)).settings.getState().settings.editorFontSize).toBe(14);
});

it('starts a new server on the default port', async () => {
  await openScreen('Settings');
  await userEvent.paste(screen.getByLabelText('SSH'), '2222');

  await userEvent.press(screen.getByRole('tab', { name: 'Servers' }));
  await pressButton('New server');

  expect(await screen.findByLabelText('Port')).toHaveDisplayValue('2222');
});

it('clears all history after confirmation', async () => {
  const { stores } = await openScreen('Settings');
  await act(() => stores.history.getState().recordCommand(server.id, 'Get-Date'));

  await pressButton('Clear all history');
  await pressButton('Clear All');

  await waitFor(() => expect(stores.history.getState().entriesByServerId[server.id] ?? []).toEqual([]));
});

it('hides the content while the app is locked', async () => {
  const { stores } = await openScreen('Settings');
  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  act(() => stores.appLock.getState().setActivity('background'));

  expect(screen.getByText('Poshdeck is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Font size')).toBeNull();
});

it('names the cause when the imported file is not an export', async () => {
  const { services } = await openScreen('Settings');
  services.files.pickFiles.mockResolvedValue([createReadableFile('package.json', '{}')]);

  await pressButton('Import');

  expect(await screen.findByText(/not a Poshdeck export/)).toBeOnTheScreen();
});

it('refuses an export file over the limit without reading it', async () => {
  const { services } = await openScreen('Settings');
  const readBytes = jest.fn();
  services.files.pickFiles.mockResolvedValue([{ name: 'a.json', byteCount: MAX_TRANSFER_FILE_BYTES + 1, readBytes }]);

  await pressButton('Import');

  expect(await screen.findByText(/64 MB at most/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('forgets a trusted host key', async () => {
  await openScreen('Trusted keys');

  await pressButton('Forget');
  await pressButton('Forget key');

  expect(await screen.findByText('No trusted keys yet')).toBeOnTheScreen();
});
