import type { ByteStream } from '../../ByteStream';
import { encodeBoolean, encodeMessage, encodeString, encodeUint32 } from '../encoding';
import { MessageType } from '../MessageType';
import { SshError, SshProtocolError, toSshError } from '../SshError';
import type { SshMessage } from '../SshMessage';
import type { SshTransport } from '../transport/SshTransport';
import { KeepaliveMonitor } from './KeepaliveMonitor';
import { SshChannel } from './SshChannel';

export interface ConnectionOptions {
  /** Called once, before the channels close, unless `close` ended the connection. */
  onFailure: (error: SshError) => void;
  keepaliveIntervalMs?: number;
}

export type ProgramRequest = { type: 'subsystem'; name: string } | { type: 'exec'; command: string };

type MessageTransport = Pick<
  SshTransport,
  'receiveMessage' | 'sendMessage' | 'receivedByteCount' | 'abort' | 'disconnect'
>;

const OPEN_ADMINISTRATIVELY_PROHIBITED = 1;
const KEEPALIVE_REQUEST = encodeMessage(
  MessageType.GLOBAL_REQUEST,
  encodeString('keepalive@openssh.com'),
  encodeBoolean(true),
);

/** The connection protocol of RFC 4254, over an authenticated transport. */
export class SshConnection {
  private readonly channels = new Map<number, SshChannel>();
  private readonly keepalive: KeepaliveMonitor;
  private nextChannelId = 0;
  private endError: SshError | null = null;

  constructor(
    private readonly transport: MessageTransport,
    private readonly options: ConnectionOptions,
  ) {
    this.keepalive = new KeepaliveMonitor(
      {
        getReceivedByteCount: () => transport.receivedByteCount,
        sendProbe: () => transport.sendMessage(KEEPALIVE_REQUEST),
        onTimeout: () => this.fail(new SshError('connectionLost', 'The keepalive probe was not answered')),
      },
      options.keepaliveIntervalMs,
    );
    this.receiveMessages().catch((error: unknown) => this.fail(toSshError(error)));
  }

  /** The stream carries the program's stdin and stdout. No terminal is allocated. */
  async startProgram(request: ProgramRequest, onStderr?: (bytes: Uint8Array) => void): Promise<ByteStream> {
    const channel = this.createChannel('session', onStderr);
    await channel.open();
    await channel.startProgram(request.type, request.type === 'exec' ? request.command : request.name);
    return channel.stream;
  }

  /** Opens a TCP connection from the server, RFC 4254 section 7.2. */
  async openTunnel(host: string, port: number): Promise<ByteStream> {
    const channel = this.createChannel('direct-tcpip');
    await channel.open(encodeString(host), encodeUint32(port), encodeString('127.0.0.1'), encodeUint32(0));
    return channel.stream;
  }

  /** Sends a keepalive probe now. `onFailure` follows if nothing answers. */
  probe(): void {
    if (!this.endError) this.keepalive.probeNow();
  }

  close(): void {
    if (this.endError) return;
    this.endError = new SshError('connectionLost', 'The client closed the connection');
    this.transport.disconnect();
    this.releaseResources(this.endError);
  }

  private fail(error: SshError): void {
    if (this.endError) return;
    this.endError = error;
    this.options.onFailure(error);
    this.transport.abort(error);
    this.releaseResources(error);
  }

  private releaseResources(error: SshError): void {
    this.keepalive.stop();
    for (const channel of this.channels.values()) channel.abort(error);
    this.channels.clear();
  }

  private createChannel(type: 'session' | 'direct-tcpip', onStderr?: (bytes: Uint8Array) => void): SshChannel {
    if (this.endError) throw this.endError;
    const localId = this.nextChannelId;
    this.nextChannelId += 1;
    const sendMessage = (payload: Uint8Array): void => this.transport.sendMessage(payload);
    const channel = new SshChannel({ type, localId, sendMessage, onStderr });
    this.channels.set(localId, channel);
    return channel;
  }

  private async receiveMessages(): Promise<void> {
    while (!this.endError) this.handleMessage(await this.transport.receiveMessage());
  }

  private handleMessage(message: SshMessage): void {
    const { type } = message;
    if (type >= MessageType.CHANNEL_OPEN_CONFIRMATION && type <= MessageType.CHANNEL_FAILURE) {
      return this.handleChannelMessage(message);
    }
    switch (type) {
      case MessageType.GLOBAL_REQUEST:
        message.readString(); // Request name
        if (message.readBoolean()) this.transport.sendMessage(encodeMessage(MessageType.REQUEST_FAILURE));
        return;
      case MessageType.REQUEST_SUCCESS:
      case MessageType.REQUEST_FAILURE:
        // The reply to a keepalive probe, which has already counted as received bytes.
        return;
      case MessageType.CHANNEL_OPEN:
        return this.refuseChannel(message);
      default:
        throw new SshProtocolError(`Message type ${type} is invalid after authentication`);
    }
  }

  private handleChannelMessage(message: SshMessage): void {
    const localId = message.readUint32();
    const channel = this.channels.get(localId);
    if (!channel) throw new SshProtocolError(`Message type ${message.type} names unknown channel ${localId}`);
    channel.handleMessage(message);
    if (message.type === MessageType.CHANNEL_CLOSE || message.type === MessageType.CHANNEL_OPEN_FAILURE) {
      this.channels.delete(localId);
    }
  }

  /** The client requests no forwarding, so the server has no reason to open a channel. */
  private refuseChannel(message: SshMessage): void {
    message.readString(); // Channel type
    const numbers = [message.readUint32(), OPEN_ADMINISTRATIVELY_PROHIBITED].map(encodeUint32);
    this.transport.sendMessage(
      encodeMessage(MessageType.CHANNEL_OPEN_FAILURE, ...numbers, encodeString(''), encodeString('')),
    );
  }
}
