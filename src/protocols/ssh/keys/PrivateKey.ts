import { ed25519 } from '@noble/curves/ed25519.js';
import { bitLen, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { MAX_RSA_MODULUS_BITS, MIN_RSA_MODULUS_BITS } from '@/constants/limits';

import { encodeMpint, encodeString } from '../encoding';
import type { NistCurve } from '../nistCurves';
import { KeyFileError } from './KeyFileError';

/** Named as in RFC 8017 section 3. */
interface RsaParameters {
  n: bigint;
  e: bigint;
  d: bigint;
  p: bigint;
  q: bigint;
  qInv: bigint;
}

export type PrivateKey =
  | { kind: 'ed25519'; seed: Uint8Array; publicPoint: Uint8Array }
  | { kind: 'ecdsa'; curve: NistCurve; scalar: Uint8Array; publicPoint: Uint8Array }
  | ({ kind: 'rsa' } & RsaParameters);

export function createEd25519Key(seed: Uint8Array): PrivateKey {
  return { kind: 'ed25519', seed, publicPoint: ed25519.getPublicKey(seed) };
}

export function createEcdsaKey(curve: NistCurve, scalarValue: bigint): PrivateKey {
  const scalar = numberToBytesBE(scalarValue, curve.scalarByteCount);
  return { kind: 'ecdsa', curve, scalar, publicPoint: curve.ecdsa.getPublicKey(scalar, false) };
}

export function createRsaKey(parameters: RsaParameters): PrivateKey {
  const { n, e, d, p, q, qInv } = parameters;
  if (n >> BigInt(MAX_RSA_MODULUS_BITS) > 0n || bitLen(n) < MIN_RSA_MODULUS_BITS) {
    throw new KeyFileError(
      'unsupportedKeyType',
      `RSA modulus is outside ${MIN_RSA_MODULUS_BITS} to ${MAX_RSA_MODULUS_BITS} bits`,
    );
  }
  const isConsistent = p * q === n && (e * d) % (p - 1n) === 1n && (e * d) % (q - 1n) === 1n && (qInv * q) % p === 1n;
  if (!isConsistent) throw new KeyFileError('malformed', 'RSA parameters are inconsistent');
  return { kind: 'rsa', ...parameters };
}

export function getKeyType(key: PrivateKey): string {
  if (key.kind === 'ecdsa') return key.curve.keyType;
  return key.kind === 'rsa' ? 'ssh-rsa' : 'ssh-ed25519';
}

/** The wire format of RFC 4253 section 6.6, RFC 5656 section 3.1 and RFC 8709 section 4. */
export function encodePublicKey(key: PrivateKey): Uint8Array {
  const keyType = encodeString(getKeyType(key));
  switch (key.kind) {
    case 'ed25519':
      return concatBytes(keyType, encodeString(key.publicPoint));
    case 'ecdsa':
      return concatBytes(keyType, encodeString(key.curve.name), encodeString(key.publicPoint));
    case 'rsa':
      return concatBytes(keyType, encodeMpint(key.e), encodeMpint(key.n));
  }
}
