import { utf8fromString } from '@exodus/bytes/utf8.js';
import { concatBytes, equalBytes } from '@noble/curves/utils.js';

import { MAX_SSH_BUFFERED_BYTES } from '@/constants/limits';

import type { ByteStream } from '../../ByteStream';
import { encodeMessage, encodeString, encodeUint32 } from '../encoding';
import { describePublicKey, type PublicKeyDescription } from '../keys/describePublicKey';
import { MessageType } from '../MessageType';
import { SshError, SshProtocolError } from '../SshError';
import { SshMessage } from '../SshMessage';
import { KeyExchange, type KeyExchangeResult } from './KeyExchange';
import {
  decodeServerProposal,
  encodeClientProposal,
  isStrictProposal,
  negotiateAlgorithms,
  type ClientPreferences,
  type ServerProposal,
} from './negotiation';
import { PacketStream } from './PacketStream';
import { PayloadInflater } from './PayloadInflater';
import { readServerVersion } from './readServerVersion';
import { StreamReader } from './StreamReader';

export interface TransportOptions extends Omit<ClientPreferences, 'isStrict'> {
  /** Called once the server has proved that it holds the key. Rejects to stop before any credential is sent. */
  verifyHostKey(hostKey: PublicKeyDescription): Promise<void>;
  rekeyLimits?: { byteCount: number; durationMs: number };
}

/** Lasts from the client's KEXINIT to the end of the exchange, during which other messages wait in `queue`. */
interface PendingExchange {
  clientProposal: Uint8Array;
  queue: Uint8Array[];
  queuedByteCount: number;
}

const CLIENT_VERSION = utf8fromString('SSH-2.0-Poshdeck');
/** RFC 4253 section 9. The byte limit also keeps sequence numbers from wrapping under one key. */
const DEFAULT_REKEY_LIMITS = { byteCount: 2 ** 30, durationMs: 60 * 60_000 };
const DISCONNECT_KEY_EXCHANGE_FAILED = 3;
const DISCONNECT_BY_APPLICATION = 11;
const KNOWN_MESSAGE_TYPES = new Set<number>(Object.values(MessageType));
const IGNORED_MESSAGE_TYPES = new Set<number>([MessageType.IGNORE, MessageType.UNIMPLEMENTED, MessageType.DEBUG]);

/** The transport layer of RFC 4253. One consumer calls `receiveMessage` at a time, which also performs rekeys. */
export class SshTransport {
  private readonly reader: StreamReader;
  private readonly packets: PacketStream;
  private readonly preferences: ClientPreferences;
  private serverVersion: Uint8Array = new Uint8Array();
  private firstExchange: KeyExchangeResult | null = null;
  private keysCreatedAt = 0;
  private isAuthenticated = false;
  private isIncomingCompressed = false;
  private inflater: PayloadInflater | null = null;
  private pendingExchange: PendingExchange | null = null;

  constructor(
    private readonly stream: ByteStream,
    private readonly options: TransportOptions,
  ) {
    this.reader = new StreamReader(stream);
    this.packets = new PacketStream(this.reader, stream);
    this.preferences = { ...options, isStrict: false };
  }

  get receivedByteCount(): number {
    return this.reader.receivedByteCount;
  }

  /** Exchanges versions and the first keys. Returns the session identifier. */
  async start(): Promise<Uint8Array> {
    this.stream.write(concatBytes(CLIENT_VERSION, utf8fromString('\r\n')));
    this.serverVersion = await readServerVersion(this.reader);
    // The client's proposal depends on the server's. Waiting costs no round trip, as KEX_ECDH_INIT needs it too.
    const serverProposal = decodeServerProposal((await this.readMessage()).assertType(MessageType.KEXINIT));
    this.preferences.isStrict = isStrictProposal(serverProposal);
    if (this.preferences.isStrict && this.packets.lastReceivedSequenceNumber !== 0) {
      throw new SshProtocolError('KEXINIT is not the first packet of a strict key exchange');
    }
    this.firstExchange = await this.exchangeKeys(serverProposal);
    return this.firstExchange.sessionId;
  }

  /** Call directly after receiving USERAUTH_SUCCESS, since the next packet may be compressed. */
  markAuthenticated(): void {
    this.isAuthenticated = true;
    this.resetInflater();
  }

  sendMessage(payload: Uint8Array): void {
    const { pendingExchange } = this;
    if (!pendingExchange) {
      this.packets.writePayload(payload);
      this.rekeyIfDue();
      return;
    }
    pendingExchange.queue.push(payload);
    pendingExchange.queuedByteCount += payload.length;
    if (pendingExchange.queuedByteCount > MAX_SSH_BUFFERED_BYTES) {
      this.abort(new SshProtocolError(`Queued output exceeds MAX_SSH_BUFFERED_BYTES ${MAX_SSH_BUFFERED_BYTES}`));
    }
  }

  /** Returns the next message for a higher layer. */
  async receiveMessage(): Promise<SshMessage> {
    for (;;) {
      const message = await this.readMessage();
      if (message.type !== MessageType.KEXINIT) {
        this.rekeyIfDue();
        return message;
      }
      await this.exchangeKeys(decodeServerProposal(message));
    }
  }

