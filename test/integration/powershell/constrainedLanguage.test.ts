import path from 'node:path';

import { connectSshSession } from '../support/connectSshSession';
import { findPowerShell } from '../support/findExecutable';
import { setUpSharedSession } from './setUpSharedSession';

const CONFIGURATION_PATH = path.join(__dirname, 'constrained.pssc');

describe('Constrained Language Mode', () => {
  const shared = setUpSharedSession({
    subsystemCommand: `${findPowerShell('7.6')} -sshs -ConfigurationFile ${CONFIGURATION_PATH}`,
  });

  it('runs a command', async () => {
    const result = await shared.recorder.run('$ExecutionContext.SessionState.LanguageMode');

    expect(result).toMatchObject({ status: 'ok', lines: ['ConstrainedLanguage'] });
  });

  it.each([
    ['Write-Error disk; "done"', undefined],
    ['throw "stop"', undefined],
    [`sh -c 'exit 3'`, 3],
    ['exit 4', 4],
  ])('reports the failure of %s', async (command, exitCode) => {
    expect(await shared.recorder.run(command)).toMatchObject({ status: 'error', exitCode });
  });

  it('stops a command', async () => {
    const result = await shared.recorder.stopAfterStart(shared.recorder.run('"started"; Start-Sleep 300'));

    expect(result.status).toBe('cancelled');
  });

  it('runs a script from a file', async () => {
    expect((await shared.recorder.runScript('Split-Path -Leaf $PSCommandPath')).lines).toEqual(['Disk_report.ps1']);
  });

  it('announces that its queries have become unavailable', async () => {
    const session = await connectSshSession(shared.server);

    await new Promise<void>((resolve) => session.on('queriesChanged', resolve));

    expect(session.queries).toBeNull();
    await session.close();
  });

  it('offers no queries', async () => {
    await shared.recorder.run('$null');

    expect(shared.recorder.session.queries).toBeNull();
  });
});
