import { existsSync } from 'node:fs';

import { expect } from '@playwright/test';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';

import { test } from './gatewayFixtures';

for (const computerName of ['blocks', 'transcript']) {
  test.describe(`on the ${computerName} page`, () => {
    test.beforeEach(({ client }) => client.connect({ computerName }));

    test('returns the text of a command unchanged', async ({ client }) => {
      const result = await client.session.run(`'  Größe  日本語 😀 <b>&amp; ~'; ''; "it’s"`);

      expect(result).toEqual({ status: 'ok' });
      expect(client.output.stdout).toBe('  Größe  日本語 😀 <b>&amp; ~\n\nit’s\n');
    });

    test('separates errors and warnings from output', async ({ client }) => {
      const result = await client.session.run('Write-Error disk; Write-Warning low; "done"');

      expect(result.status).toBe('error');
      expect(client.output).toMatchObject({ error: 'disk\n', warning: 'WARNING: low\n', stdout: 'done\n' });
    });

    test('stops a command and keeps the variables', async ({ client }) => {
      const run = client.session.run('$x = 7; "started"; Start-Sleep 300');
      await expect.poll(() => client.output.stdout).toBe('started\n');

      client.session.interrupt();

      expect(await run).toEqual({ status: 'cancelled' });
      await client.session.run('$x');
      expect(client.output.stdout).toBe('started\n7\n');
    });

    test('runs a multi-line command', async ({ client }) => {
      await client.session.run('"one" # note\n1..2 |\nForEach-Object { "n$_" }\r\n"last"');

      expect(client.output.stdout).toBe('one\nn1\nn2\nlast\n');
    });

    test('runs a script of 1 MB', async ({ client }) => {
      const body = `${'# '.padEnd(63, '-')}\n`.repeat(MAX_SCRIPT_BYTES / 64).slice(0, -6) + "\n'end'";

      const result = await client.session.runScript({ name: 'Large.ps1', body, parameters: {} });

      expect(result).toEqual({ status: 'ok' });
      expect(client.output.stdout).toBe('end\n');
    });

    test('delivers 10,000 lines in order', async ({ client }) => {
      await client.session.run('1..10000');

      expect(client.output.stdout).toBe(Array.from({ length: 10_000 }, (_, index) => `${index + 1}\n`).join(''));
    });

    test('signs out on close, also during a command', async ({ client, mock }) => {
      void client.session.run('"started"; Start-Sleep 300');
      await expect.poll(() => client.output.stdout).toBe('started\n');

      await client.session.close();

      expect(mock.gateway.sessions.size).toBe(0);
    });
  });
}

