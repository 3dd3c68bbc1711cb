import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { utf16fromStringLoose } from '@exodus/bytes/utf16.js';
import { cbc } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { PKCS1_KEM } from 'micro-rsa-dsa-dh/rsa.js';
import { I2OSP } from 'micro-rsa-dsa-dh/utils.js';

import { createPrimitive, type ClixmlPrimitive } from './clixml/ClixmlValue';
import { RSA_MODULUS_BITS, type RsaPrivateKey } from './generateRsaKey';
import { PsrpProtocolError } from './PsrpProtocolError';

/** A CryptoAPI PUBLICKEYBLOB up to its modulus: CALG_RSA_KEYX, "RSA1", 2,048 bits, exponent 65,537. */
const PUBLIC_KEY_BLOB_HEADER = fromHex('0602000000a40000' + '52534131' + '00080000' + '01000100');
const SIMPLE_BLOB_HEADER_LENGTH = 12;
const SESSION_KEY_LENGTH = 32;
/** MS-PSRP 2.2.5.1.24 prescribes an IV of zeros. */
const INITIALIZATION_VECTOR = new Uint8Array(16);

export function encodePublicKeyBlob(key: RsaPrivateKey): string {
  return toBase64(concatBytes(PUBLIC_KEY_BLOB_HEADER, I2OSP(key.n, RSA_MODULUS_BITS / 8).reverse()));
}

export function decryptSessionKey(encryptedKeyBlob: string, key: RsaPrivateKey): Uint8Array {
  // CryptoAPI writes the ciphertext in little-endian order.
  const ciphertext = fromBase64(encryptedKeyBlob).slice(SIMPLE_BLOB_HEADER_LENGTH).reverse();
  const sessionKey = PKCS1_KEM.decrypt(key, ciphertext);
  if (sessionKey.length !== SESSION_KEY_LENGTH) {
    throw new PsrpProtocolError(`Session key length ${sessionKey.length} is not ${SESSION_KEY_LENGTH}`);
  }
  return sessionKey;
}

/** `sessionKey` is `null` for a server that does not require one. */
export function createSecureString(text: string, sessionKey: Uint8Array | null): ClixmlPrimitive {
  const plaintext = utf16fromStringLoose(text, 'uint8-le');
  const bytes = sessionKey ? cbc(sessionKey, INITIALIZATION_VECTOR).encrypt(plaintext) : plaintext;
  return createPrimitive('SS', toBase64(bytes));
}
