import { existsSync } from 'node:fs';
import path from 'node:path';

const environment: Record<string, string | undefined> = process.env;

export function findExecutable(name: string): string {
  const directories = [...(environment.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  const executablePath = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!executablePath) throw new Error(`${name} is not on the PATH. See the prerequisites in README.md.`);
  return executablePath;
}

export function findPowerShell(version: '7.5' | '7.6'): string {
  if (version === '7.6') return findExecutable('pwsh');
  const powerShellPath = environment.POWERSHELL_7_5_PATH;
  if (!powerShellPath || !existsSync(powerShellPath)) {
    throw new Error('POWERSHELL_7_5_PATH must name the pwsh executable of PowerShell 7.5.');
  }
  return powerShellPath;
}
