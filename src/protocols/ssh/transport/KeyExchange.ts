import { concatBytes } from '@noble/hashes/utils.js';

import { encodeMessage, encodeMpint, encodeString } from '../encoding';
import { MessageType } from '../MessageType';
import { verifySignatureBlob } from '../signatures';
import type { SshMessage } from '../SshMessage';
import type { EphemeralKey } from './keyExchangeMethods';
import type { DirectionAlgorithms, NegotiatedAlgorithms } from './negotiation';
import { createCtrCipher, createGcmCipher, type PacketCipher } from './packetCiphers';

export interface KeyExchangeResult {
  hostKeyBlob: Uint8Array;
  sessionId: Uint8Array;
  outgoingCipher: PacketCipher;
  incomingCipher: PacketCipher;
}

interface KeyExchangeInput {
  algorithms: NegotiatedAlgorithms;
  /** The client's and the server's version, then the client's and the server's KEXINIT payload. */
  transcript: Uint8Array[];
  /** `undefined` in the first exchange, whose hash becomes the session identifier. */
  sessionId: Uint8Array | undefined;
}

type DeriveKey = (letter: string, byteCount: number) => Uint8Array;

/** `letters` selects the initial IV, the encryption key and the integrity key of RFC 4253 section 7.2. */
function createCipher({ cipher, mac }: DirectionAlgorithms, letters: string, deriveKey: DeriveKey): PacketCipher {
  const iv = deriveKey(letters.charAt(0), cipher.ivByteCount);
  const key = deriveKey(letters.charAt(1), cipher.keyByteCount);
  if (!mac) return createGcmCipher(key, iv);
  return createCtrCipher(key, iv, mac, deriveKey(letters.charAt(2), mac.hash.outputLen));
}

/** The computations of one ECDH exchange, RFC 5656 section 4, without I/O. */
export class KeyExchange {
  private readonly ephemeralKey: EphemeralKey;

  constructor(private readonly input: KeyExchangeInput) {
    this.ephemeralKey = input.algorithms.keyExchange.generateKey();
  }

  encodeInit(): Uint8Array {
    return encodeMessage(MessageType.KEX_ECDH_INIT, encodeString(this.ephemeralKey.publicKey));
  }

  /** Proves that the server holds the host key. Whether that key is trusted is the caller's decision. */
  processReply(reply: SshMessage): KeyExchangeResult {
    const { algorithms, transcript } = this.input;
    const { hash } = algorithms.keyExchange;
    const hostKeyBlob = reply.readString();
    const serverPublicKey = reply.readString();
    const signatureBlob = reply.readString();
    reply.assertEnd();

    const sharedSecret = encodeMpint(this.ephemeralKey.computeSharedSecret(serverPublicKey));
    const hashedStrings = [...transcript, hostKeyBlob, this.ephemeralKey.publicKey, serverPublicKey];
    const exchangeHash = hash(concatBytes(...hashedStrings.map(encodeString), sharedSecret));
    verifySignatureBlob(algorithms.hostKeyAlgorithm, hostKeyBlob, signatureBlob, exchangeHash);

    const sessionId = this.input.sessionId ?? exchangeHash;
    const deriveKey: DeriveKey = (letter, byteCount) => {
      let key = hash(concatBytes(sharedSecret, exchangeHash, Uint8Array.of(letter.charCodeAt(0)), sessionId));
      while (key.length < byteCount) key = concatBytes(key, hash(concatBytes(sharedSecret, exchangeHash, key)));
      return key.subarray(0, byteCount);
    };
    return {
      hostKeyBlob,
      sessionId,
      outgoingCipher: createCipher(algorithms.outgoing, 'ACE', deriveKey),
      incomingCipher: createCipher(algorithms.incoming, 'BDF', deriveKey),
    };
  }
}
