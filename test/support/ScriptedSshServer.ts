import { utf8fromString } from '@exodus/bytes/utf8.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, concatBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import { encodeMessage, encodeMpint, encodeNameList, encodeString } from '@/protocols/ssh/encoding';
import { createEd25519Key, encodePublicKey, type PrivateKey } from '@/protocols/ssh/keys/PrivateKey';
import { MessageType } from '@/protocols/ssh/MessageType';
import { createSignatureBlob } from '@/protocols/ssh/signatures';
import { SshMessage } from '@/protocols/ssh/SshMessage';
import { createGcmCipher } from '@/protocols/ssh/transport/packetCiphers';
import { PacketStream } from '@/protocols/ssh/transport/PacketStream';
import { readServerVersion } from '@/protocols/ssh/transport/readServerVersion';
import { StreamReader } from '@/protocols/ssh/transport/StreamReader';

interface ReplyOverrides {
  hostKey?: PrivateKey;
  signingKey?: PrivateKey;
  ephemeralPublicKey?: Uint8Array;
}

export const SERVER_VERSION = 'SSH-2.0-Scripted';
const STRICT_KEY_EXCHANGES = 'curve25519-sha256,kex-strict-s-v00@openssh.com';
const HOST_KEY = createEd25519Key(new Uint8Array(32).fill(1));

export function encodeServerProposal(keyExchangeNames = STRICT_KEY_EXCHANGES, isGuessSent = false): Uint8Array {
  const cipher = 'aes128-gcm@openssh.com';
  const nameLists = [keyExchangeNames, 'ssh-ed25519', cipher, cipher, '', '', 'none', 'none', '', ''];
  const trailer = Uint8Array.of(Number(isGuessSent), 0, 0, 0, 0);
  return encodeMessage(MessageType.KEXINIT, new Uint8Array(16), ...nameLists.map(encodeString), trailer);
}

/** An in-memory SSH server that a test drives step by step, to send what OpenSSH never would. */
export class ScriptedSshServer {
  readonly clientStream: BufferedByteStream = new BufferedByteStream({
    write: (bytes) => this.stream.emitData(bytes),
    close: () => this.stream.close(),
  });
  private readonly stream = new BufferedByteStream({
    write: (bytes) => this.clientStream.emitData(bytes),
    close: () => this.clientStream.close(),
  });
  private readonly reader = new StreamReader(this.stream);
  private readonly packets = new PacketStream(this.reader, this.stream);
  private clientVersion: Uint8Array = new Uint8Array();
  private proposal: Uint8Array = new Uint8Array();
  private isStrict = false;
  private sessionId: Uint8Array | undefined;

  sendBytes(bytes: Uint8Array | string): void {
    this.stream.write(typeof bytes === 'string' ? utf8fromString(bytes) : bytes.slice());
  }

  sendMessage(messageType: number, ...fields: Uint8Array[]): void {
    this.packets.writePayload(encodeMessage(messageType, ...fields));
  }

  sendFailure(methods: string[], isPartial = false): void {
    this.sendMessage(MessageType.USERAUTH_FAILURE, encodeNameList(methods), Uint8Array.of(Number(isPartial)));
  }

  async receiveMessage(expectedType: number): Promise<SshMessage> {
    return new SshMessage(await this.packets.readPayload()).assertType(expectedType);
  }

  /** Resolves once the client has closed the stream. */
  async receiveRemainingTypes(): Promise<number[]> {
    const payload = await this.packets.readPayload().catch(() => null);
    return payload ? [new SshMessage(payload).type, ...(await this.receiveRemainingTypes())] : [];
  }

  async exchangeVersions(): Promise<void> {
    this.sendBytes(`${SERVER_VERSION}\r\n`);
    this.clientVersion = await readServerVersion(this.reader);
  }

  sendProposal(keyExchangeNames = STRICT_KEY_EXCHANGES, isGuessSent = false): void {
    this.isStrict = keyExchangeNames === STRICT_KEY_EXCHANGES;
    this.proposal = encodeServerProposal(keyExchangeNames, isGuessSent);
    this.packets.writePayload(this.proposal);
  }

  /** Answers the client's KEXINIT and KEX_ECDH_INIT. Returns the function that completes the exchange with NEWKEYS. */
  async sendKeyExchangeReply(overrides: ReplyOverrides = {}): Promise<() => Promise<void>> {
    const { secretKey, publicKey } = x25519.keygen();
    const { hostKey = HOST_KEY, signingKey = hostKey, ephemeralPublicKey = publicKey } = overrides;
    const clientProposal = (await this.receiveMessage(MessageType.KEXINIT)).bytes;
    const clientPublicKey = (await this.receiveMessage(MessageType.KEX_ECDH_INIT)).readString();
    const secret = encodeMpint(bytesToNumberBE(x25519.getSharedSecret(secretKey, clientPublicKey)));
    const hostKeyBlob = encodePublicKey(hostKey);
    const transcript = [this.clientVersion, SERVER_VERSION, clientProposal, this.proposal, hostKeyBlob];
    const hash = sha256(concatBytes(...[...transcript, clientPublicKey, ephemeralPublicKey].map(encodeString), secret));
    const signature = createSignatureBlob(signingKey, 'ssh-ed25519', hash);
    this.sendMessage(MessageType.KEX_ECDH_REPLY, ...[hostKeyBlob, ephemeralPublicKey, signature].map(encodeString));

    const sessionId = (this.sessionId ??= hash);
    const deriveKey = (letter: string, byteCount: number) =>
      sha256(concatBytes(secret, hash, utf8fromString(letter), sessionId)).subarray(0, byteCount);
    return async () => {
      this.sendMessage(MessageType.NEWKEYS);
      this.packets.outgoing.setCipher(createGcmCipher(deriveKey('D', 16), deriveKey('B', 12)), this.isStrict);
      await this.receiveMessage(MessageType.NEWKEYS);
      this.packets.incoming.setCipher(createGcmCipher(deriveKey('C', 16), deriveKey('A', 12)), this.isStrict);
    };
  }

  async advanceToServiceRequest(): Promise<void> {
    await this.exchangeVersions();
    this.sendProposal();
    const completeExchange = await this.sendKeyExchangeReply();
    await completeExchange();
    await this.receiveMessage(MessageType.SERVICE_REQUEST);
  }

  /** Returns the client's first USERAUTH_REQUEST, which stays unanswered. */
  acceptService(): Promise<SshMessage> {
    this.sendMessage(MessageType.SERVICE_ACCEPT, encodeString('ssh-userauth'));
    return this.receiveMessage(MessageType.USERAUTH_REQUEST);
  }

  async advanceToAuthentication(): Promise<void> {
    await this.advanceToServiceRequest();
    await this.acceptService();
  }
}
