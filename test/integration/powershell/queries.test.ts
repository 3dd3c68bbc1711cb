import { MAX_RETAINED_OBJECTS, MAX_RETAINED_RESULTS } from '@/constants/limits';

import { setUpSharedSession } from './setUpSharedSession';

const shared = setUpSharedSession();

const READ_NAMES = 'param($ResultId) ConvertTo-Json @((Get-PoshdeckResult $ResultId).Name)';

async function runForResultId(command: string) {
  return (await shared.recorder.run(command)).capturedObjects?.resultId ?? -1;
}

describe('runQuery', () => {
  it('binds parameters and parses the result', async () => {
    const parameters = { Text: '$(1+1)', Count: 2, Force: true, Names: ['a'] };

    const result = await shared.recorder.runQuery(
      'param($Text, $Count, $Force, $Names) ConvertTo-Json $PSBoundParameters',
      parameters,
    );

    expect(result).toEqual(parameters);
  });

  it('completes functions and variables of the session', async () => {
    await shared.recorder.run('function Get-Widget {}; $widgetCount = 1');

    const result = await shared.recorder.runQuery(
      `param() ConvertTo-Json ('Get-Wid', '$widg' | ForEach-Object { (TabExpansion2 $_ $_.Length).CompletionMatches.CompletionText })`,
    );

    expect(result).toEqual(['Get-Widget', '$widgetCount']);
  });

  it('changes neither $?, $LASTEXITCODE, $Error nor the history', async () => {
    await shared.recorder.run(`$Error.Clear(); Clear-History; sh -c 'exit 3'`);

    await shared.recorder.runQuery(`param() Get-Item /missing; sh -c 'exit 9'; '1'`);
    await shared.recorder.runQuery('param() throw "bad"').catch(() => undefined);

    const result = await shared.recorder.run('$?; $LASTEXITCODE; $Error.Count; @(Get-History).Count');
    expect(result.lines).toEqual(['False', '3', '0', '1']);
  });

  it('emits no text', async () => {
    await shared.recorder.run('$null');

    await shared.recorder.runQuery(`param() Write-Host note; Write-Warning note; '1'`);

    expect(shared.recorder.rawText).toBe('');
  });

  it('rejects with the message of a failed script', async () => {
    await expect(shared.recorder.runQuery('param() throw "bad input"')).rejects.toThrow('bad input');
  });

  it('rejects instead of prompting', async () => {
    await expect(shared.recorder.runQuery('param([Parameter(Mandatory)] $Name) "1"')).rejects.toThrow();
  });

  it('frees the session when it is aborted', async () => {
    const pendingQuery = shared.recorder.runQuery('param() Start-Sleep 300', {}, AbortSignal.timeout(200));

    await expect(pendingQuery).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
    expect((await shared.recorder.run('"free"')).lines).toEqual(['free']);
  });

  it('waits behind a running command', async () => {
    const pendingResult = shared.recorder.run('Start-Sleep -Milliseconds 200; $finished = 1');

    expect(await shared.recorder.runQuery('param() ConvertTo-Json $finished')).toBe(1);
    await pendingResult;
  });

  it('says why a command that waits behind it has not started', async () => {
    const controller = new AbortController();
    const pendingNotice = new Promise<string>((resolve) => shared.recorder.session.on('info', resolve));
    shared.recorder.runQuery('param() Start-Sleep 300', {}, controller.signal).catch(() => undefined);

    const pendingResult = shared.recorder.run('"queued"');

    expect(await pendingNotice).toContain('Not started yet');
    controller.abort();
    await pendingResult;
  });

  it('lets Stop cancel a command that waits behind it', async () => {
    const controller = new AbortController();
    const pendingQuery = shared.recorder
      .runQuery('param() Start-Sleep 300', {}, controller.signal)
      .catch(() => undefined);
    const pendingResult = shared.recorder.run('"queued"');

    shared.recorder.session.interrupt();

    expect((await pendingResult).status).toBe('cancelled');
    controller.abort();
    await pendingQuery;
  });
});

describe('retained results', () => {
  it('returns the objects of a result without running the command again', async () => {
    const resultId = await runForResultId('"title"; Get-Item /etc, /usr; Write-Warning note');

    expect(await shared.recorder.runQuery(READ_NAMES, { ResultId: resultId })).toEqual(['etc', 'usr']);
  });

  it.each(['"text"; 1; Get-Date', 'Get-Item /etc | Format-Table'])('captures nothing from %s', async (command) => {
    expect((await shared.recorder.run(command)).capturedObjects).toBeUndefined();
  });

  it('counts every object and retains the first ones', async () => {
    const { capturedObjects } = await shared.recorder.run(
      '1..1200 | ForEach-Object { [pscustomobject]@{ Name = $_ } }',
    );

    const names = await shared.recorder.runQuery(READ_NAMES, { ResultId: capturedObjects?.resultId ?? -1 });

    expect(capturedObjects?.objectCount).toBe(1200);
    expect(names).toHaveLength(MAX_RETAINED_OBJECTS);
  });

  it('drops only the oldest result beyond the limit', async () => {
    const resultIds: number[] = [];
    for (let index = 0; index <= MAX_RETAINED_RESULTS; index += 1)
      resultIds.push(await runForResultId('Get-Item /etc'));
    const [oldestId = -1, secondId = -1] = resultIds;

    await expect(shared.recorder.runQuery(READ_NAMES, { ResultId: oldestId })).rejects.toThrow('not retained');
    expect(await shared.recorder.runQuery(READ_NAMES, { ResultId: secondId })).toEqual(['etc']);
  });
});
