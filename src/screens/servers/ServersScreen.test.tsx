import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Server } from '@/services/storage/serverSchema';
import { createServer } from '@test/support/createServer';
import { renderApp } from '@test/support/renderApp';

function renderServers(servers: Server[]) {
  return renderApp({
    prepareStores: (stores) =>
      Promise.all(servers.map((server) => stores.servers.getState().addServer(server, 'secret'))),
  });
}

async function chooseMenuItem(serverName: string, label: string) {
  await userEvent.longPress(await screen.findByText(serverName));
  await userEvent.press(await screen.findByRole('button', { name: label }));
}

it('shows the empty state on a new install', async () => {
  await renderApp();

  expect(screen.getByText('No servers yet')).toBeOnTheScreen();
});

it('narrows the list to the servers of a searched group', async () => {
  await renderServers([
    createServer({ name: 'DC-01', group: 'Production' }),
    createServer({ name: 'Agent', group: 'Lab' }),
  ]);

  await userEvent.paste(screen.getByLabelText('Search servers'), 'prod');

  expect(screen.getAllByText(/DC-01|Agent/)).toHaveLength(1);
});

it('shows the banner while offline', async () => {
  const { services } = await renderServers([createServer()]);

  act(() => services.network.setStatus({ isConnected: false, isInternetReachable: false }));

  expect(screen.getByText('No network – cannot connect')).toBeOnTheScreen();
});

it('shows no banner on a network without internet access', async () => {
  const { services } = await renderServers([createServer()]);

  act(() => services.network.setStatus({ isConnected: true, isInternetReachable: false }));

  expect(screen.queryByText('No network – cannot connect')).toBeNull();
});

it('names the servers that depend on a jump host before deleting it', async () => {
  const bastion = createServer({ name: 'Bastion' });
  await renderServers([bastion, createServer({ name: 'SQL-02', jumpServerId: bastion.id })]);

  await chooseMenuItem('Bastion', 'Delete');

  expect(await screen.findByText(/SQL-02 will not connect/)).toBeOnTheScreen();
});

it('gives a duplicate a secret of its own', async () => {
  const { stores } = await renderServers([createServer({ name: 'DC-01' })]);

  await chooseMenuItem('DC-01', 'Duplicate');
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() => expect(stores.servers.getState().servers).toHaveLength(2));
  const [original, copy] = stores.servers.getState().servers as [Server, Server];
  await act(() => stores.servers.getState().removeServer(original.id));
  expect(await stores.servers.getState().readSecret(copy.id)).toBe('secret');
});
