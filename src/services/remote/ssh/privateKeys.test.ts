import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { MAX_PRIVATE_KEY_BYTES } from '@/constants/limits';

import { describePrivateKey, generatePrivateKey, importPrivateKey, isPassphraseRequired } from './privateKeys';

const PASSPHRASE = 'pä§s ';
const ED25519_PAIR = generateKeyPairSync('ed25519');
const ECDSA_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;

function exportKey(key: KeyObject, type: 'pkcs8' | 'sec1' = 'pkcs8', cipher?: string) {
  return key.export({ type, format: 'pem', cipher, passphrase: cipher && PASSPHRASE }).toString();
}

async function importFingerprint(keyFileText: string) {
  return describePrivateKey(await importPrivateKey(keyFileText, PASSPHRASE)).fingerprint;
}

describe.each([
  ['PKCS#8', exportKey(ECDSA_KEY)],
  ['encrypted PKCS#8', exportKey(ECDSA_KEY, 'pkcs8', 'aes-256-cbc')],
  ['encrypted SEC1', exportKey(ECDSA_KEY, 'sec1', 'aes-256-cbc')],
])('a key in %s', (_format, keyFileText) => {
  it.each<[string, (text: string) => string]>([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['indented lines', (text) => text.replace(/^/gm, ' \t')],
    ['its lines joined by spaces', (text) => text.replaceAll('\n', ' ')],
    ['text around it', (text) => `Here is the key:\n${text}\nRegards`],
    ['a parameter block', (text) => `-----BEGIN EC PARAMETERS-----\nBggq\n-----END EC PARAMETERS-----\n${text}`],
  ])('imports with %s', async (_variant, transformText) => {
    expect(await importFingerprint(transformText(keyFileText))).toBe(await importFingerprint(exportKey(ECDSA_KEY)));
  });
});

it('imports an Ed25519 key in PKCS#8', async () => {
  const expectedPoint = ED25519_PAIR.publicKey.export({ type: 'spki', format: 'der' }).subarray(-32);

  const { publicKeyLine } = describePrivateKey(await importPrivateKey(exportKey(ED25519_PAIR.privateKey)));

  expect(Buffer.from(publicKeyLine.split(' ')[1] ?? '', 'base64').subarray(-32)).toEqual(expectedPoint);
});

it('generates a key with an authorized_keys line', async () => {
  expect(describePrivateKey(await generatePrivateKey()).publicKeyLine).toMatch(/^ssh-ed25519 \S{68} poshdeck$/);
});

it('requires a passphrase only for an encrypted key', () => {
  const keyFiles = [exportKey(ECDSA_KEY), exportKey(ECDSA_KEY, 'pkcs8', 'aes-128-cbc')];

  expect(keyFiles.map(isPassphraseRequired)).toEqual([false, true]);
});

it.each([
  ['a wrong passphrase', exportKey(ECDSA_KEY, 'pkcs8', 'aes-128-cbc'), 'does not unlock this key'],
  ['a .pub file', 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI nina@laptop', 'This is a public key'],
  ['a PEM public key', ED25519_PAIR.publicKey.export({ type: 'spki', format: 'pem' }).toString(), 'is a public key'],
  ['a PuTTY file', 'PuTTY-User-Key-File-3: ssh-ed25519\r\nEncryption: none\r\n', 'Open it in PuTTYgen'],
  ['an oversized file', 'x'.repeat(MAX_PRIVATE_KEY_BYTES + 1), 'larger than 64 KB'],
  ['other text', 'Get-Date', 'No private key was found'],
  ['a key without its END line', exportKey(ECDSA_KEY).slice(0, -20), 'incomplete or damaged'],
  ['a key with a missing line', exportKey(ECDSA_KEY).replace(/\n.*\n/, '\n'), 'incomplete or damaged'],
  ['3DES encryption', exportKey(ECDSA_KEY, 'sec1', 'des-ede3-cbc'), 'cipher that is not supported'],
  ['an Ed448 key', exportKey(generateKeyPairSync('ed448').privateKey), 'kind of key is not supported'],
  ['RSA 1024', exportKey(generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey), 'at least 2048 bits'],
])('explains %s', async (_input, keyFileText, expectedMessage) => {
  await expect(importPrivateKey(keyFileText, 'wrong')).rejects.toThrow(expectedMessage);
});
