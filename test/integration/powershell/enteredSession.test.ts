import { writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';

import { setUpSharedSession } from './setUpSharedSession';

const shared = setUpSharedSession();

beforeAll(async () => {
  const { host, port, username, userKeyPath, directory } = shared.server;
  const knownHostsPath = path.join(directory, 'known_hosts');
  writeFileSync(knownHostsPath, '');
  await shared.recorder.run(`
      $side = 'outer'
      $options = @{ StrictHostKeyChecking = 'accept-new'; UserKnownHostsFile = '${knownHostsPath}'; LogLevel = 'ERROR' }
      $inner = New-PSSession -HostName ${host} -Port ${port} -UserName ${username} -KeyFilePath '${userKeyPath}' -Options $options
      Invoke-Command $inner { $side = 'inner' }`);
});

describe('Invoke-Command', () => {
  const runRemotely = (script: string) => shared.recorder.run(`Invoke-Command $inner { ${script} }`);

  it.each([
    ['Write-Host note', 'note'],
    ['Write-Warning note', 'WARNING: note'],
    ['Write-Verbose note -Verbose', 'VERBOSE: note'],
  ])('shows %s once', async (script, expectedLine) => {
    expect((await runRemotely(script)).lines).toEqual([expectedLine]);
  });

  it('prints a table that the other computer formatted, and captures no objects', async () => {
    const result = await runRemotely('Get-Item /etc | Format-Table Name');

    expect(result).toMatchObject({ lines: ['Name', '----', 'etc'], capturedObjects: undefined });
  });

  it('keeps the added computer column close to the others', async () => {
    const { lines } = await runRemotely('Get-Item /etc');

    expect(lines.at(-1)?.length).toBeLessThan(160);
  });
});

describe('Enter-PSSession', () => {
  beforeEach(() => shared.recorder.run('Enter-PSSession $inner'));
  afterEach(() => shared.recorder.run('Exit-PSSession'));

  it('names the computer and runs commands there', async () => {
    expect(shared.recorder.enteredComputerName).toBe(hostname().split('.')[0]);
    expect((await shared.recorder.run('$side')).lines).toEqual(['inner']);
  });

  it('returns on Exit-PSSession', async () => {
    expect((await shared.recorder.run('Exit-PSSession')).status).toBe('ok');
    expect(shared.recorder.enteredComputerName).toBeNull();
    expect((await shared.recorder.run('$side')).lines).toEqual(['outer']);
  });

  it('reports errors in order', async () => {
    const result = await shared.recorder.run('Write-Error disk; Write-Host done');

    expect(result).toMatchObject({ status: 'error', lines: ['Write-Error: disk', 'done'] });
  });

  it('delivers bulk output before throw', async () => {
    expect((await shared.recorder.run('1..5000; throw "end"')).lines.slice(4999, 5001)).toEqual([
      '5000',
      'Exception: end',
    ]);
  });

  it('stops a command', async () => {
    const result = await shared.recorder.stopAfterStart(shared.recorder.run('"started"; Start-Sleep 300'));

    expect(result.status).toBe('cancelled');
  });

  it('answers a secure prompt', async () => {
    const pendingResult = shared.recorder.run('Read-Host -AsSecureString | ConvertFrom-SecureString -AsPlainText');

    (await shared.recorder.waitForPrompt('fields')).respond(['secret']);

    // PowerShell warns first that a remote computer asks for a secret.
    expect((await pendingResult).lines.at(-1)).toBe('secret');
  });

  it('runs queries there', async () => {
    expect(await shared.recorder.runQuery('param() ConvertTo-Json $side')).toBe('inner');
  });
});
