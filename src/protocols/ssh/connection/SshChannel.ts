import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { BufferedByteStream } from '../../BufferedByteStream';
import { encodeBoolean, encodeMessage, encodeString, encodeUint32 } from '../encoding';
import { MessageType } from '../MessageType';
import { SshError, SshProtocolError } from '../SshError';
import type { SshMessage } from '../SshMessage';
import { ReceiveWindow } from './ReceiveWindow';

interface ChannelOptions {
  type: 'session' | 'direct-tcpip';
  localId: number;
  sendMessage: (payload: Uint8Array) => void;
  onStderr?: (bytes: Uint8Array) => void;
}

interface PendingReply {
  resolve(): void;
  reject(error: Error): void;
}

const MAX_DATA_BYTES = 32_768;
const MAX_WINDOW_BYTES = 2 ** 32 - 1;
/** Encrypting this many packets takes about 30 ms on Hermes. */
const PACKETS_PER_TIME_SLICE = 4;

/** One channel of RFC 4254 section 5, with at most one request outstanding. */
export class SshChannel {
  /** Closing it discards data that the server's window has not admitted yet. */
  readonly stream = new BufferedByteStream({ write: (bytes) => this.queueData(bytes), close: () => this.sendClose() });

  private readonly receiveWindow = new ReceiveWindow();
  /** `null` until the server confirms the channel. */
  private remote: { id: number; windowByteCount: number; maxDataByteCount: number } | null = null;
  private pendingReply: PendingReply | null = null;
  private pendingData: Uint8Array[] = [];
  private isFlushScheduled = false;
  private isCloseSent = false;

  constructor(private readonly options: ChannelOptions) {}

  open(...typeFields: Uint8Array[]): Promise<void> {
    const { type, localId, sendMessage } = this.options;
    const numbers = [localId, this.receiveWindow.availableByteCount, MAX_DATA_BYTES].map(encodeUint32);
    sendMessage(encodeMessage(MessageType.CHANNEL_OPEN, encodeString(type), ...numbers, ...typeFields));
    return this.waitForReply();
  }

  /** RFC 4254 section 6.5. */
  startProgram(requestType: 'exec' | 'subsystem', argument: string): Promise<void> {
    if (this.isCloseSent)
      return Promise.reject(new SshError('requestRefused', 'The channel closed before the request'));
    this.send(MessageType.CHANNEL_REQUEST, encodeString(requestType), encodeBoolean(true), encodeString(argument));
    return this.waitForReply();
  }

  handleMessage(message: SshMessage): void {
    if (!this.remote) return this.handleOpenReply(message);
    switch (message.type) {
      case MessageType.CHANNEL_DATA:
        return this.stream.emitData(this.receiveData(message));
      case MessageType.CHANNEL_EXTENDED_DATA: {
        message.readUint32(); // The only data type is stderr.
        const bytes = this.receiveData(message);
        return this.options.onStderr?.(bytes);
      }
      case MessageType.CHANNEL_WINDOW_ADJUST:
        this.remote.windowByteCount += message.readUint32();
        if (this.remote.windowByteCount > MAX_WINDOW_BYTES) throw new SshProtocolError('The send window overflowed');
        return this.flushData();
      case MessageType.CHANNEL_EOF:
        // A forwarded connection closes only after both sides have ended, and a ByteStream has no half-closed state.
        if (this.options.type === 'direct-tcpip') this.stream.close();
        return;
      case MessageType.CHANNEL_CLOSE:
        return this.stream.close();
      case MessageType.CHANNEL_REQUEST:
        message.readString(); // Request type
        if (message.readBoolean()) this.send(MessageType.CHANNEL_FAILURE);
        return;
      case MessageType.CHANNEL_SUCCESS:
        return this.takePendingReply()?.resolve();
      case MessageType.CHANNEL_FAILURE:
        // The channel is useless without its program, and closing it rejects the request.
        return this.stream.close();
      default:
        throw new SshProtocolError(`Message type ${message.type} is invalid on an open channel`);
    }
  }

  /** Ends the channel without a message, because the connection has ended. */
  abort(error: SshError): void {
    this.isCloseSent = true;
    this.takePendingReply()?.reject(error);
    this.stream.emitClose(error);
  }

  private handleOpenReply(message: SshMessage): void {
    if (message.type === MessageType.CHANNEL_OPEN_FAILURE) {
      const reasonCode = message.readUint32();
      const serverText = message.readText();
      return this.abort(new SshError('requestRefused', `Open failed with reasonCode ${reasonCode}`, { serverText }));
    }
    message.assertType(MessageType.CHANNEL_OPEN_CONFIRMATION);
    this.remote = {
      id: message.readUint32(),
      windowByteCount: message.readUint32(),
      maxDataByteCount: Math.min(message.readUint32(), MAX_DATA_BYTES),
    };
    if (this.remote.maxDataByteCount === 0) throw new SshProtocolError('The maximum packet size is 0');
    this.takePendingReply()?.resolve();
  }

  private receiveData(message: SshMessage): Uint8Array {
    const bytes = message.readString();
    const grantByteCount = this.receiveWindow.consumeBytes(bytes.length);
    if (grantByteCount > 0) this.send(MessageType.CHANNEL_WINDOW_ADJUST, encodeUint32(grantByteCount));
    return bytes;
  }

  private queueData(bytes: Uint8Array): void {
    this.pendingData.push(bytes);
    this.flushData();
  }

  private flushData(): void {
    const { remote } = this;
    if (!remote || this.isFlushScheduled) return;
    for (let packetCount = 0; packetCount < PACKETS_PER_TIME_SLICE; packetCount += 1) {
      const [bytes] = this.pendingData;
      if (!bytes || remote.windowByteCount === 0) return;
      const byteCount = Math.min(bytes.length, remote.windowByteCount, remote.maxDataByteCount);
      if (byteCount === bytes.length) this.pendingData.shift();
      else this.pendingData[0] = bytes.subarray(byteCount);
      remote.windowByteCount -= byteCount;
      this.send(MessageType.CHANNEL_DATA, encodeString(bytes.subarray(0, byteCount)));
    }
    this.isFlushScheduled = true;
    void yieldToEventLoop().then(() => {
      this.isFlushScheduled = false;
      this.flushData();
    });
  }

  private sendClose(): void {
    this.send(MessageType.CHANNEL_CLOSE);
    this.isCloseSent = true;
    this.pendingData = [];
    this.takePendingReply()?.reject(new SshError('requestRefused', 'The server refused the channel request'));
  }

  private send(messageType: number, ...fields: Uint8Array[]): void {
    if (!this.remote || this.isCloseSent) return;
    this.options.sendMessage(encodeMessage(messageType, encodeUint32(this.remote.id), ...fields));
  }

  private waitForReply(): Promise<void> {
    return new Promise((resolve, reject) => (this.pendingReply = { resolve, reject }));
  }

  private takePendingReply(): PendingReply | null {
    const { pendingReply } = this;
    this.pendingReply = null;
    return pendingReply;
  }
}
