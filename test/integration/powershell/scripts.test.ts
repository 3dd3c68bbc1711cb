import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { connectSshSession } from '../support/connectSshSession';
import { pollUntil } from '../support/pollUntil';
import { startLinkProxy } from '../support/startLinkProxy';
import { SessionRecorder } from './SessionRecorder';
import { setUpSharedSession } from './setUpSharedSession';

const shared = setUpSharedSession();
const listScriptDirectories = () => readdirSync(shared.server.directory).filter((name) => name.startsWith('poshdeck-'));

const EXPRESSION_PARAMETERS = { Value: { kind: 'expression', value: '1 + 1' } } as const;

describe.each([
  ['submitted as text', '# text', {}],
  ['with an expression argument', 'param($Value)', EXPRESSION_PARAMETERS],
  ['run from a file', '#requires -Version 5', {}],
])('a script %s', (_, firstLine, parameters) => {
  const runScript = (body: string) => shared.recorder.runScript(`${firstLine}\n${body}`, parameters);

  it('runs nothing when it has a syntax error, and reports the position', async () => {
    const result = await runScript('"ran-" + "anyway"\n1 +* 2');

    expect(result).toMatchObject({ status: 'error', errorPosition: { line: 3, column: 4 } });
    expect(result.lines).not.toContain('ran-anyway');
  });

  it.each(['throw "bad"', 'Get-Item /missing', 'Write-Error bad'])('reports the position of %s', async (statement) => {
    expect((await runScript(`"first"\n  ${statement}`)).errorPosition).toEqual({ line: 3, column: 3 });
  });

  it('reports the code of exit and keeps the session', async () => {
    expect(await runScript('exit 3')).toMatchObject({ status: 'error', exitCode: 3 });
    expect((await shared.recorder.run('"alive"')).lines).toEqual(['alive']);
  });

  it('has a scope of its own', async () => {
    await runScript('$scoped = 1');

    expect((await shared.recorder.run('Test-Path variable:scoped')).lines).toEqual(['False']);
  });
});

describe('arguments', () => {
  it('binds each kind without evaluating strings', async () => {
    const body =
      'param($Text, $Count, $Ratio, [switch] $Force, [switch] $Quiet, $Names) $Text; $Count + $Ratio; "$Force $Quiet"; $Names[1]';

    const result = await shared.recorder.runScript(body, {
      Text: { kind: 'string', value: `$(1+1) O’Brien'; exit` },
      Count: { kind: 'number', value: 2 },
      Ratio: { kind: 'number', value: 0.5 },
      Force: { kind: 'boolean', value: true },
      Quiet: { kind: 'boolean', value: false },
      Names: { kind: 'list', value: ['a', 'b c'] },
    });

    expect(result.lines).toEqual([`$(1+1) O’Brien'; exit`, '2.5', 'True False', 'b c']);
  });

  it('evaluates an expression on the server', async () => {
    expect((await shared.recorder.runScript('param($Value) $Value', EXPRESSION_PARAMETERS)).lines).toEqual(['2']);
  });

  it('does not run the script when an expression fails', async () => {
    const parameters = { Value: { kind: 'expression', value: 'Get-Item /missing' } } as const;

    const result = await shared.recorder.runScript('param($Value) "ran"', parameters);

    expect(result.status).toBe('error');
    expect(result.lines).not.toContain('ran');
  });
});

describe('script files', () => {
  it('runs a script of 1 MB', async () => {
    const body = `${`# ${'x'.repeat(61)}\n`.repeat(16_383)}'end'`;

    expect((await shared.recorder.runScript(body)).lines).toEqual(['end']);
  });

  it('enforces #requires and says why', async () => {
    const result = await shared.recorder.runScript('#requires -Version 99\n"ran"');

    expect(result).toMatchObject({ status: 'error', lines: [expect.stringContaining('"#requires" statement')] });
  });

  it('sets $PSScriptRoot to a directory that holds only the script', async () => {
    const result = await shared.recorder.runScript('(Get-ChildItem "$PSScriptRoot\\*").Name');

    expect(result.lines).toEqual(['Disk_report.ps1']);
  });

  it.each([
    ['utf-16le', true, (body: string) => Buffer.from(`\uFEFF${body}`, 'utf16le')],
    ['utf-8', false, (body: string) => Buffer.from(body)],
    ['windows-1252', false, (body: string) => Buffer.from(body, 'latin1')],
  ] as const)('keeps the bytes of a signed script in %s', async (name, hasByteOrderMark, encodeFile) => {
    const body = '(Get-FileHash $PSCommandPath).Hash # Größe\n\r\n# SIG # Begin signature block\r\n';

    const result = await shared.recorder.runScript(body, {}, { name, hasByteOrderMark });

    expect(result.lines).toEqual([createHash('sha256').update(encodeFile(body)).digest('hex').toUpperCase()]);
  });

  it('runs an unsigned script from a code page with its characters intact', async () => {
    const encoding = { name: 'windows-1252', hasByteOrderMark: false } as const;

    const result = await shared.recorder.runScript('#requires -Version 5\n"Größe"', {}, encoding);

    expect(result.lines).toEqual(['Größe']);
  });

  it('makes the directory private', async () => {
    expect((await shared.recorder.runScript('(Get-Item $PSScriptRoot).UnixMode')).lines).toEqual(['drwx------']);
  });

  it('gives $script: the scope of the script', async () => {
    const body = '$count = 1\nfunction Add-One { $script:count++ }\nAdd-One\n$count';

    expect((await shared.recorder.runScript(body)).lines).toEqual(['2']);
  });

  it.each(['"done"', 'throw "bad"', 'Set-Location $PSScriptRoot'])('removes the file after %s', async (statement) => {
    await shared.recorder.runScript(`$PSCommandPath; ${statement}`);

    expect(listScriptDirectories()).toEqual([]);
  });

  it('removes the file after Stop', async () => {
    await shared.recorder.stopAfterStart(shared.recorder.runScript('"started $PSCommandPath"; Start-Sleep 300'));

    expect(listScriptDirectories()).toEqual([]);
  });

  it.each(['close', 'cut'])('removes the file when the connection ends by a %s', async (ending) => {
    const proxy = await startLinkProxy({ targetPort: shared.server.port });
    const recorder = new SessionRecorder(await connectSshSession({ ...shared.server, port: proxy.port }));
    const pendingResult = recorder.runScript('"started $PSCommandPath"; Start-Sleep 300');
    await recorder.waitForText('started');
    expect(listScriptDirectories()).toHaveLength(1);

    if (ending === 'close') await recorder.session.close();
    else proxy.injectFault('cut');
    await pendingResult;
    await proxy.stop();

    await pollUntil(() => listScriptDirectories().length === 0);
  });
});
