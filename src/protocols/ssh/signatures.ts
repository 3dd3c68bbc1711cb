import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { PKCS1_SHA256, PKCS1_SHA512 } from 'micro-rsa-dsa-dh/rsa.js';

import { MIN_RSA_MODULUS_BITS } from '@/constants/limits';

import { encodeMpint, encodeString } from './encoding';
import type { PrivateKey } from './keys/PrivateKey';
import { findCurveByKeyType, NIST_CURVES, type NistCurve } from './nistCurves';
import { SshError, SshProtocolError } from './SshError';
import { SshReader } from './SshReader';

interface SignedData {
  /** Positioned after the key type. */
  publicKey: SshReader;
  signature: Uint8Array;
  data: Uint8Array;
}

const RSA_ALGORITHMS = ['rsa-sha2-512', 'rsa-sha2-256'];

/** In order of preference. Ed25519 is first because it is many times faster on Hermes. */
export const SIGNATURE_ALGORITHMS = ['ssh-ed25519', ...NIST_CURVES.map((curve) => curve.keyType), ...RSA_ALGORITHMS];

/** RFC 8332 gives the key type `ssh-rsa` two algorithms. Every other key type names its only algorithm. */
export function listSignatureAlgorithms(keyType: string): string[] {
  return keyType === 'ssh-rsa' ? RSA_ALGORITHMS : SIGNATURE_ALGORITHMS.filter((algorithm) => algorithm === keyType);
}

function getRsaScheme(algorithm: string): typeof PKCS1_SHA256 {
  return algorithm === 'rsa-sha2-512' ? PKCS1_SHA512 : PKCS1_SHA256;
}

function signData(key: PrivateKey, algorithm: string, data: Uint8Array): Uint8Array {
  switch (key.kind) {
    case 'ed25519':
      return ed25519.sign(data, key.seed);
    case 'rsa':
      return getRsaScheme(algorithm).sign(key, data);
    case 'ecdsa': {
      const { ecdsa, scalarByteCount } = key.curve;
      const signature = ecdsa.sign(data, key.scalar, { extraEntropy: true });
      const r = bytesToNumberBE(signature.subarray(0, scalarByteCount));
      const s = bytesToNumberBE(signature.subarray(scalarByteCount));
      return concatBytes(encodeMpint(r), encodeMpint(s));
    }
  }
}

export function createSignatureBlob(key: PrivateKey, algorithm: string, data: Uint8Array): Uint8Array {
  return concatBytes(encodeString(algorithm), encodeString(signData(key, algorithm, data)));
}

function isValidEd25519Signature({ publicKey, signature, data }: SignedData): boolean {
  return ed25519.verify(signature, data, publicKey.readString(), { zip215: false });
}

function isValidEcdsaSignature(curve: NistCurve, { publicKey, signature, data }: SignedData): boolean {
  if (publicKey.readText() !== curve.name) return false;
  const integers = new SshReader(signature);
  const r = numberToBytesBE(integers.readMpint(), curve.scalarByteCount);
  const s = numberToBytesBE(integers.readMpint(), curve.scalarByteCount);
  integers.assertEnd();
  // SSH does not normalize s to the lower half of the group order.
  return curve.ecdsa.verify(concatBytes(r, s), data, publicKey.readString(), { lowS: false });
}

function isValidRsaSignature(algorithm: string, { publicKey, signature, data }: SignedData): boolean {
  const e = publicKey.readMpint();
  const n = publicKey.readMpint();
  const bitCount = n.toString(2).length;
  if (bitCount < MIN_RSA_MODULUS_BITS) {
    throw new SshError('noCommonAlgorithm', `RSA bitCount ${bitCount} is below ${MIN_RSA_MODULUS_BITS}`, {
      serverText: `a ${bitCount}-bit RSA host key`,
    });
  }
  const missingByteCount = Math.ceil(bitCount / 8) - signature.length;
  if (missingByteCount < 0) return false;
  // RFC 8332 section 3: some signers omit the signature's leading zero bytes.
  return getRsaScheme(algorithm).verify({ n, e }, data, concatBytes(new Uint8Array(missingByteCount), signature));
}

function isValidSignature(algorithm: string, signedData: SignedData): boolean {
  if (RSA_ALGORITHMS.includes(algorithm)) return isValidRsaSignature(algorithm, signedData);
  const curve = findCurveByKeyType(algorithm);
  return curve ? isValidEcdsaSignature(curve, signedData) : isValidEd25519Signature(signedData);
}

/** Throws unless the key and the signature both belong to `algorithm` and the signature covers `data`. */
export function verifySignatureBlob(
  algorithm: string,
  publicKeyBlob: Uint8Array,
  signatureBlob: Uint8Array,
  data: Uint8Array,
): void {
  const publicKey = new SshReader(publicKeyBlob);
  const signatureReader = new SshReader(signatureBlob);
  if (!listSignatureAlgorithms(publicKey.readText()).includes(algorithm) || signatureReader.readText() !== algorithm) {
    throw new SshProtocolError(`Key type or signature type does not match algorithm ${algorithm}`);
  }
  if (!isValidSignature(algorithm, { publicKey, signature: signatureReader.readString(), data })) {
    throw new SshProtocolError(`Signature of algorithm ${algorithm} is invalid`);
  }
  publicKey.assertEnd();
  signatureReader.assertEnd();
}
