import { execFileSync } from 'node:child_process';

const BOOTSTRAP = `
$ErrorActionPreference = 'Stop'
$source = [Text.Encoding]::Unicode.GetString([Convert]::FromBase64String([Console]::In.ReadToEnd()))
& ([scriptblock]::Create($source))`;

/** Runs `source` in a new local PowerShell and returns its output. The source travels as UTF-16, so any text survives. */
export function runPowerShell(source: string): string {
  return execFileSync('pwsh', ['-NoProfile', '-NonInteractive', '-Command', BOOTSTRAP], {
    input: Buffer.from(source, 'utf16le').toString('base64'),
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}
