// The format of PROTOCOL.key in the OpenSSH sources.
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { bytesToNumberBE, concatBytes, equalBytes, randomBytes } from '@noble/curves/utils.js';

import { encodeMpint, encodeString, encodeUint32 } from '../encoding';
import { findCurveByKeyType } from '../nistCurves';
import { SshReader } from '../SshReader';
import { KeyFileError } from './KeyFileError';
import { decryptOpenSshKey, type OpenSshEncryption } from './openSshEncryption';
import {
  createEcdsaKey,
  createEd25519Key,
  createRsaKey,
  encodePublicKey,
  getKeyType,
  type PrivateKey,
} from './PrivateKey';

export const OPENSSH_PEM_LABEL = 'OPENSSH PRIVATE KEY';

const MAGIC = utf8fromString('openssh-key-v1\0');
const UNENCRYPTED_BLOCK_BYTES = 8;

interface OpenSshContainer {
  encryption: OpenSshEncryption | null;
  publicKeyBlob: Uint8Array;
  privateSection: Uint8Array;
}

export function decodeOpenSshContainer(bytes: Uint8Array): OpenSshContainer {
  const reader = new SshReader(bytes);
  if (!equalBytes(reader.readBytes(MAGIC.length), MAGIC)) throw new KeyFileError('malformed', 'Magic is missing');
  const encryption = { cipherName: reader.readText(), kdfName: reader.readText(), kdfOptions: reader.readString() };
  const keyCount = reader.readUint32();
  if (keyCount !== 1) throw new KeyFileError('malformed', `keyCount ${keyCount} is not 1`);
  return {
    encryption: encryption.cipherName === 'none' ? null : encryption,
    publicKeyBlob: reader.readString(),
    // An authenticated cipher appends its tag after the string.
    privateSection: concatBytes(reader.readString(), reader.readRemainingBytes()),
  };
}

function readKeyFields(reader: SshReader): PrivateKey {
  const keyType = reader.readText();
  if (keyType === 'ssh-ed25519') {
    reader.readString(); // Public point
    return createEd25519Key(reader.readString().subarray(0, 32));
  }
  if (keyType === 'ssh-rsa') {
    return createRsaKey({
      n: reader.readMpint(),
      e: reader.readMpint(),
      d: reader.readMpint(),
      qInv: reader.readMpint(),
      p: reader.readMpint(),
      q: reader.readMpint(),
    });
  }
  const curve = findCurveByKeyType(keyType);
  if (!curve) throw new KeyFileError('unsupportedKeyType', 'Key type is not Ed25519, ECDSA or RSA');
  reader.readString(); // Curve name
  reader.readString(); // Public point
  return createEcdsaKey(curve, reader.readMpint());
}

export function decodeOpenSshKey(bytes: Uint8Array, passphrase: Uint8Array = new Uint8Array()): PrivateKey {
  const { encryption, publicKeyBlob, privateSection } = decodeOpenSshContainer(bytes);
  const reader = new SshReader(encryption ? decryptOpenSshKey(privateSection, encryption, passphrase) : privateSection);
  if (reader.readUint32() !== reader.readUint32()) {
    throw new KeyFileError(encryption ? 'wrongPassphrase' : 'malformed', 'The two check integers differ');
  }
  const key = readKeyFields(reader);
  if (!equalBytes(encodePublicKey(key), publicKeyBlob)) {
    throw new KeyFileError('malformed', 'The private key does not match publicKeyBlob');
  }
  return key;
}

function encodeKeyFields(key: PrivateKey): Uint8Array {
  switch (key.kind) {
    case 'ed25519':
      return concatBytes(encodePublicKey(key), encodeString(concatBytes(key.seed, key.publicPoint)));
    case 'ecdsa':
      return concatBytes(encodePublicKey(key), encodeMpint(bytesToNumberBE(key.scalar)));
    case 'rsa':
      return concatBytes(
        encodeString(getKeyType(key)),
        ...[key.n, key.e, key.d, key.qInv, key.p, key.q].map(encodeMpint),
      );
  }
}

/** Encodes without encryption and with an empty comment. */
export function encodeOpenSshKey(key: PrivateKey): Uint8Array {
  const checkInteger = randomBytes(4);
  const content = concatBytes(checkInteger, checkInteger, encodeKeyFields(key), encodeString(''));
  const paddingLength = Math.ceil(content.length / UNENCRYPTED_BLOCK_BYTES) * UNENCRYPTED_BLOCK_BYTES - content.length;
  const padding = Uint8Array.from({ length: paddingLength }, (_, index) => index + 1);
  return concatBytes(
    MAGIC,
    encodeString('none'),
    encodeString('none'),
    encodeString(''),
    encodeUint32(1),
    encodeString(encodePublicKey(key)),
    encodeString(concatBytes(content, padding)),
  );
}
