import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import { REFUSED_PASSWORD } from '@dev/FakeRemoteSession';
import { createTestServices } from '@test/support/createTestServices';
import { pressButton, renderConsole, sendCommand, waitForDraft } from '@test/support/renderConsole';

const OLD_HOST_KEY = { keyType: 'ssh-rsa', fingerprint: 'SHA256:oldoldOLDOLD', trustedAt: '2026-12-01T12:00:00.000Z' };

describe('connection states', () => {
  it('shows Connected and the version in the header', async () => {
    await renderConsole();

    expect(await screen.findByText('Connected · PowerShell 7.6')).toBeOnTheScreen();
  });

  it('cancels a pending connection', async () => {
    await renderConsole({ server: { host: 'hang.test' } });

    await pressButton('Cancel');

    expect(await screen.findByText('Disconnected')).toBeOnTheScreen();
  });

  it('says that it cannot connect while offline', async () => {
    const services = createTestServices();
    services.network.setStatus({ isConnected: false, isInternetReachable: false });

    await renderConsole({ services });

    expect(await screen.findByText('No network – cannot connect')).toBeOnTheScreen();
  });

  it('connects with a password entered after a refusal', async () => {
    await renderConsole({ secret: REFUSED_PASSWORD });
    await screen.findByText('Sign-in refused');

    await pressButton('Re-enter password');
    fireEvent.changeText(await screen.findByLabelText('Password'), 'correct');
    await pressButton('Sign in');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('connects after the user trusts the host key', async () => {
    await renderConsole({ server: { host: 'hostkey.test' } });

    await pressButton('Trust and connect');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('shows both fingerprints of a changed host key', async () => {
    await renderConsole({ server: { host: 'hostkey.test', trustedHostKey: OLD_HOST_KEY } });

    await pressButton('Compare fingerprints');

    expect(await screen.findByText(/^oldold\sOLDOLD$/)).toBeOnTheScreen();
    expect(screen.getByText(/^uNiVztksCsDhcc0u9e8Bu/)).toBeOnTheScreen();
  });

  it('connects after the user replaces a changed host key', async () => {
    await renderConsole({ server: { host: 'hostkey.test', trustedHostKey: OLD_HOST_KEY } });

    await pressButton('Compare fingerprints');
    await pressButton('Replace key');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('keeps the output and the draft after a drop', async () => {
    const { getRemote } = await renderConsole();
    await sendCommand('Get-Date');
    await screen.findByLabelText('OK');
    fireEvent.changeText(screen.getByLabelText('Command'), 'Get-Ser');

    act(() => getRemote()?.dropConnection());

    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
    expect(screen.getByText(/January 11/)).toBeOnTheScreen();
    await waitForDraft('Get-Ser');
  });
});

describe('commands', () => {
  it('shows an error in red', async () => {
    await renderConsole();

    await sendCommand('Start-Service spoler');

    expect(await screen.findByText(/Cannot find any service/)).toHaveStyle({ color: colors.error });
  });

  it('shows progress until Stop cancels the command', async () => {
    await renderConsole();
    await sendCommand('Write-Progress');
    await screen.findByRole('progressbar', { name: 'Removing jobs' });

    await pressButton('Stop');

    expect(await screen.findByLabelText('Cancelled')).toBeOnTheScreen();
  });

  it('offers to disconnect when Stop has no effect', async () => {
    await renderConsole();
    await sendCommand('[Threading.Thread]::Sleep(300000)');

    await pressButton('Stop');
    await pressButton('Disconnect now');

    expect(await screen.findByLabelText('Result unknown')).toBeOnTheScreen();
  });

  it('masks the input of a secure prompt', async () => {
    await renderConsole();

    await sendCommand('Read-Host -AsSecureString');

    expect(await screen.findByLabelText('PIN')).toHaveProp('secureTextEntry', true);
  });

  it('cancels the command when its prompt is cancelled', async () => {
    await renderConsole();
    await sendCommand('Get-Credential');

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Cancelled')).toBeOnTheScreen();
  });

  it('sends the chosen answer of a confirmation', async () => {
    await renderConsole();
    await sendCommand('Restart-Service spooler -Confirm');

    await pressButton('No');

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  it('inserts a symbol at the cursor', async () => {
    await renderConsole();
    fireEvent.changeText(screen.getByLabelText('Command'), 'GetDate');
    fireEvent(screen.getByLabelText('Command'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });

    await pressButton('-');

    await waitForDraft('Get-Date');
  });

  it('shares a masked transcript', async () => {
    const { services } = await renderConsole();
    await sendCommand('Set-Account -Password hunter2');

    await pressButton('More actions');
    await pressButton('Share command and output');

    const expected = 'PS> Set-Account -Password ****\nSet-Account -Password ****';
    await waitFor(() => expect(services.files.shareText).toHaveBeenCalledWith(expected));
  });

  it('runs a block again', async () => {
    const { getRemote } = await renderConsole();
    await sendCommand('Get-Date');

    await pressButton('More actions');
    await pressButton('Run again');

    await waitFor(() => expect(screen.getAllByLabelText('OK')).toHaveLength(2));
    expect(getRemote()?.commands).toEqual(['Get-Date', 'Get-Date']);
  });
});

describe('history', () => {
  it('returns to the typed draft after recalling a command', async () => {
    await renderConsole();
    await sendCommand('Get-Date');
    await screen.findByLabelText('OK');
    fireEvent.changeText(screen.getByLabelText('Command'), 'Get-Ser');

    await pressButton('Previous command');
    await waitForDraft('Get-Date');
    await pressButton('Next command');

    await waitForDraft('Get-Ser');
  });

  it('asks for the value of a masked entry before inserting it', async () => {
    await renderConsole();
    await sendCommand('Set-Account -Password hunter2');
    await pressButton('History');

    await pressButton(/Set-Account -Password \*{4}/);
    fireEvent.changeText(await screen.findByLabelText('-Password'), 'new value');
    await pressButton('Insert');

    await waitForDraft("Set-Account -Password 'new value'");
  });

  it('never sends a mask', async () => {
    const { getRemote } = await renderConsole();

    await sendCommand('Set-Account -Password ****');

    expect(await screen.findByText('Enter the hidden value')).toBeOnTheScreen();
    expect(getRemote()?.commands).toEqual([]);
  });

  it('says when no entry matches the search', async () => {
    await renderConsole();
    await sendCommand('Get-Date');
    await pressButton('History');

    fireEvent.changeText(await screen.findByLabelText('Search history'), 'service');

    expect(await screen.findByText('No matching commands')).toBeOnTheScreen();
  });

  it('clears the history after a confirmation', async () => {
    await renderConsole();
    await sendCommand('Get-Date');
    await pressButton('History');

    await pressButton('Clear All');
    await pressButton('Clear history');

    expect(await screen.findByText('No commands yet')).toBeOnTheScreen();
  });
});
