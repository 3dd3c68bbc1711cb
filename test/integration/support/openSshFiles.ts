import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findPowerShell } from './findExecutable';
import type { KeyFile } from './generateKeyFile';

export interface OpenSshOptions {
  /** sshd_config lines, which override the defaults. */
  configLines?: string[];
  /** Defaults to one new Ed25519 key. */
  hostKeys?: KeyFile[];
  /** Authorized in addition to the server's `userKey`. */
  authorizedKeyLines?: string[];
  username?: string;
  powerShellVersion?: '7.5' | '7.6';
  /** The command of the `powershell` subsystem, or `null` for none. Defaults to `pwsh -sshs`. */
  subsystemCommand?: string | null;
  /** Defaults to `true`. */
  isPowerShellOnPath?: boolean;
  banner?: string;
  /** The account's .bashrc, which runs before every command and subsystem. */
  shellProfile?: string;
  /** What keyboard-interactive authentication asks for, in order. Defaults to the password. */
  pamFactors?: ('password' | 'oneTimeCode')[];
}

interface OpenSshSettings extends OpenSshOptions {
  directory: string;
  port: number;
  username: string;
  password: string;
  hostKeys: KeyFile[];
  authorizedKeyLines: string[];
}

/** The secret of RFC 4226 appendix D, and its first code. */
const HOTP_SECRET_HEX = '3132333435363738393031323334353637383930';
export const ONE_TIME_CODE = '755224';

function writeLines(directory: string, fileName: string, lines: string[]): string {
  const filePath = path.join(directory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${lines.join('\n')}\n`, { mode: 0o600 });
  return filePath;
}

/** The account has the caller's user id, so it can run the PowerShell and read the files that the caller can. */
function writeAccountFiles(settings: OpenSshSettings): void {
  const { directory, username, password, pamFactors = ['password'] } = settings;
  const passwordHash = execFileSync('openssl', ['passwd', '-6', '-stdin'], { input: password, encoding: 'utf8' });
  const account = `${username}:x:0:0::${directory}/home:/bin/bash`;
  writeLines(directory, 'passwd', [account, readFileSync('/etc/passwd', 'utf8')]);
  writeLines(directory, 'shadow', [`${username}:${passwordHash.trim()}:20000::::::`]);
  writeLines(directory, 'home/.bashrc', [settings.shellProfile ?? '']);

  const oathPath = writeLines(directory, 'users.oath', [`HOTP ${username} - ${HOTP_SECRET_HEX}`]);
  const modules = { password: 'pam_unix.so nodelay', oneTimeCode: `pam_oath.so usersfile=${oathPath}` };
  writeLines(directory, 'pam.d/sshd', [
    ...pamFactors.map((factor) => `auth requisite ${modules[factor]}`),
    'account required pam_permit.so',
    'session required pam_permit.so',
  ]);
}

/** Writes sshd_config, and the files that replace /etc/passwd, /etc/shadow and /etc/pam.d in the namespace. */
export function writeOpenSshFiles(settings: OpenSshSettings): void {
  const { directory, banner, configLines = [], isPowerShellOnPath = true } = settings;
  const powerShellPath = findPowerShell(settings.powerShellVersion ?? '7.6');
  const { subsystemCommand = `${powerShellPath} -sshs -NoLogo` } = settings;

  writeAccountFiles(settings);
  // pwsh may be installed in /usr/bin, so a PATH without it has no system directory either.
  const searchPath = isPowerShellOnPath ? `${path.dirname(powerShellPath)}:/usr/bin:/bin` : directory;

  // sshd uses the first value of each keyword.
  writeLines(directory, 'sshd_config', [
    ...configLines,
    `ListenAddress 127.0.0.1:${settings.port}`,
    ...settings.hostKeys.map((key, index) => `HostKey ${writeLines(directory, `host_key_${index}`, [key.privateKey])}`),
    `AuthorizedKeysFile ${writeLines(directory, 'authorized_keys', settings.authorizedKeyLines)}`,
    ...(banner === undefined ? [] : [`Banner ${writeLines(directory, 'banner', [banner])}`]),
    ...(subsystemCommand === null ? [] : [`Subsystem powershell ${subsystemCommand}`]),
    `SetEnv PATH=${searchPath} TMPDIR=${directory} POWERSHELL_TELEMETRY_OPTOUT=1 POWERSHELL_UPDATECHECK=Off`,
    'KbdInteractiveAuthentication no',
    'LogLevel VERBOSE',
    'MaxStartups 200',
    'PermitOpen 127.0.0.1:*',
    'PermitRootLogin yes',
    'PidFile none',
    'StrictModes no',
    'UsePAM yes',
  ]);
}
