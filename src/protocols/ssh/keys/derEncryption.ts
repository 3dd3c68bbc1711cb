import { cbc } from '@noble/ciphers/aes.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, type CHash } from '@noble/hashes/utils.js';

import { MAX_PBKDF2_ITERATIONS } from '@/constants/limits';

import { DerReader, DerTag } from './DerReader';
import { KeyFileError } from './KeyFileError';
import type { PemBlock } from './pem';

const PBES2_OID = '2a864886f70d01050d';
const PBKDF2_OID = '2a864886f70d01050c';

const HASHES_BY_HMAC_OID = new Map<string, CHash>([
  ['2a864886f70d0207', sha1],
  ['2a864886f70d0209', sha256],
  ['2a864886f70d020a', sha384],
  ['2a864886f70d020b', sha512],
]);

const AES_CBC_CIPHERS = [
  { name: 'AES-128-CBC', objectIdentifier: '608648016503040102', keyByteCount: 16 },
  { name: 'AES-192-CBC', objectIdentifier: '608648016503040116', keyByteCount: 24 },
  { name: 'AES-256-CBC', objectIdentifier: '60864801650304012a', keyByteCount: 32 },
];

function createUnsupportedError(algorithm: string): KeyFileError {
  return new KeyFileError('unsupportedEncryption', `Key encryption algorithm ${algorithm} is not supported`);
}

/** These formats have no checksum, so a wrong passphrase shows as bad padding or, rarely, as invalid DER. */
function decryptCbc(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array {
  const cipher = cbc(key, iv);
  try {
    const plaintext = cipher.decrypt(ciphertext);
    new DerReader(plaintext).readSequence().readInteger();
    return plaintext;
  } catch (cause) {
    throw new KeyFileError('wrongPassphrase', 'Decrypted key is not a padded DER sequence', { cause });
  }
}

/** OpenSSL's traditional format derives the key as EVP_BytesToKey does, with MD5 and one iteration. */
export function decryptTraditionalKey(
  ciphertext: Uint8Array,
  { cipherName, iv }: NonNullable<PemBlock['encryption']>,
  passphrase: Uint8Array,
): Uint8Array {
  const cipher = AES_CBC_CIPHERS.find(({ name }) => name === cipherName);
  if (!cipher) throw createUnsupportedError(cipherName);
  const saltedPassphrase = concatBytes(passphrase, iv.subarray(0, 8));
  const firstDigest = md5(saltedPassphrase);
  const keyMaterial = concatBytes(firstDigest, md5(concatBytes(firstDigest, saltedPassphrase)));
  return decryptCbc(keyMaterial.subarray(0, cipher.keyByteCount), iv, ciphertext);
}

function readPbkdf2Parameters(algorithm: DerReader): { salt: Uint8Array; iterationCount: number; hash: CHash } {
  const kdfIdentifier = algorithm.readObjectIdentifier();
  if (kdfIdentifier !== PBKDF2_OID) throw createUnsupportedError(kdfIdentifier);
  const parameters = algorithm.readSequence();
  const salt = parameters.readOctetString();
  const iterationCount = Number(parameters.readInteger());
  if (iterationCount > MAX_PBKDF2_ITERATIONS) {
    throw new KeyFileError('tooManyRounds', `iterationCount ${iterationCount} exceeds ${MAX_PBKDF2_ITERATIONS}`);
  }
  // The optional key length repeats what the cipher implies.
  if (parameters.hasTag(DerTag.INTEGER)) parameters.readInteger();
  if (!parameters.hasTag(DerTag.SEQUENCE)) return { salt, iterationCount, hash: sha1 };
  const hmacIdentifier = parameters.readSequence().readObjectIdentifier();
  const hash = HASHES_BY_HMAC_OID.get(hmacIdentifier);
  if (!hash) throw createUnsupportedError(hmacIdentifier);
  return { salt, iterationCount, hash };
}

/** RFC 5958 section 3, with PBES2 of RFC 8018. */
export async function decryptPkcs8Key(bytes: Uint8Array, passphrase: Uint8Array): Promise<Uint8Array> {
  const sequence = new DerReader(bytes).readSequence();
  const algorithm = sequence.readSequence();
  const ciphertext = sequence.readOctetString();
  const schemeIdentifier = algorithm.readObjectIdentifier();
  if (schemeIdentifier !== PBES2_OID) throw createUnsupportedError(schemeIdentifier);

  const parameters = algorithm.readSequence();
  const { salt, iterationCount, hash } = readPbkdf2Parameters(parameters.readSequence());
  const encryptionScheme = parameters.readSequence();
  const cipherIdentifier = encryptionScheme.readObjectIdentifier();
  const cipher = AES_CBC_CIPHERS.find(({ objectIdentifier }) => objectIdentifier === cipherIdentifier);
  if (!cipher) throw createUnsupportedError(cipherIdentifier);
  const iv = encryptionScheme.readOctetString();

  const key = await pbkdf2Async(hash, passphrase, salt, { c: iterationCount, dkLen: cipher.keyByteCount });
  return decryptCbc(key, iv, ciphertext);
}