test.describe('a command', () => {
  test.beforeEach(({ client }) => client.connect());

  test('ends at throw and reports its position', async ({ client }) => {
    const result = await client.session.run('"before"\n  throw "stop"\n"after"');

    expect(result).toEqual({ status: 'error', errorPosition: { line: 2, column: 3 } });
    expect(client.output).toMatchObject({ stdout: 'before\n', error: 'stop (line 2)\n' });
  });

  for (const command of ['Write-Error disk', 'throw "disk"']) {
    test(`reports ${command} in a session that is in strict mode`, async ({ client }) => {
      await client.session.run('Set-StrictMode -Version Latest');

      const result = await client.session.run(command);

      expect(result.status).toBe('error');
      expect(client.output).toMatchObject({ error: 'disk\n', stdout: '' });
    });
  }

  test('is not typed into a prompt that is open on the page', async ({ client }) => {
    const page = await client.browser.getPage();
    await page.getByLabel('Command').fill('$answer = Read-Host Name');
    await page.getByLabel('Command').press('Enter');
    await expect(page.getByRole('main')).toContainText('Name:');
    await expect(page.getByLabel('Command')).toBeEnabled();

    const run = client.session.run('"[$answer]"');
    await page.getByLabel('Command').fill('typed');
    await page.getByLabel('Command').press('Enter');
    await run;

    expect(client.output.stdout).toBe('[typed]\n');
  });

  test('continues after an error that ends only its statement', async ({ client }) => {
    const result = await client.session.run('Get-Missing; "after"');

    expect(result.status).toBe('error');
    expect(client.output.stdout).toBe('after\n');
  });

  test('is ok when it handles its own error', async ({ client }) => {
    const result = await client.session.run(
      'try { throw "x" } catch {}; Get-Item /missing -ErrorAction SilentlyContinue',
    );

    expect(result).toEqual({ status: 'ok' });
  });

  test('reports the exit code of a native program once', async ({ client }) => {
    expect(await client.session.run('sh -c "exit 3"')).toEqual({ status: 'error', exitCode: 3 });
    expect(await client.session.run('$LASTEXITCODE')).toEqual({ status: 'ok' });
    expect(client.output.stdout).toBe('3\n');
  });

  test('is ok when a native program writes to stderr and exits with 0', async ({ client }) => {
    const result = await client.session.run('sh -c "echo note >&2"');

    expect(result).toEqual({ status: 'ok' });
    expect(client.output.stdout).toBe('note\n');
  });

  test('shows formatted tables and host output', async ({ client }) => {
    await client.session.run(
      `Write-Host hello; [pscustomobject]@{ A = 'a' * 60; B = 'b' * 60; C = 'up' } | Format-Table`,
    );

    expect(client.output.stdout).toMatch(/^hello\n[^]*a{60} b{60} up\n/);
  });

  test('is cancelled when Stop comes before it has begun', async ({ client }) => {
    const run = client.session.run('Start-Sleep 300');

    client.session.interrupt();

    expect(await run).toEqual({ status: 'cancelled' });
  });

  test('is cancelled in an endless output loop', async ({ client }) => {
    const run = client.session.run('while ($true) { "line" }');
    await expect.poll(() => client.output.stdout).toContain('line');

    client.session.interrupt();

    expect(await run).toEqual({ status: 'cancelled' });
  });
});