  /** Waits for the user's answer, and rejects if the connection ends first. */
  waitWhileOpen<Answer>(answer: Promise<Answer>): Promise<Answer> {
    return Promise.race([answer, this.reader.closed.then((error) => Promise.reject(error))]);
  }

  /** Closes the stream. A pending `receiveMessage` rejects with `error`. */
  abort(error: SshError): void {
    this.reader.abort(error);
  }

  disconnect(): void {
    this.sendDisconnect(DISCONNECT_BY_APPLICATION);
    this.abort(new SshError('connectionLost', 'The client disconnected'));
  }

  private sendDisconnect(reasonCode: number): void {
    const emptyText = encodeString('');
    this.packets.writePayload(encodeMessage(MessageType.DISCONNECT, encodeUint32(reasonCode), emptyText, emptyText));
  }

  private async readPayload(): Promise<Uint8Array> {
    const payload = await this.packets.readPayload();
    return this.inflater ? this.inflater.inflatePayload(payload) : payload;
  }

  /** Handles the messages that may arrive at any time, RFC 4253 section 11, and returns the next other one. */
  private async readMessage(): Promise<SshMessage> {
    const isStrictFirstExchange = this.preferences.isStrict && this.firstExchange === null;
    for (;;) {
      const message = new SshMessage(await this.readPayload());
      if (message.type === MessageType.DISCONNECT) {
        const reasonCode = message.readUint32();
        throw new SshError('disconnected', `The server disconnected with reasonCode ${reasonCode}`, {
          serverText: message.readText(),
        });
      }
      // Strict key exchange skips no message, so the caller rejects any that it does not expect.
      if (isStrictFirstExchange) return message;
      if (!KNOWN_MESSAGE_TYPES.has(message.type)) {
        const sequenceNumber = encodeUint32(this.packets.lastReceivedSequenceNumber);
        this.packets.writePayload(encodeMessage(MessageType.UNIMPLEMENTED, sequenceNumber));
      } else if (!IGNORED_MESSAGE_TYPES.has(message.type)) {
        return message;
      }
    }
  }

  /** OpenSSH refuses a rekey before authentication. */
  private rekeyIfDue(): void {
    const { byteCount, durationMs } = this.options.rekeyLimits ?? DEFAULT_REKEY_LIMITS;
    const { incoming, outgoing } = this.packets;
    const isDue =
      Math.max(incoming.byteCountUnderKey, outgoing.byteCountUnderKey) >= byteCount ||
      Date.now() - this.keysCreatedAt >= durationMs;
    if (isDue && this.isAuthenticated) this.sendProposalOnce();
  }

  private sendProposalOnce(): PendingExchange {
    if (!this.pendingExchange) {
      const clientProposal = encodeClientProposal(this.preferences, this.firstExchange === null);
      this.pendingExchange = { clientProposal, queue: [], queuedByteCount: 0 };
      this.packets.writePayload(clientProposal);
    }
    return this.pendingExchange;
  }

  private async exchangeKeys(serverProposal: ServerProposal): Promise<KeyExchangeResult> {
    const { clientProposal, queue } = this.sendProposalOnce();
    const algorithms = negotiateAlgorithms(this.preferences, serverProposal);
    const exchange = new KeyExchange({
      algorithms,
      transcript: [CLIENT_VERSION, this.serverVersion, clientProposal, serverProposal.payload],
      sessionId: this.firstExchange?.sessionId,
    });
    this.packets.writePayload(exchange.encodeInit());
    if (algorithms.isGuessWrong) await this.readPayload();
    const result = this.processReply(exchange, (await this.readMessage()).assertType(MessageType.KEX_ECDH_REPLY));
    await this.verifyHostKey(result.hostKeyBlob);

    this.packets.writePayload(encodeMessage(MessageType.NEWKEYS));
    this.packets.outgoing.setCipher(result.outgoingCipher, this.preferences.isStrict);
    (await this.readMessage()).assertType(MessageType.NEWKEYS).assertEnd();
    this.packets.incoming.setCipher(result.incomingCipher, this.preferences.isStrict);
    this.isIncomingCompressed = algorithms.isIncomingCompressed;
    this.resetInflater();

    this.keysCreatedAt = Date.now();
    this.pendingExchange = null;
    for (const payload of queue) this.packets.writePayload(payload);
    return result;
  }

  /** RFC 8731 section 3: an invalid point ends the session with DISCONNECT. An invalid signature does too. */
  private processReply(exchange: KeyExchange, reply: SshMessage): KeyExchangeResult {
    try {
      return exchange.processReply(reply);
    } catch (error) {
      this.sendDisconnect(DISCONNECT_KEY_EXCHANGE_FAILED);
      throw error;
    }
  }

  private async verifyHostKey(hostKeyBlob: Uint8Array): Promise<void> {
    if (!this.firstExchange) {
      await this.waitWhileOpen(this.options.verifyHostKey(describePublicKey(hostKeyBlob)));
    } else if (!equalBytes(hostKeyBlob, this.firstExchange.hostKeyBlob)) {
      throw new SshProtocolError('The host key changed during a rekey');
    }
  }

  /** The compression context restarts at each key exchange, and zlib@openssh.com waits for authentication. */
  private resetInflater(): void {
    this.inflater = this.isIncomingCompressed && this.isAuthenticated ? new PayloadInflater() : null;
  }
}
