import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  convertKeyFile,
  describeStoredKey,
  generateStoredKey,
  isKeyFileEncrypted,
} from '@/protocols/ssh/keys/keyFiles';

import { generateKeyFile } from '../support/generateKeyFile';

const PASSPHRASE = 'pä§s phrase ';

const PLAIN_FORMATS = [
  '-t ed25519',
  '-t rsa -b 2048',
  '-t ecdsa -b 256',
  '-t ecdsa -b 384',
  '-t ecdsa -b 521',
  '-t rsa -b 2048 -m PEM',
  '-t ecdsa -b 521 -m PEM',
  '-t rsa -b 2048 -m PKCS8',
  '-t ecdsa -b 384 -m PKCS8',
];

const ENCRYPTED_FORMATS = [
  '-t ed25519 -a 2',
  '-t ed25519 -a 2 -Z aes256-cbc',
  '-t ed25519 -a 2 -Z aes128-ctr',
  '-t ed25519 -a 2 -Z aes256-gcm@openssh.com',
  '-t rsa -b 2048 -m PEM',
  '-t ecdsa -m PEM',
  '-t ecdsa -m PKCS8',
];

function readPublicKeyWithKeygen(storedKey: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-key-'));
  const keyPath = path.join(directory, 'key');
  try {
    writeFileSync(keyPath, storedKey, { mode: 0o600 });
    return execFileSync('ssh-keygen', ['-y', '-f', keyPath], { encoding: 'utf8' }).trim();
  } finally {
    rmSync(directory, { recursive: true });
  }
}

describe.each(PLAIN_FORMATS)('a key from ssh-keygen %s', (keygenArguments) => {
  const { privateKey, publicKeyLine, fingerprint } = generateKeyFile(keygenArguments);

  it('has the public key and the fingerprint that ssh-keygen prints', async () => {
    expect(describeStoredKey(await convertKeyFile(privateKey))).toMatchObject({ publicKeyLine, fingerprint });
  });

  it('is stored in a form that ssh-keygen reads', async () => {
    expect(readPublicKeyWithKeygen(await convertKeyFile(privateKey))).toBe(publicKeyLine);
  });
});

describe.each(ENCRYPTED_FORMATS)('an encrypted key from ssh-keygen %s', (keygenArguments) => {
  const { privateKey, publicKeyLine } = generateKeyFile(keygenArguments, PASSPHRASE);

  it('is detected as encrypted', () => {
    expect(isKeyFileEncrypted(privateKey)).toBe(true);
  });

  it('is stored without encryption', async () => {
    expect(readPublicKeyWithKeygen(await convertKeyFile(privateKey, PASSPHRASE))).toBe(publicKeyLine);
  });

  it('rejects a wrong passphrase', async () => {
    await expect(convertKeyFile(privateKey, 'wrong')).rejects.toMatchObject({ kind: 'wrongPassphrase' });
  });
});

it('generates a key that ssh-keygen reads', () => {
  const storedKey = generateStoredKey();

  expect(readPublicKeyWithKeygen(storedKey)).toBe(describeStoredKey(storedKey).publicKeyLine);
});

it('rejects a key that is encrypted with ChaCha20', async () => {
  const { privateKey } = generateKeyFile('-t ed25519 -a 1 -Z chacha20-poly1305@openssh.com', PASSPHRASE);

  await expect(convertKeyFile(privateKey, PASSPHRASE)).rejects.toMatchObject({ kind: 'unsupportedEncryption' });
});

it('rejects a key with more than MAX_BCRYPT_ROUNDS rounds', async () => {
  const { privateKey } = generateKeyFile('-t ed25519 -a 129', PASSPHRASE);

  await expect(convertKeyFile(privateKey, PASSPHRASE)).rejects.toMatchObject({ kind: 'tooManyRounds' });
});
