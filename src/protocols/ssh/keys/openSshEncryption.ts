import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { pbkdf } from 'bcrypt-pbkdf';

import { MAX_BCRYPT_ROUNDS } from '@/constants/limits';

import { SshReader } from '../SshReader';
import { KeyFileError } from './KeyFileError';

export interface OpenSshEncryption {
  cipherName: string;
  kdfName: string;
  kdfOptions: Uint8Array;
}

const CIPHER_NAME_PATTERN = /^aes(128|192|256)-(ctr|cbc|gcm@openssh\.com)$/;

function deriveKeyMaterial(passphrase: Uint8Array, kdfOptions: Uint8Array, byteCount: number): Uint8Array {
  const reader = new SshReader(kdfOptions);
  const salt = reader.readString();
  const roundCount = reader.readUint32();
  if (roundCount > MAX_BCRYPT_ROUNDS) {
    throw new KeyFileError('tooManyRounds', `roundCount ${roundCount} exceeds MAX_BCRYPT_ROUNDS ${MAX_BCRYPT_ROUNDS}`);
  }
  const keyMaterial = new Uint8Array(byteCount);
  if (pbkdf(passphrase, passphrase.length, salt, salt.length, keyMaterial, byteCount, roundCount) !== 0) {
    throw new KeyFileError('malformed', `bcrypt rejected roundCount ${roundCount} or salt length ${salt.length}`);
  }
  return keyMaterial;
}

/** For GCM, `ciphertext` ends with the authentication tag. */
export function decryptOpenSshKey(
  ciphertext: Uint8Array,
  { cipherName, kdfName, kdfOptions }: OpenSshEncryption,
  passphrase: Uint8Array,
): Uint8Array {
  const [, keyBitCount, mode] = CIPHER_NAME_PATTERN.exec(cipherName) ?? [];
  if (!mode || kdfName !== 'bcrypt') {
    throw new KeyFileError('unsupportedEncryption', `Cipher ${cipherName} with KDF ${kdfName} is not supported`);
  }
  const keyByteCount = Number(keyBitCount) / 8;
  const ivByteCount = mode.startsWith('gcm') ? 12 : 16;
  const keyMaterial = deriveKeyMaterial(passphrase, kdfOptions, keyByteCount + ivByteCount);
  const key = keyMaterial.subarray(0, keyByteCount);
  const iv = keyMaterial.subarray(keyByteCount);

  if (mode === 'ctr') return ctr(key, iv).decrypt(ciphertext);
  if (mode === 'cbc') return cbc(key, iv, { disablePadding: true }).decrypt(ciphertext);
  try {
    return gcm(key, iv).decrypt(ciphertext);
  } catch (cause) {
    throw new KeyFileError('wrongPassphrase', 'GCM tag of the key is invalid', { cause });
  }
}
