import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { parseParamBlock } from '@/powershell/parseParamBlock';
import { LIST_COMMANDS_SCRIPT, READ_METADATA_SCRIPT } from '@/services/commands/serverCommandScripts';
import type { SessionQueries } from '@/services/remote/RemoteSession';
import { deleteServer } from '@/stores/deleteServer';
import { FakeRemoteSession } from '@dev/FakeRemoteSession';
import { createServer } from '@test/support/createServer';
import { saveServer } from '@test/support/createSessionFixture';
import { createTestServices, type TestServices } from '@test/support/createTestServices';
import { createServicesWithBundle } from '@test/support/reference/sampleBundle';
import { renderWithProviders } from '@test/support/renderApp';
import { pressButton } from '@test/support/renderConsole';

import { Button } from '../ui/Button';
import { CmdletPicker } from './CmdletPicker';

const SERVER = createServer();
const HELP = { name: 'Get-ADUser', module: '', synopsis: 'Gets a user.', description: '', notes: '' };

const answerQuery: SessionQueries['runQuery'] = (script) => {
  if (script === LIST_COMMANDS_SCRIPT) return Promise.resolve([{ module: 'ActiveDirectory', names: ['Get-ADUser'] }]);
  if (script === READ_METADATA_SCRIPT) return Promise.resolve(parseParamBlock('param([string] $Identity)'));
  return Promise.resolve({ ...HELP, parameters: [], examples: [], links: [] });
};

function PickerHost({ onInsert }: { onInsert: (command: string) => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <CmdletPicker
        isVisible={isVisible}
        serverId={SERVER.id}
        onInsert={onInsert}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

/** Connects to the server when `runQuery` is given. `services` carries storage over from an earlier launch. */
async function renderPicker(options: { runQuery?: SessionQueries['runQuery']; services?: TestServices } = {}) {
  const { runQuery, services = createTestServices() } = options;
  const onInsert = jest.fn();
  services.createSession.mockImplementation(() => Object.assign(new FakeRemoteSession(), { queries: { runQuery } }));
  const { stores } = await renderWithProviders(<PickerHost onInsert={onInsert} />, {
    services,
    prepareStores: async (newStores) => {
      if (!options.services) await saveServer(newStores, SERVER);
      if (runQuery) await newStores.sessions.getState().connect(SERVER.id);
    },
  });
  return { onInsert, services, stores };
}

async function chooseCmdlet(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Search cmdlets'), name);
  await waitFor(() => expect(screen.queryByLabelText('Copy-Item')).not.toBeOnTheScreen());
  await pressButton(name);
}

async function setParameter(name: string, value: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name: `-${name}` }));
  fireEvent.changeText(screen.getByLabelText(`${name} value`), value);
}