test.describe('a script', () => {
  test.beforeEach(({ client }) => client.connect());

  test('reports exit 3, keeps its output and leaves the session open', async ({ client }) => {
    const body = '[pscustomobject]@{ Name = "spooler" }\nexit 3';

    const result = await client.session.runScript({ name: 'Exit.ps1', body, parameters: {} });

    expect(result).toEqual({ status: 'error', exitCode: 3 });
    expect(client.output.stdout).toContain('spooler');
    expect(await client.session.run('1')).toEqual({ status: 'ok' });
  });

  test('has a script scope of its own', async ({ client }) => {
    const body = '$count = 1; function Add-One { $script:count++ }; Add-One; $count';

    await client.session.runScript({ name: 'Scope.ps1', body, parameters: {} });
    await client.session.run('"[$count]"');

    expect(client.output.stdout).toBe('2\n[]\n');
  });

  test('sets $PSScriptRoot to a directory that holds only the script', async ({ client }) => {
    const body = 'param($Prefix)\n$Prefix + (Get-ChildItem "$PSScriptRoot\\*").Name';

    const result = await client.session.runScript({
      name: 'Größe.ps1',
      body,
      parameters: { Prefix: { kind: 'string', value: 'found ' } },
    });

    expect(result).toEqual({ status: 'ok' });
    expect(client.output.stdout).toBe('found Größe.ps1\n');
  });

  test('reports the position of an error in its file', async ({ client }) => {
    const result = await client.session.runScript({ name: 'A.ps1', body: '$PSScriptRoot\n  throw 1', parameters: {} });

    expect(result).toEqual({ status: 'error', errorPosition: { line: 2, column: 3 } });
  });

  for (const statement of ['return', 'exit 3', 'throw "bad"']) {
    test(`has its file removed after ${statement}`, async ({ client }) => {
      await client.session.runScript({ name: 'A.ps1', body: `$PSScriptRoot; ${statement}`, parameters: {} });

      expect(client.output.stdout).toContain('poshdeck-');
      expect(existsSync(client.output.stdout.trim())).toBe(false);
    });
  }

  test('has its file removed after Stop', async ({ client }) => {
    const run = client.session.runScript({ name: 'A.ps1', body: '$PSScriptRoot; Start-Sleep 300', parameters: {} });
    await expect.poll(() => client.output.stdout).toContain('poshdeck-');

    client.session.interrupt();
    await run;

    await expect.poll(() => existsSync(client.output.stdout.trim())).toBe(false);
  });

  test('runs in a session that is in strict mode', async ({ client }) => {
    await client.session.run('Set-StrictMode -Version Latest');

    const result = await client.session.runScript({ name: 'A.ps1', body: '"done"', parameters: {} });

    expect(result).toEqual({ status: 'ok' });
  });

  test('receives each argument exactly', async ({ client }) => {
    const strings = ['O’Brien', 'a b', '$(1+1)', '-x', '007', '', 'a\nb'];

    await client.session.runScript({
      name: 'Arguments.ps1',
      body: 'param($Text, $List, $Count, [switch]$Force, $Sum)\n($Text, $List, $Count, [bool]$Force, $Sum) | ConvertTo-Json',
      parameters: {
        Text: { kind: 'string', value: "'; throw 'x" },
        List: { kind: 'list', value: strings },
        Count: { kind: 'number', value: -2.5 },
        Force: { kind: 'boolean', value: true },
        Sum: { kind: 'expression', value: '1 + 1' },
      },
    });

    expect(JSON.parse(client.output.stdout)).toEqual(["'; throw 'x", strings, -2.5, true, 2]);
  });

  test('gets a secure string from the prompt on the revealed page', async ({ client }) => {
    const page = await client.browser.getPage();
    const run = client.session.runScript({
      name: 'Secret.ps1',
      body: 'param([securestring]$Token) "length $($Token.Length)"',
      parameters: { Token: { kind: 'secureString', value: 'never-typed' } },
    });
    await expect.poll(() => client.output.stdout).toContain('Token:');
    expect(client.browser.presentation).toBe('revealed');

    await page.getByLabel('Command').fill('abc');
    await page.getByLabel('Command').press('Enter');
    await run;

    expect(client.output.stdout).toContain('length 3');
    await expect(page.locator('body')).not.toContainText('never-typed');
  });

  const REFUSED_SCRIPTS = [
    { cause: 'a syntax error', body: '"ran"\nif (', message: /\(line 2\)/ },
    { cause: 'an unmet #requires', body: '#requires -Version 99\n"ran"', message: /PowerShell 99/ },
    { cause: 'a missing module', body: '#requires -Modules Missing\n"ran"', message: /Missing/ },
  ];
  for (const { cause, body, message } of REFUSED_SCRIPTS) {
    test(`does not start with ${cause}`, async ({ client }) => {
      const result = await client.session.runScript({ name: 'Refused.ps1', body, parameters: {} });

      expect(result.status).toBe('error');
      expect(client.output).toMatchObject({ stdout: '', error: expect.stringMatching(message) });
    });
  }
});

test.describe('the connection', () => {
  test('signs out on close', async ({ client, mock }) => {
    await client.connect();

    await client.session.close();

    expect(mock.gateway.sessions.size).toBe(0);
    expect(client).toMatchObject({ state: 'closed', failure: undefined });
  });

  test('closes when the gateway ends an idle session', async ({ client, mock }) => {
    await client.connect();

    mock.gateway.endAllSessions();

    await expect.poll(() => client.state).toBe('closed');
    expect(client.failure?.kind).toBe('endedByServer');
  });

  test('closes with an unknown result when the gateway drops during a command', async ({ mock, createClient }) => {
    const client = createClient(mock, { reachabilityIntervalMs: 200 });
    await client.connect();
    const run = client.session.run('"started"; Start-Sleep 300');
    await expect.poll(() => client.output.stdout).toBe('started\n');

    mock.stop();

    expect(await run).toEqual({ status: 'unknown' });
    expect(client).toMatchObject({ state: 'closed', failure: { kind: 'connectionLost' } });
  });

  test('is separate from a second connection to the same gateway', async ({ client, mock, createClient }) => {
    const secondClient = createClient(mock);
    await client.connect();
    await secondClient.connect();

    await secondClient.session.run('$name = "second"');
    await client.session.run('"[$name]"');

    expect(client.output.stdout).toBe('[]\n');
  });
});
