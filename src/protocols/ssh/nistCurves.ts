import type { ECDSA } from '@noble/curves/abstract/weierstrass.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import type { CHash } from '@noble/hashes/utils.js';

export interface NistCurve {
  /** The identifier of RFC 5656 section 6.1. */
  name: string;
  keyType: string;
  /** The DER content of the curve's object identifier, in hex. */
  objectIdentifier: string;
  scalarByteCount: number;
  ecdsa: ECDSA;
  hash: CHash;
}

export const NIST_CURVES: readonly NistCurve[] = [
  { name: 'nistp256', objectIdentifier: '2a8648ce3d030107', scalarByteCount: 32, ecdsa: p256, hash: sha256 },
  { name: 'nistp384', objectIdentifier: '2b81040022', scalarByteCount: 48, ecdsa: p384, hash: sha384 },
  { name: 'nistp521', objectIdentifier: '2b81040023', scalarByteCount: 66, ecdsa: p521, hash: sha512 },
].map((curve) => ({ ...curve, keyType: `ecdsa-sha2-${curve.name}` }));

export function findCurveByKeyType(keyType: string): NistCurve | undefined {
  return NIST_CURVES.find((curve) => curve.keyType === keyType);
}
