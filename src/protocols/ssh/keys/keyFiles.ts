// A stored key is the text of an unencrypted OpenSSH private key file. Every function throws only KeyFileError.
import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { ed25519 } from '@noble/curves/ed25519.js';

import { MAX_PRIVATE_KEY_BYTES } from '@/constants/limits';

import { decryptPkcs8Key, decryptTraditionalKey } from './derEncryption';
import { decodePkcs1Key, decodePkcs8Key, decodeSec1Key } from './derFormats';
import { describePublicKey, type PublicKeyDescription } from './describePublicKey';
import { KeyFileError } from './KeyFileError';
import { decodeOpenSshContainer, decodeOpenSshKey, encodeOpenSshKey, OPENSSH_PEM_LABEL } from './openSshFormat';
import { decodePrivateKeyBlock, encodePemBlock, type PemBlock } from './pem';
import { createEd25519Key, type PrivateKey } from './PrivateKey';

export interface StoredKeyDescription extends PublicKeyDescription {
  /** A line for authorized_keys, without a comment. */
  publicKeyLine: string;
}

const ENCRYPTED_PKCS8_PEM_LABEL = 'ENCRYPTED PRIVATE KEY';

/** The readers and the cryptographic libraries throw their own errors for truncated or out-of-range values. */
function toKeyFileError(cause: unknown): KeyFileError {
  return cause instanceof KeyFileError ? cause : new KeyFileError('malformed', 'Key data is invalid', { cause });
}

function readKeyText<Result>(text: string, readBlock: (block: PemBlock) => Result): Result {
  if (text.length > MAX_PRIVATE_KEY_BYTES) {
    throw new KeyFileError('tooLarge', `length ${text.length} exceeds MAX_PRIVATE_KEY_BYTES ${MAX_PRIVATE_KEY_BYTES}`);
  }
  try {
    return readBlock(decodePrivateKeyBlock(text));
  } catch (error) {
    throw toKeyFileError(error);
  }
}

function isBlockEncrypted({ label, bytes, encryption }: PemBlock): boolean {
  if (label === OPENSSH_PEM_LABEL) return decodeOpenSshContainer(bytes).encryption !== null;
  return label === ENCRYPTED_PKCS8_PEM_LABEL || encryption !== undefined;
}

async function decodeKeyBlock(block: PemBlock, passphrase: Uint8Array): Promise<PrivateKey> {
  if (passphrase.length === 0 && isBlockEncrypted(block)) {
    throw new KeyFileError('passphraseRequired', 'Key is encrypted and passphrase is empty');
  }
  const bytes = block.encryption ? decryptTraditionalKey(block.bytes, block.encryption, passphrase) : block.bytes;
  switch (block.label) {
    case OPENSSH_PEM_LABEL:
      return decodeOpenSshKey(bytes, passphrase);
    case 'RSA PRIVATE KEY':
      return decodePkcs1Key(bytes);
    case 'EC PRIVATE KEY':
      return decodeSec1Key(bytes);
    case 'PRIVATE KEY':
      return decodePkcs8Key(bytes);
    case ENCRYPTED_PKCS8_PEM_LABEL:
      return decodePkcs8Key(await decryptPkcs8Key(bytes, passphrase));
    default:
      throw new KeyFileError('unsupportedKeyType', `PEM label ${block.label} is not supported`);
  }
}

function encodeStoredKey(key: PrivateKey): string {
  return encodePemBlock(OPENSSH_PEM_LABEL, encodeOpenSshKey(key));
}

export function isKeyFileEncrypted(text: string): boolean {
  return readKeyText(text, isBlockEncrypted);
}

/** Converts an OpenSSH, PKCS#1, SEC1 or PKCS#8 key file to a stored key. */
export async function convertKeyFile(text: string, passphrase = ''): Promise<string> {
  try {
    return encodeStoredKey(await readKeyText(text, (block) => decodeKeyBlock(block, utf8fromStringLoose(passphrase))));
  } catch (error) {
    throw toKeyFileError(error);
  }
}

export function generateStoredKey(): string {
  return encodeStoredKey(createEd25519Key(ed25519.utils.randomSecretKey()));
}

export function decodeStoredKey(storedKey: string): PrivateKey {
  return readKeyText(storedKey, ({ bytes }) => decodeOpenSshKey(bytes));
}

/** Reads only the public header, so it is quick for every key type. */
export function describeStoredKey(storedKey: string): StoredKeyDescription {
  return readKeyText(storedKey, ({ bytes }) => {
    const { publicKeyBlob } = decodeOpenSshContainer(bytes);
    const description = describePublicKey(publicKeyBlob);
    return { ...description, publicKeyLine: `${description.keyType} ${toBase64(publicKeyBlob)}` };
  });
}
