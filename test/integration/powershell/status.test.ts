import { connectSshSession } from '../support/connectSshSession';
import { pollUntil } from '../support/pollUntil';
import { startLinkProxy } from '../support/startLinkProxy';
import { SessionRecorder } from './SessionRecorder';
import { setUpSharedSession } from './setUpSharedSession';

const shared = setUpSharedSession();
const run = (command: string) => shared.recorder.run(command);

describe('status', () => {
  it('stops at throw and shows its line', async () => {
    const result = await run('throw "stop"\n"after"');

    expect(result).toMatchObject({ status: 'error', lines: ['Exception: stop', 'At line:1 char:1', '+ throw "stop"'] });
  });

  it('reports an error that is followed by a successful statement', async () => {
    const result = await run('Write-Error disk; "done"');

    expect(result).toMatchObject({
      status: 'error',
      rawText: 'Write-Error: disk\ndone\n',
      errorText: 'Write-Error: disk\n',
    });
  });

  it('continues after a statement-terminating error, as a console does', async () => {
    expect((await run('1/0; "after"')).lines.at(-1)).toBe('after');
  });

  it('shows the line of an error that -ErrorAction Stop made terminating', async () => {
    const result = await run('"before"\nGet-Item /missing -ErrorAction Stop');

    expect(result).toMatchObject({ status: 'error', errorPosition: { line: 2, column: 1 } });
  });

  it('reports the exit code of a native program', async () => {
    expect(await run(`sh -c 'exit 3'`)).toMatchObject({ status: 'error', exitCode: 3 });
  });

  it('reports the same exit code twice in a row', async () => {
    await run(`sh -c 'exit 3'`);

    expect((await run(`sh -c 'exit 3'`)).exitCode).toBe(3);
  });

  it.each([
    ['Get-Date', 'ok'],
    ['Write-Error disk', 'error'],
  ])('does not attribute an earlier exit code to %s', async (command, status) => {
    await run(`sh -c 'exit 3'`);

    expect(await run(command)).toMatchObject({ status, exitCode: undefined });
  });

  it('shows the stderr of a native program that succeeds', async () => {
    expect(await run(`sh -c 'echo note >&2'`)).toMatchObject({ status: 'ok', lines: ['note'] });
  });

  it('keeps $? and $LASTEXITCODE for the next command', async () => {
    await run(`sh -c 'exit 3'`);

    expect((await run('$?; $LASTEXITCODE')).lines).toEqual(['False', '3']);
  });

  it('does not count looking at an earlier error as a failure', async () => {
    await run('Write-Error disk');

    expect((await run('$Error[0]')).status).toBe('ok');
  });

  it('still formats after the command changes strict mode, preferences and modules', async () => {
    const recorder = new SessionRecorder(await connectSshSession(shared.server));
    await recorder.run(`Set-StrictMode -Version Latest; $ErrorActionPreference = 'Stop'; Get-Module | Remove-Module`);

    const result = await recorder.run('[pscustomobject]@{ Name = "row" }; Write-Host after');
    await recorder.session.close();

    expect(result).toMatchObject({ status: 'ok', lines: ['Name', '----', 'row', 'after'] });
  });

  it('reports unknown when PowerShell exits during the command', async () => {
    const session = await connectSshSession(shared.server);

    expect((await session.run('[Environment]::Exit(3)')).status).toBe('unknown');
  });
});

describe('Stop', () => {
  it.each([
    ['a sleep', '"started"; Start-Sleep 300'],
    ['a native program', `sh -c 'echo started; exec sleep 300'`],
    ['endless output', 'while ($true) { "started" }'],
    ['an endless table', '"started"; while ($true) { Get-ChildItem /etc }'],
  ])('cancels %s and keeps the session', async (_, command) => {
    await run('$x = 7');

    const result = await shared.recorder.stopAfterStart(run(command));

    expect(result.status).toBe('cancelled');
    expect((await run('$x')).lines).toEqual(['7']);
  });

  it('leaves little output queued on the server when lines are long', async () => {
    const proxy = await startLinkProxy({ targetPort: shared.server.port, bitsPerSecond: 10_000_000 });
    const recorder = new SessionRecorder(await connectSshSession({ ...shared.server, port: proxy.port }));
    const pendingResult = recorder.run(`$bytes = [byte[]]::new(3000); $random = [random]::new()
      while ($true) { $random.NextBytes($bytes); [convert]::ToBase64String($bytes) }`);
    await pollUntil(() => recorder.rawText.length > 1_500_000);
    const lengthAtStop = recorder.rawText.length;

    recorder.session.interrupt();
    const { rawText } = await pendingResult;
    await recorder.session.close();
    await proxy.stop();

    expect(rawText.length - lengthAtStop).toBeLessThan(3_000_000);
  });

  it('runs finally blocks and shows their output', async () => {
    const pendingResult = run('try { "started"; Start-Sleep 300 } finally { Write-Host cleaned }');

    expect((await shared.recorder.stopAfterStart(pendingResult)).lines).toEqual(['started', 'cleaned']);
  });

  it('cancels a command that is stopped before the server acknowledges it', async () => {
    for (let attempt = 0; attempt < 30; attempt += 1) {
      const pendingResult = run('Start-Sleep 300');
      await new Promise((resolve) => setTimeout(resolve, attempt % 3));
      shared.recorder.session.interrupt();

      expect((await pendingResult).status).toBe('cancelled');
    }
  });
});
