import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listenOnLoopback, LOOPBACK_HOST } from '@dev/servers/listenOnLoopback';
import { parseParamBlock } from '@/powershell/parseParamBlock';
import { SCRIPT_TEMPLATES } from '@/services/scripts/scriptTemplates';

import { findPowerShell } from '../support/findExecutable';

/** The operators that PowerShell 7 added, as `TokenKind` names. */
const VERSION_7_TOKEN_KINDS = 'AndAnd OrOr QuestionMark QuestionQuestion QuestionQuestionEquals QuestionDot Clean';

const PARSE_TEMPLATES = `
$results = @{}
foreach ($file in Get-ChildItem *.ps1) {
    $tokens = $errors = $null
    $ast = [System.Management.Automation.Language.Parser]::ParseFile($file.FullName, [ref] $tokens, [ref] $errors)
    $results[$file.Name] = @{
        errors = @($errors | ForEach-Object Message)
        tokenKinds = @($tokens | ForEach-Object { "$($_.Kind)" })
        parameterNames = @($ast.ParamBlock.Parameters | Where-Object { $_ } | ForEach-Object { $_.Name.VariablePath.UserPath })
    }
}
$results`;

let directory: string;
let parseResults: Record<string, { errors: string[]; tokenKinds: string[]; parameterNames: string[] }>;

function runPowerShell(command: string): unknown {
  const commandArguments = ['-NoProfile', '-Command', `& { ${command} } | ConvertTo-Json -Depth 3`];
  return JSON.parse(execFileSync(findPowerShell('7.6'), commandArguments, { cwd: directory, encoding: 'utf8' }));
}

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-templates-'));
  for (const { name, body } of SCRIPT_TEMPLATES) writeFileSync(path.join(directory, name), body);
  parseResults = runPowerShell(PARSE_TEMPLATES) as typeof parseResults;
});

afterAll(() => rmSync(directory, { recursive: true }));

describe.each(SCRIPT_TEMPLATES)('$name', ({ name, body }) => {
  it('parses without an error', () => {
    expect(parseResults[name]?.errors).toEqual([]);
  });

  it('uses no operator that Windows PowerShell 5.1 lacks', () => {
    expect(VERSION_7_TOKEN_KINDS.split(' ').filter((kind) => parseResults[name]?.tokenKinds.includes(kind))).toEqual(
      [],
    );
  });

  it('has the parameters in its form that PowerShell finds', () => {
    const formNames = parseParamBlock(body)?.parameters.map((parameter) => parameter.name) ?? [];

    expect(formNames).toEqual(parseResults[name]?.parameterNames);
  });
});

it('Get-TopProcess.ps1 lists the requested number of processes', () => {
  expect(runPowerShell('./Get-TopProcess.ps1 -Count 2 -SortBy MemoryMB')).toHaveLength(2);
});

it('Get-LargestFile.ps1 finds the largest file', () => {
  writeFileSync(path.join(directory, 'large.log'), Buffer.alloc(2 ** 20));

  expect(runPowerShell('./Get-LargestFile.ps1 -Path . -Count 1')).toMatchObject({ SizeMB: 1 });
});

it('Test-Port.ps1 reports a listening port as open', async () => {
  const server = createServer((socket) => socket.destroy()).unref();
  const port = await listenOnLoopback(server);

  const result = runPowerShell(`./Test-Port.ps1 -ComputerName ${LOOPBACK_HOST} -Port ${port} -TimeoutSeconds 30`);

  server.close();
  expect(result).toMatchObject({ Result: 'Open' });
});
