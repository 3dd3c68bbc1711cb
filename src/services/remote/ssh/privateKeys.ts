import { MAX_PRIVATE_KEY_BYTES, MIN_RSA_MODULUS_BITS } from '@/constants/limits';
import { KeyFileError, type KeyFileErrorKind } from '@/protocols/ssh/keys/KeyFileError';
import {
  convertKeyFile,
  describeStoredKey,
  generateStoredKey,
  isKeyFileEncrypted,
  type StoredKeyDescription,
} from '@/protocols/ssh/keys/keyFiles';
import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const MESSAGES: Record<KeyFileErrorKind, string> = {
  passphraseRequired: 'This key is protected. Enter its passphrase.',
  wrongPassphrase: 'That passphrase does not unlock this key. Check it and try again.',
  publicKey: 'This is a public key. Choose the private key: usually the file of the same name without .pub.',
  puttyFormat:
    'This is a PuTTY key. Open it in PuTTYgen, choose Conversions > Export OpenSSH key, and add the exported file.',
  tooLarge: `This is larger than ${formatByteCount(MAX_PRIVATE_KEY_BYTES)}, so it is not a private key. Choose a key file such as id_ed25519.`,
  tooManyRounds:
    'This key would take too long to unlock on a phone. Run ssh-keygen -p -a 16 -f on a copy of the file, and add that copy.',
  unsupportedKeyType: `This kind of key is not supported. Use Ed25519, ECDSA, or RSA of at least ${MIN_RSA_MODULUS_BITS} bits, or generate a new key here.`,
  unsupportedEncryption:
    'This key is protected with a cipher that is not supported. Run ssh-keygen -p -f on a copy of the file, and add that copy.',
  notAKey: 'No private key was found. Include everything from the -----BEGIN line to the -----END line.',
  malformed: 'This key is incomplete or damaged. Copy the whole file again, or generate a new key here.',
};

function toUserFacingError(error: unknown): unknown {
  return error instanceof KeyFileError ? new UserFacingError(MESSAGES[error.kind], { cause: error }) : error;
}

/** Throws a UserFacingError when `keyFileText` is not a private key. */
export function isPassphraseRequired(keyFileText: string): boolean {
  try {
    return isKeyFileEncrypted(keyFileText);
  } catch (error) {
    throw toUserFacingError(error);
  }
}

/** Returns the text to store as the server's secret. Rejects with a UserFacingError. */
export async function importPrivateKey(keyFileText: string, passphrase = ''): Promise<string> {
  // Unlocking blocks the JavaScript thread for seconds, so the caller's progress indicator renders first.
  await yieldToEventLoop();
  try {
    return await convertKeyFile(keyFileText, passphrase);
  } catch (error) {
    throw toUserFacingError(error);
  }
}

/** Returns a new Ed25519 key, as the text to store as the server's secret. */
export async function generatePrivateKey(): Promise<string> {
  // The first use of the curve builds its tables, so the caller's progress indicator renders first.
  await yieldToEventLoop();
  return generateStoredKey();
}

/** Throws a UserFacingError when `secret` is not a stored key. */
export function describePrivateKey(secret: string): StoredKeyDescription {
  try {
    const description = describeStoredKey(secret);
    return { ...description, publicKeyLine: `${description.publicKeyLine} poshdeck` };
  } catch (error) {
    throw toUserFacingError(error);
  }
}
