import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { MAX_SSH_PACKET_BYTES } from '@/constants/limits';

import type { ByteStream } from '../../ByteStream';
import { SshProtocolError } from '../SshError';
import { PLAINTEXT_CIPHER, type PacketCipher } from './packetCiphers';
import type { StreamReader } from './StreamReader';

const LENGTH_BYTES = 4;
const MIN_PADDING_BYTES = 4;

/** The state of one direction of the binary packet protocol. */
class PacketDirection {
  cipher = PLAINTEXT_CIPHER;
  byteCountUnderKey = 0;
  private sequenceNumber = 0;

  /** Strict key exchange restarts the sequence numbers, so that no packet before NEWKEYS can shift them. */
  setCipher(cipher: PacketCipher, isStrict: boolean): void {
    this.cipher = cipher;
    this.byteCountUnderKey = 0;
    if (isStrict) this.sequenceNumber = 0;
  }

  getMisalignment(packetLength: number): number {
    return (packetLength + (this.cipher.isLengthAligned ? LENGTH_BYTES : 0)) % this.cipher.blockByteCount;
  }

  /** Returns the sequence number of the packet. */
  countPacket(packetLength: number): number {
    const { sequenceNumber } = this;
    this.sequenceNumber = (sequenceNumber + 1) >>> 0;
    this.byteCountUnderKey += packetLength;
    return sequenceNumber;
  }
}

/** The binary packet protocol of RFC 4253 section 6. */
export class PacketStream {
  readonly incoming = new PacketDirection();
  readonly outgoing = new PacketDirection();
  lastReceivedSequenceNumber = 0;

  constructor(
    private readonly reader: StreamReader,
    private readonly writer: Pick<ByteStream, 'write'>,
  ) {}

  writePayload(payload: Uint8Array): void {
    const { cipher } = this.outgoing;
    const misalignment = this.outgoing.getMisalignment(1 + payload.length + MIN_PADDING_BYTES);
    const paddingLength = MIN_PADDING_BYTES + ((cipher.blockByteCount - misalignment) % cipher.blockByteCount);
    const body = concatBytes(Uint8Array.of(paddingLength), payload, randomBytes(paddingLength));
    this.writer.write(cipher.encryptPacket(body, this.outgoing.countPacket(body.length)));
  }

  async readPayload(): Promise<Uint8Array> {
    const { cipher } = this.incoming;
    const lengthBytes = await this.reader.readBytes(LENGTH_BYTES);
    const packetLength = cipher.decryptLength(lengthBytes);
    if (packetLength > MAX_SSH_PACKET_BYTES) {
      throw new SshProtocolError(`packetLength ${packetLength} exceeds MAX_SSH_PACKET_BYTES ${MAX_SSH_PACKET_BYTES}`);
    }
    if (this.incoming.getMisalignment(packetLength) !== 0) {
      throw new SshProtocolError(`packetLength ${packetLength} is not aligned to ${cipher.blockByteCount} bytes`);
    }

    const bodyAndTag = await this.reader.readBytes(packetLength + cipher.tagByteCount);
    this.lastReceivedSequenceNumber = this.incoming.countPacket(packetLength);
    const body = cipher.decryptPacket(lengthBytes, bodyAndTag, this.lastReceivedSequenceNumber);
    const paddingLength = body[0] ?? 0;
    if (paddingLength < MIN_PADDING_BYTES || paddingLength >= packetLength - 1) {
      throw new SshProtocolError(`paddingLength ${paddingLength} is invalid for packetLength ${packetLength}`);
    }
    return body.subarray(1, packetLength - paddingLength);
  }
}
