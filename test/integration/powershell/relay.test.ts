import { PowerShellSession } from '@/services/remote/powershell/PowerShellSession';
import { OPEN_WINDOWS_INPUT_SCRIPT } from '@/services/remote/powershell/scripts/openWindowsInputScript';
import { RELAY_SCRIPT } from '@/services/remote/powershell/scripts/relayScript';
import { START_COMMANDS } from '@/services/remote/powershell/startCommands';
import { createRsaKeyProvider } from '@test/support/createRsaKeyProvider';
import { spawnPowerShell } from '@test/support/spawnPowerShell';

import { SessionRecorder } from './SessionRecorder';

const MAX_CMD_COMMAND_LENGTH = 8191;

/** The script that opens the Windows handle cannot run on Linux, so the console's own stream takes its place. */
async function openRelayedSession() {
  const script = `$inputStream = [Console]::OpenStandardInput()\n${RELAY_SCRIPT}`;
  const stream = spawnPowerShell(['-NoProfile', '-EncodedCommand', Buffer.from(script, 'utf16le').toString('base64')]);
  const session = new PowerShellSession(stream, createRsaKeyProvider());
  await session.open();
  return new SessionRecorder(session);
}

describe('the Windows PowerShell relay', () => {
  let recorder: SessionRecorder;
  beforeAll(async () => {
    recorder = await openRelayedSession();
  });
  afterAll(() => recorder.session.close());

  it('fits on a command line of cmd.exe', () => {
    expect(START_COMMANDS.relay.length).toBeLessThan(MAX_CMD_COMMAND_LENGTH - 100);
  });

  it('has a Windows part that parses', async () => {
    const query = 'param($Source) $null = [scriptblock]::Create($Source); "true"';

    expect(await recorder.runQuery(query, { Source: OPEN_WINDOWS_INPUT_SCRIPT })).toBe(true);
  });

  it('carries a large command', async () => {
    expect((await recorder.run(`'${'x'.repeat(500_000)}'.Length`)).lines).toEqual(['500000']);
  });

  it('carries Stop', async () => {
    expect((await recorder.stopAfterStart(recorder.run('"started"; Start-Sleep 300'))).status).toBe('cancelled');
  });

  it('ends when the server process exits', async () => {
    const exitingRecorder = await openRelayedSession();

    expect((await exitingRecorder.run('[Environment]::Exit(3)')).status).toBe('unknown');
  });
});
