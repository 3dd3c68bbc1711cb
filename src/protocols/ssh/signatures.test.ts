import { generateKeyPairSync } from 'node:crypto';

import { convertKeyFile, decodeStoredKey } from './keys/keyFiles';
import { encodePublicKey } from './keys/PrivateKey';
import { createSignatureBlob, verifySignatureBlob } from './signatures';

const DATA = Uint8Array.of(1, 2, 3);
const KEY_PAIRS = {
  'ssh-ed25519': generateKeyPairSync('ed25519'),
  'ecdsa-sha2-nistp256': generateKeyPairSync('ec', { namedCurve: 'P-256' }),
  'rsa-sha2-256': generateKeyPairSync('rsa', { modulusLength: 2048 }),
};

async function signData(algorithm: keyof typeof KEY_PAIRS) {
  const keyFile = KEY_PAIRS[algorithm].privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const key = decodeStoredKey(await convertKeyFile(keyFile));
  return { keyBlob: encodePublicKey(key), signatureBlob: createSignatureBlob(key, algorithm, DATA) };
}

describe.each(['ssh-ed25519', 'ecdsa-sha2-nistp256', 'rsa-sha2-256'] as const)('a signature of %s', (algorithm) => {
  it('covers its data', async () => {
    const { keyBlob, signatureBlob } = await signData(algorithm);

    expect(() => verifySignatureBlob(algorithm, keyBlob, signatureBlob, DATA)).not.toThrow();
  });

  it('covers no other data', async () => {
    const { keyBlob, signatureBlob } = await signData(algorithm);

    expect(() => verifySignatureBlob(algorithm, keyBlob, signatureBlob, Uint8Array.of(1, 2, 4))).toThrow('is invalid');
  });

  it('is rejected when another algorithm was negotiated', async () => {
    const { keyBlob, signatureBlob } = await signData(algorithm);

    expect(() => verifySignatureBlob('rsa-sha2-512', keyBlob, signatureBlob, DATA)).toThrow('does not match');
  });
});
