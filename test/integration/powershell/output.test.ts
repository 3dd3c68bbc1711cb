import { connectNodeStream } from '@test/support/connectNodeStream';

import { connectSshSession } from '../support/connectSshSession';
import { SessionRecorder } from './SessionRecorder';
import { setUpSharedSession } from './setUpSharedSession';

const shared = setUpSharedSession();
const run = (command: string) => shared.recorder.run(command);
const createRange = (count: number) => Array.from({ length: count }, (_, index) => String(index + 1));

const UNICODE_TEXT = 'Größe 日本語 😀 _x000A_';
const LATE_ROWS = `& {
  [pscustomobject]@{ Name = 'SRV1'; State = 'up' }
  Start-Sleep -Milliseconds 400
  [pscustomobject]@{ Name = 'SRV2'; State = 'up' }
  [pscustomobject]@{ Name = 'SRV-WAREHOUSE-10'; State = 'unreachable' }
}`;

describe('text', () => {
  it('returns non-ASCII text and a literal escape sequence unchanged', async () => {
    expect((await run(`'${UNICODE_TEXT}'`)).rawText).toBe(`${UNICODE_TEXT}\n`);
  });

  it('returns the same text when the network delivers one byte at a time', async () => {
    const session = await connectSshSession(shared.server, async (...connectArguments) => {
      const stream = await connectNodeStream(...connectArguments);
      return {
        write: (bytes) => stream.write(bytes),
        close: () => stream.close(),
        setListener: (listener) =>
          stream.setListener({
            onData: (bytes) => bytes.forEach((byte) => listener.onData(Uint8Array.of(byte))),
            onClose: (error) => listener.onClose(error),
          }),
      };
    });

    const result = await new SessionRecorder(session).run(`'${UNICODE_TEXT}'`);
    await session.close();

    expect(result.lines).toEqual([UNICODE_TEXT]);
  });

  it('runs a command of several lines as one', async () => {
    const result = await run('"one"\n1..2 |\nForEach-Object { "n$_" }\n"last"');

    expect(result.lines).toEqual(['one', 'n1', 'n2', 'last']);
  });

  it('keeps variables and the location between commands', async () => {
    await run('$kept = 7; Set-Location /etc');

    expect((await run('$kept; $PWD.Path')).lines).toEqual(['7', '/etc']);
  });

  it('leaves out a line above the message limit and carries on', async () => {
    const result = await run(`'x' * 33MB; 'after'`);

    expect(result.lines).toEqual(['A line of output is larger than 32 MB and was left out.', 'after']);
  });

  it('refuses a command above the size limit', async () => {
    const result = await run(`'${'x'.repeat(1024 * 1024)}'`);

    expect(result).toMatchObject({ status: 'error', lines: ['This is larger than 1 MB, so it was not sent.'] });
  });
});

describe('streams', () => {
  it('keeps output, host, warning and error lines in order while batching', async () => {
    const result = await run(
      '1..150 | ForEach-Object { "o$_"; Write-Host "h$_"; Write-Warning "w$_"; Write-Error "e$_" }',
    );

    const expectedLines = createRange(150).flatMap((n) => [`o${n}`, `h${n}`, `WARNING: w${n}`, `Write-Error: e${n}`]);
    expect(result.lines).toEqual(expectedLines);
  });

  it('prints a host line after the table rows that precede it', async () => {
    const result = await run('[pscustomobject]@{ Name = "row" }; Write-Host after');

    expect(result.lines).toEqual(['Name', '----', 'row', 'after']);
  });

  it('shows a host line while a busy command holds table rows back', async () => {
    const pendingResult = run('[pscustomobject]@{ Name = "row" }; Write-Host started; Start-Sleep 300');

    expect((await shared.recorder.stopAfterStart(pendingResult)).lines).toEqual(['started', 'Name', '----', 'row']);
  });

  it('delivers the end of a burst while the command is still busy', async () => {
    const result = await shared.recorder.stopAfterStart(run('1..5000; "started"; Start-Sleep 300'));

    expect(result.lines).toHaveLength(5001);
  });

  it.each(['"end"', 'throw "end"', 'exit 1', 'break'])('delivers every batched line before %s', async (statement) => {
    expect((await run(`1..5000; ${statement}`)).lines.slice(0, 5000)).toEqual(createRange(5000));
  });

  it('leaves no runspace behind after batching', async () => {
    await run('1..5000; throw "end"');

    expect((await run('@(Get-Runspace).Count')).lines).toEqual(['1']);
  });

  it.each([
    ['"direct" | Out-Host', 'direct'],
    ['New-Item unused.txt -WhatIf', 'What if:'],
  ])('keeps the text of %s behind bulk output', async (statement, expectedText) => {
    expect((await run(`1..500; ${statement}`)).lines.at(-1)).toContain(expectedText);
  });

  it('translates Write-Host colours and -NoNewline', async () => {
    const result = await run('Write-Host a -NoNewline; Write-Host b -ForegroundColor Red -BackgroundColor DarkBlue');

    expect(result.rawText).toBe('a\u001b[91;44mb\u001b[0m\n');
  });

  it('shows information records only where a console would', async () => {
    const result = await run('Write-Information hidden\nWrite-Information shown -InformationAction Continue');

    expect(result.lines).toEqual(['shown']);
  });

  it('treats output that imitates a record as text', async () => {
    const imitation = '<00000000-0000-0000-0000-000000000000>';

    const result = await run(`'${imitation}failure:1${imitation}'`);

    expect(result).toMatchObject({ status: 'ok', lines: [`${imitation}failure:1${imitation}`] });
  });

  it('emits clear for Clear-Host', async () => {
    await run('Clear-Host');

    expect(shared.recorder.clearCount).toBe(1);
  });

  it('coalesces progress and completes it when the command ends', async () => {
    await run('1..500 | ForEach-Object { Write-Progress Copy -PercentComplete ($_ / 5) }');

    expect(shared.recorder.progressUpdates.length).toBeLessThan(500);
    expect(shared.recorder.progressUpdates.at(-1)).toMatchObject({ activity: 'Copy', isCompleted: true });
  });

  it('writes output to a transcript that is open', async () => {
    await run('$log = New-TemporaryFile; Start-Transcript $log; "first-" + "line"');
    await run('"second-" + "line"');

    const result = await run('$null = Stop-Transcript; Get-Content $log');

    expect(result.lines).toEqual(expect.arrayContaining(['first-line', 'second-line']));
  });
});

