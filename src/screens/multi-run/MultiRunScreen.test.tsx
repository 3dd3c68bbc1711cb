import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Server } from '@/services/storage/serverSchema';
import { listFakeSessions, saveServer } from '@test/support/createSessionFixture';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/renderConsole';

/** Selects the group Web, which has WEB-1 and WEB-2. DC-01 is in another group. */
async function selectWebGroup(secondServer: Partial<Server> = {}) {
  const app = await renderApp({
    prepareStores: async (stores) => {
      await saveServer(stores, { name: 'DC-01', group: 'Domain' });
      await saveServer(stores, { name: 'WEB-1', group: 'Web' });
      await saveServer(stores, { name: 'WEB-2', group: 'Web', ...secondServer });
      const body = 'param([Parameter(Mandatory)] [string] $Name)\nRestart-Service $Name';
      await stores.scripts.getState().createScript({ name: 'Restart.ps1', body });
    },
  });
  await pressButton('Select servers');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Web, 2 servers' }));
  return app;
}

async function enterCommand(command: string) {
  await pressButton('Command');
  fireEvent.changeText(await screen.findByLabelText('Command to run'), command);
}

async function runCommand(command: string) {
  await enterCommand(command);
  await pressButton('Run command');
}

it('selects every server of a group', async () => {
  await selectWebGroup();

  expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
});

it('names the commands that change state before it runs them', async () => {
  await selectWebGroup();

  await enterCommand('Get-Service Spooler | Restart-Service');

  expect(screen.getByText('It uses Restart-Service.')).toBeOnTheScreen();
});

it('gives every server the values of one parameter form', async () => {
  const { services } = await selectWebGroup();
  await pressButton('Script');
  await pressButton(/Restart\.ps1/);
  fireEvent.changeText(await screen.findByLabelText('Name value'), 'Spooler');

  await pressButton('Run script');

  await screen.findByText('Finished on 2 servers');
  const names = listFakeSessions(services).map(({ scripts }) => scripts[0]?.parameters.Name?.value);
  expect(names).toEqual(['Spooler', 'Spooler']);
});

it('gives the reason for a failure on the server’s card', async () => {
  await selectWebGroup({ host: 'refuse.test', username: 'other' });

  await runCommand('Get-Date');

  await screen.findByText('Finished on 2 servers');
  expect(screen.getByLabelText('WEB-2, Failed, Sign-in refused')).toBeOnTheScreen();
});

it('shows the output of a server without connecting again', async () => {
  const { services } = await selectWebGroup();
  await runCommand('Get-Service');
  await screen.findByText('Finished on 2 servers');

  await pressButton(/^WEB-1, OK/);

  expect(await screen.findByText(/Print Spooler/)).toBeOnTheScreen();
  expect(services.createSession).toHaveBeenCalledTimes(2);
});

it('keeps running after the user leaves the screen', async () => {
  const { stores } = await selectWebGroup();
  await runCommand('Start-Sleep');
  await pressButton('Back');

  await pressButton('View run');

  expect(await screen.findByLabelText(/^WEB-1, Running/)).toBeOnTheScreen();
  await act(() => Promise.resolve(stores.multiRun.getState().stopAll()));
});

it('stops the whole run from a prompt', async () => {
  await selectWebGroup();
  await runCommand('Read-Host');

  await pressButton('Stop run');

  expect(await screen.findByLabelText('Stopped: 2')).toBeOnTheScreen();
});

it('asks before it retries a command that changes state', async () => {
  await selectWebGroup();
  await runCommand('Start-Service spoler');

  await pressButton('Retry failed');

  expect(await screen.findByText('It runs from the start on 2 servers.')).toBeOnTheScreen();
});

it('shares the report as a text file', async () => {
  const { services } = await selectWebGroup();
  await runCommand('Get-Date');

  await pressButton('Share report');

  expect(Buffer.from(services.files.shareFile.mock.calls[0]?.[0].bytes ?? []).toString()).toContain('== WEB-2: OK');
});
