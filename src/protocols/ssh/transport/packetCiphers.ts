import { ctr, gcm } from '@noble/ciphers/aes.js';
import { concatBytes, createView, equalBytes } from '@noble/ciphers/utils.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import type { CHash } from '@noble/hashes/utils.js';

import { encodeUint32 } from '../encoding';
import { SshProtocolError } from '../SshError';

/** Protects one direction. A packet's body is the padding length, the payload and the padding. */
export interface PacketCipher {
  blockByteCount: number;
  tagByteCount: number;
  /** Whether the four length bytes count towards the block alignment. */
  isLengthAligned: boolean;
  /** Returns the length, the body and the tag, as they are sent. */
  encryptPacket(body: Uint8Array, sequenceNumber: number): Uint8Array;
  decryptLength(lengthBytes: Uint8Array): number;
  /** Returns the body, and throws when the tag is invalid. */
  decryptPacket(lengthBytes: Uint8Array, bodyAndTag: Uint8Array, sequenceNumber: number): Uint8Array;
}

export interface CipherAlgorithm {
  name: string;
  mode: 'gcm' | 'ctr';
  keyByteCount: number;
  ivByteCount: number;
}

export interface MacAlgorithm {
  name: string;
  hash: CHash;
  isEncryptThenMac: boolean;
}

export const CIPHER_ALGORITHMS: readonly CipherAlgorithm[] = [
  { name: 'aes128-gcm@openssh.com', mode: 'gcm', keyByteCount: 16, ivByteCount: 12 },
  { name: 'aes256-gcm@openssh.com', mode: 'gcm', keyByteCount: 32, ivByteCount: 12 },
  { name: 'aes128-ctr', mode: 'ctr', keyByteCount: 16, ivByteCount: 16 },
  { name: 'aes256-ctr', mode: 'ctr', keyByteCount: 32, ivByteCount: 16 },
];

export const MAC_ALGORITHMS: readonly MacAlgorithm[] = [
  { name: 'hmac-sha2-256-etm@openssh.com', hash: sha256, isEncryptThenMac: true },
  { name: 'hmac-sha2-512-etm@openssh.com', hash: sha512, isEncryptThenMac: true },
  { name: 'hmac-sha2-256', hash: sha256, isEncryptThenMac: false },
  { name: 'hmac-sha2-512', hash: sha512, isEncryptThenMac: false },
];

const AES_BLOCK_BYTES = 16;

function decodeLength(lengthBytes: Uint8Array): number {
  return createView(lengthBytes).getUint32(0);
}

/** Adds to a big-endian counter, which wraps at its own width. */
function addToCounter(counter: Uint8Array, increment: number): Uint8Array {
  const value = BigInt.asUintN(counter.length * 8, bytesToNumberBE(counter) + BigInt(increment));
  return numberToBytesBE(value, counter.length);
}

/** In use until the first key exchange ends. */
export const PLAINTEXT_CIPHER: PacketCipher = {
  blockByteCount: 8,
  tagByteCount: 0,
  isLengthAligned: true,
  encryptPacket: (body) => concatBytes(encodeUint32(body.length), body),
  decryptLength: decodeLength,
  decryptPacket: (_lengthBytes, body) => body,
};

/** RFC 5647 section 7: the nonce is four fixed bytes and a counter of packets, and the length is associated data. */
export function createGcmCipher(key: Uint8Array, iv: Uint8Array): PacketCipher {
  let invocationCounter = iv.subarray(4);
  function takeNonce(): Uint8Array {
    const nonce = concatBytes(iv.subarray(0, 4), invocationCounter);
    invocationCounter = addToCounter(invocationCounter, 1);
    return nonce;
  }
  return {
    blockByteCount: AES_BLOCK_BYTES,
    tagByteCount: 16,
    isLengthAligned: false,
    encryptPacket(body) {
      const lengthBytes = encodeUint32(body.length);
      return concatBytes(lengthBytes, gcm(key, takeNonce(), lengthBytes).encrypt(body));
    },
    decryptLength: decodeLength,
    decryptPacket: (lengthBytes, bodyAndTag) => gcm(key, takeNonce(), lengthBytes).decrypt(bodyAndTag),
  };
}

/** RFC 4344 and RFC 6668, and the encrypt-then-MAC order of OpenSSH's PROTOCOL. */
export function createCtrCipher(key: Uint8Array, iv: Uint8Array, mac: MacAlgorithm, macKey: Uint8Array): PacketCipher {
  const tagByteCount = mac.hash.outputLen;
  let counter = iv;

  function applyKeystream(bytes: Uint8Array): Uint8Array {
    const result = ctr(key, counter).encrypt(bytes);
    counter = addToCounter(counter, bytes.length / AES_BLOCK_BYTES);
    return result;
  }
  function computeTag(packet: Uint8Array, sequenceNumber: number): Uint8Array {
    return hmac(mac.hash, macKey, concatBytes(encodeUint32(sequenceNumber), packet));
  }
  function verifyTag(packet: Uint8Array, sequenceNumber: number, tag: Uint8Array): void {
    // equalBytes takes the same time wherever the first difference is.
    if (!equalBytes(computeTag(packet, sequenceNumber), tag)) {
      throw new SshProtocolError(`MAC of sequenceNumber ${sequenceNumber} is invalid`);
    }
  }

  const encryptThenMacCipher: PacketCipher = {
    blockByteCount: AES_BLOCK_BYTES,
    tagByteCount,
    isLengthAligned: false,
    encryptPacket(body, sequenceNumber) {
      const packet = concatBytes(encodeUint32(body.length), applyKeystream(body));
      return concatBytes(packet, computeTag(packet, sequenceNumber));
    },
    decryptLength: decodeLength,
    decryptPacket(lengthBytes, bodyAndTag, sequenceNumber) {
      const encryptedBody = bodyAndTag.subarray(0, -tagByteCount);
      verifyTag(concatBytes(lengthBytes, encryptedBody), sequenceNumber, bodyAndTag.subarray(-tagByteCount));
      return applyKeystream(encryptedBody);
    },
  };
  const encryptAndMacCipher: PacketCipher = {
    blockByteCount: AES_BLOCK_BYTES,
    tagByteCount,
    isLengthAligned: true,
    encryptPacket(body, sequenceNumber) {
      const packet = concatBytes(encodeUint32(body.length), body);
      return concatBytes(applyKeystream(packet), computeTag(packet, sequenceNumber));
    },
    // Leaves the counter unchanged, because decryptPacket starts again at the length.
    decryptLength: (lengthBytes) => decodeLength(ctr(key, counter).decrypt(lengthBytes)),
    decryptPacket(lengthBytes, bodyAndTag, sequenceNumber) {
      const packet = applyKeystream(concatBytes(lengthBytes, bodyAndTag.subarray(0, -tagByteCount)));
      verifyTag(packet, sequenceNumber, bodyAndTag.subarray(-tagByteCount));
      return packet.subarray(lengthBytes.length);
    },
  };
  return mac.isEncryptThenMac ? encryptThenMacCipher : encryptAndMacCipher;
}
