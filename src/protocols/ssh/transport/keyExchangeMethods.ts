import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { CHash } from '@noble/hashes/utils.js';

import { NIST_CURVES, type NistCurve } from '../nistCurves';

export interface EphemeralKey {
  publicKey: Uint8Array;
  /** Throws for a point that is off the curve or has a low order. */
  computeSharedSecret(serverPublicKey: Uint8Array): bigint;
}

export interface KeyExchangeMethod {
  name: string;
  hash: CHash;
  generateKey(): EphemeralKey;
}

/** RFC 8731 section 3. */
function generateX25519Key(): EphemeralKey {
  const { secretKey, publicKey } = x25519.keygen();
  return {
    publicKey,
    computeSharedSecret: (serverPublicKey) => bytesToNumberBE(x25519.getSharedSecret(secretKey, serverPublicKey)),
  };
}

/** RFC 5656 section 4. The secret is the x coordinate, which follows the compressed point's prefix byte. */
function generateNistKey({ ecdsa }: NistCurve): EphemeralKey {
  const secretKey = ecdsa.utils.randomSecretKey();
  return {
    publicKey: ecdsa.getPublicKey(secretKey, false),
    computeSharedSecret: (serverPublicKey) =>
      bytesToNumberBE(ecdsa.getSharedSecret(secretKey, serverPublicKey, true).subarray(1)),
  };
}

export const KEY_EXCHANGE_METHODS: readonly KeyExchangeMethod[] = [
  { name: 'curve25519-sha256', hash: sha256, generateKey: generateX25519Key },
  { name: 'curve25519-sha256@libssh.org', hash: sha256, generateKey: generateX25519Key },
  ...NIST_CURVES.map((curve) => ({
    name: `ecdh-sha2-${curve.name}`,
    hash: curve.hash,
    generateKey: () => generateNistKey(curve),
  })),
];