describe('formatting', () => {
  it.each([
    '[datetime] 0; [datetime] 1',
    'Get-ChildItem /usr',
    'Get-Command Get-Date, Get-Item',
    'Get-Item /etc, /usr | Format-List',
    `@{ Name = 1 }, [version] '1.2'`,
    `'a1', 'b2' | Select-String '[0-9]'`,
  ])('formats %s as Out-String does', async (command) => {
    const expected = await run(`& { ${command} } | Out-String`);

    expect((await run(command)).lines).toEqual(expected.lines);
  });

  it('colours table headers', async () => {
    expect((await run('[pscustomobject]@{ Name = 1 }')).rawText).toContain('\u001b[32;1mName');
  });

  it('keeps colours out of text that the command itself formats', async () => {
    const result = await run('([pscustomobject]@{ Name = 1 } | Out-String).Contains([char] 27)');

    expect(result.lines).toEqual(['False']);
  });

  it('keeps every value of a wide table on one line', async () => {
    const result = await run(`[pscustomobject]@{ A = 'a' * 60; B = 'b' * 60; Status = 'Running' }`);

    expect(result.lines.at(-1)).toBe(`${'a'.repeat(60)} ${'b'.repeat(60)} Running`);
  });

  it.each(['', '| Format-Table'])('keeps the long values of a late row %s', async (suffix) => {
    expect((await run(`${LATE_ROWS} ${suffix}`)).lines.at(-1)).toBe('SRV-WAREHOUSE-10 unreachable');
  });

  it('keeps the long address of a late row', async () => {
    const result = await run(`'10.0.0.1', '10.0.0.2', '192.168.100.200' | ForEach-Object {
      [pscustomobject]@{ Address = [ipaddress] $_ }; Start-Sleep -Milliseconds 400 }`);

    expect(result.lines.at(-1)).toBe('192.168.100.200');
  });

  it('prints one header above slow rows that have hidden properties', async () => {
    const result = await run(`Update-TypeData -TypeName Test.Row -DefaultDisplayPropertySet Name -Force
      1..3 | ForEach-Object {
        [pscustomobject]@{ PSTypeName = 'Test.Row'; Name = $_; Hidden = 'secret' }; Start-Sleep -Milliseconds 400 }`);

    expect(result.lines.map((line) => line.trim())).toEqual(['Name', '----', '1', '2', '3']);
  });

  it.each(['Get-PSProvider', `Get-Item /etc | Format-Table @{ Expression = 'Name'; Width = 20 }, Mode, FullName`])(
    'keeps the columns of %s close together',
    async (command) => {
      expect((await run(command)).lines[0]?.length).toBeLessThan(120);
    },
  );

  it('removes the padding after a row', async () => {
    expect((await run(`[pscustomobject]@{ Name = 'row' + ' ' * 900 }`)).lines.at(-1)).toBe('row');
  });

  it('prints every row of a long table in order', async () => {
    const result = await run('1..3000 | ForEach-Object { [pscustomobject]@{ Number = $_ } }');

    expect(result.lines.slice(2).map((line) => line.trim())).toEqual(createRange(3000));
  });

  describe.each(['-Last 3', '-Skip 1', '-Index 0, 2'])('Format-Table | Select-Object %s', (selection) => {
    const command = `Get-Item /etc, /usr | Format-Table Name | Select-Object ${selection}`;

    it('reports one error and continues', async () => {
      const result = await run(`${command}; 'after'`);

      expect(result).toMatchObject({ status: 'error', lines: [expect.stringContaining('put it last'), 'after'] });
    });

    it('leaves the session able to format', async () => {
      await run(command);

      expect((await run('[pscustomobject]@{ Name = "row" }')).lines).toEqual(['Name', '----', 'row']);
    });
  });

  it('starts a new table for an object with other properties', async () => {
    const result = await run('[pscustomobject]@{ A = 1 }; [pscustomobject]@{ B = 2 }');

    expect(result.lines).toEqual(['A', '-', '1', 'B', '-', '2']);
  });

  it('prints held rows when the command exits', async () => {
    expect((await run('[pscustomobject]@{ Name = "row" }; exit 1')).lines).toEqual(['Name', '----', 'row']);
  });
});
