import { act, screen } from '@testing-library/react-native';

import type { SessionQueries } from '@/services/remote/RemoteSession';
import { FakeRemoteSession } from '@dev/FakeRemoteSession';

import { createServer } from './createServer';
import { saveServer } from './createSessionFixture';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { pressButton } from './renderConsole';

/** Renders the whole app on the Console of a fake server whose queries `runQuery` answers. */
export async function renderQueryConsole(runQuery: SessionQueries['runQuery'] | null) {
  const server = createServer();
  const services = createTestServices();
  const remote = new FakeRemoteSession();
  remote.queries = runQuery && { runQuery };
  services.createSession.mockReturnValueOnce(remote);
  const { stores } = await renderApp({ services, prepareStores: (newStores) => saveServer(newStores, server) });
  await pressButton(new RegExp(`^${server.name}`));
  await screen.findByText(/PowerShell 7/);
  const sessions = stores.sessions.getState();
  return {
    services,
    remote,
    run: (command: string) => act(() => sessions.run(server.id, command)),
    startLongCommand: () => act(() => void sessions.run(server.id, 'Start-Sleep 300')),
    interrupt: () => act(() => sessions.interrupt(server.id)),
  };
}