describe('CmdletPicker', () => {
  it('inserts a command before the reference is downloaded', async () => {
    const { onInsert } = await renderPicker();
    await chooseCmdlet('Get-Service');
    await setParameter('Name', 'spooler');
    await pressButton('Insert');

    await waitFor(() => expect(onInsert).toHaveBeenCalledWith('Get-Service -Name spooler'));
  });

  it('previews the quoted command while the user types', async () => {
    await renderPicker();
    await chooseCmdlet('Get-Service');
    await setParameter('Name', 'a b');

    expect(screen.getByLabelText('Command preview')).toHaveTextContent("Get-Service -Name 'a b'");
  });

  it('names the parameter that stops Insert', async () => {
    await renderPicker();
    await chooseCmdlet('Stop-Service');
    await screen.findByLabelText('Name value');
    await pressButton('Insert');

    expect(screen.getByText('Check -Name first.')).toBeOnTheScreen();
  });

  it.each([
    ['Stop-Service', 1],
    ['Get-Service', 0],
  ])('offers -WhatIf only where it applies: %s', async (name, expectedCount) => {
    await renderPicker();
    await chooseCmdlet(name);
    await screen.findByRole('checkbox', { name: '-ErrorAction' });

    expect(screen.queryAllByRole('checkbox', { name: '-WhatIf' })).toHaveLength(expectedCount);
  });

  it('lists an inserted cmdlet first the next time', async () => {
    const { onInsert } = await renderPicker();
    await chooseCmdlet('Get-Service');
    await pressButton('Insert');
    await waitFor(() => expect(onInsert).toHaveBeenCalled());
    await pressButton('Open');

    expect((await screen.findAllByRole('button', { name: /^\w+-\w+$/ }))[0]).toHaveAccessibleName('Get-Service');
  });

  it('keeps a half-built command after it is closed', async () => {
    await renderPicker();
    await chooseCmdlet('Get-Service');
    await setParameter('Name', 'spooler');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Name value')).not.toBeOnTheScreen());
    await pressButton('Open');

    expect(await screen.findByLabelText('Name value')).toHaveDisplayValue('spooler');
  });

  it('offers a help page once the reference has been downloaded from the picker', async () => {
    const { services } = await renderPicker();
    services.fetch.mockImplementation((await createServicesWithBundle()).fetch);
    await pressButton('Download');
    await chooseCmdlet('Get-Service');

    expect(await screen.findByLabelText('Open help page')).toBeOnTheScreen();
  });

  it('says when no cmdlet matches', async () => {
    await renderPicker();
    fireEvent.changeText(await screen.findByLabelText('Search cmdlets'), 'zzz');

    expect(await screen.findByText('No matching cmdlets')).toBeOnTheScreen();
  });

  it("composes one of the server's own commands", async () => {
    const { onInsert } = await renderPicker({ runQuery: answerQuery });
    await chooseCmdlet('Get-ADUser');
    await setParameter('Identity', 'nina');
    await pressButton('Insert');

    await waitFor(() => expect(onInsert).toHaveBeenCalledWith('Get-ADUser -Identity nina'));
  });

  it("offers the server's commands and parameters from the cache after a restart", async () => {
    const { services } = await renderPicker({ runQuery: answerQuery });
    await chooseCmdlet('Get-ADUser');
    await screen.findByRole('checkbox', { name: '-Identity' });
    screen.unmount();

    await renderPicker({ services });
    await chooseCmdlet('Get-ADUser');

    expect(await screen.findByRole('checkbox', { name: '-Identity' })).toBeOnTheScreen();
  });

  it('deletes the cache with the server', async () => {
    const { services, stores } = await renderPicker({ runQuery: answerQuery });
    await chooseCmdlet('Get-ADUser');
    await screen.findByRole('checkbox', { name: '-Identity' });

    await act(() => deleteServer(stores, SERVER.id));

    expect((await services.keyValueStore.getAllKeys()).join()).not.toContain(SERVER.id);
  });

  it("saves a server command's help to the reference", async () => {
    const { stores } = await renderPicker({ runQuery: answerQuery });
    await chooseCmdlet('Get-ADUser');
    await pressButton('Save help for offline reading');
    await screen.findByRole('button', { name: 'Open help page' });

    expect(await stores.reference.getState().readTopic('Get-ADUser')).toMatchObject({ synopsis: 'Gets a user.' });
  });

  it('lists the commands on a retry after the query failed', async () => {
    await renderPicker({ runQuery: jest.fn(answerQuery).mockRejectedValueOnce(new Error('Query failed')) });
    await pressButton('Try again');

    await chooseCmdlet('Get-ADUser');

    expect(await screen.findByRole('heading', { name: 'Get-ADUser' })).toBeOnTheScreen();
  });

  it('falls back to known parameters when the server does not answer', async () => {
    await renderPicker({ runQuery: () => Promise.reject(new Error('Query failed')) });
    await chooseCmdlet('Get-Service');

    expect(await screen.findByRole('checkbox', { name: '-Name' })).toBeOnTheScreen();
  });
});
