import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface KeyFile {
  privateKey: string;
  /** Without a comment. */
  publicKeyLine: string;
  fingerprint: string;
}

/** Runs ssh-keygen with `keygenArguments`, such as `-t rsa -m PEM`. */
export function generateKeyFile(keygenArguments = '-t ed25519', passphrase = ''): KeyFile {
  const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-key-'));
  const keyPath = path.join(directory, 'key');
  try {
    execFileSync('ssh-keygen', ['-q', ...keygenArguments.split(' '), '-N', passphrase, '-C', '', '-f', keyPath]);
    const listing = execFileSync('ssh-keygen', ['-l', '-f', `${keyPath}.pub`], { encoding: 'utf8' });
    return {
      privateKey: readFileSync(keyPath, 'utf8'),
      publicKeyLine: readFileSync(`${keyPath}.pub`, 'utf8').trim(),
      fingerprint: listing.split(' ')[1] ?? '',
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
