import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface SshCredentials {
  password: string;
  /** A private key in PEM format. */
  hostKey: string;
}

export function generateSshCredentials(): SshCredentials {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  return {
    password: randomBytes(12).toString('base64url'),
    hostKey: privateKey.export({ type: 'sec1', format: 'pem' }).toString(),
  };
}

/** Keeps the credentials between runs, so that the server saved in the preview still signs in. */
export function loadSshCredentials(filePath: string): SshCredentials {
  if (!existsSync(filePath)) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(generateSshCredentials()), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(filePath, 'utf8')) as SshCredentials;
}
