import { bytesToNumberBE } from '@noble/curves/utils.js';

import { NIST_CURVES, type NistCurve } from '../nistCurves';
import { DerReader, DerTag } from './DerReader';
import { KeyFileError } from './KeyFileError';
import { createEcdsaKey, createEd25519Key, createRsaKey, type PrivateKey } from './PrivateKey';

const RSA_ENCRYPTION_OID = '2a864886f70d010101';
const EC_PUBLIC_KEY_OID = '2a8648ce3d0201';
const ED25519_OID = '2b6570';

/** Each format is a sequence that starts with a version, which does not affect the fields that are read. */
function readVersionedSequence(bytes: Uint8Array): DerReader {
  const sequence = new DerReader(bytes).readSequence();
  sequence.readInteger();
  return sequence;
}

function readNamedCurve(reader: DerReader): NistCurve {
  const objectIdentifier = reader.hasTag(DerTag.OBJECT_IDENTIFIER) ? reader.readObjectIdentifier() : 'explicit';
  const curve = NIST_CURVES.find((candidate) => candidate.objectIdentifier === objectIdentifier);
  if (!curve) throw new KeyFileError('unsupportedKeyType', `Curve ${objectIdentifier} is not supported`);
  return curve;
}

/** RFC 8017 appendix A.1.2. */
export function decodePkcs1Key(bytes: Uint8Array): PrivateKey {
  const sequence = readVersionedSequence(bytes);
  const n = sequence.readInteger();
  const e = sequence.readInteger();
  const d = sequence.readInteger();
  const p = sequence.readInteger();
  const q = sequence.readInteger();
  sequence.readInteger(); // dP
  sequence.readInteger(); // dQ
  return createRsaKey({ n, e, d, p, q, qInv: sequence.readInteger() });
}

/** RFC 5915. Inside PKCS#8, the outer structure names the curve. */
export function decodeSec1Key(bytes: Uint8Array, outerCurve?: NistCurve): PrivateKey {
  const sequence = readVersionedSequence(bytes);
  const scalar = bytesToNumberBE(sequence.readOctetString());
  return createEcdsaKey(outerCurve ?? readNamedCurve(sequence.readSequence(DerTag.EXPLICIT_0)), scalar);
}

/** RFC 5958 section 2, and RFC 8410 section 7 for Ed25519. */
export function decodePkcs8Key(bytes: Uint8Array): PrivateKey {
  const sequence = readVersionedSequence(bytes);
  const algorithm = sequence.readSequence();
  const keyBytes = sequence.readOctetString();
  const objectIdentifier = algorithm.readObjectIdentifier();
  switch (objectIdentifier) {
    case RSA_ENCRYPTION_OID:
      return decodePkcs1Key(keyBytes);
    case EC_PUBLIC_KEY_OID:
      return decodeSec1Key(keyBytes, readNamedCurve(algorithm));
    case ED25519_OID:
      return createEd25519Key(new DerReader(keyBytes).readOctetString());
    default:
      throw new KeyFileError('unsupportedKeyType', `PKCS#8 algorithm ${objectIdentifier} is not supported`);
  }
}
