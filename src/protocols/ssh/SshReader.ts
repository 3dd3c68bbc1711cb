import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';

import { MAX_RSA_MODULUS_BITS } from '@/constants/limits';

import { SshProtocolError } from './SshError';

/** BigInt conversion takes quadratic time, and no value is larger than an RSA modulus with its sign byte. */
const MAX_MPINT_BYTES = MAX_RSA_MODULUS_BITS / 8 + 1;

/** Reads the data types of RFC 4251 section 5. Byte results are views of the input. */
export class SshReader {
  private readonly view: DataView;
  private offset = 0;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readByte(): number {
    return this.view.getUint8(this.advanceOffset(1));
  }

  readBoolean(): boolean {
    return this.readByte() !== 0;
  }

  readUint32(): number {
    return this.view.getUint32(this.advanceOffset(4));
  }

  readBytes(byteCount: number): Uint8Array {
    const start = this.advanceOffset(byteCount);
    return this.bytes.subarray(start, start + byteCount);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.bytes.length - this.offset);
  }

  readString(): Uint8Array {
    return this.readBytes(this.readUint32());
  }

  readText(): string {
    return utf8toStringLoose(this.readString());
  }

  readNameList(): string[] {
    const names = this.readText();
    return names === '' ? [] : names.split(',');
  }

  /** No supported algorithm has a negative mpint, so one is an error. */
  readMpint(): bigint {
    const bytes = this.readString();
    if (bytes.length > MAX_MPINT_BYTES) {
      throw new SshProtocolError(`mpint length ${bytes.length} exceeds MAX_MPINT_BYTES ${MAX_MPINT_BYTES}`);
    }
    if ((bytes[0] ?? 0) >= 0x80) throw new SshProtocolError('mpint is negative');
    return bytesToNumberBE(bytes);
  }

  assertEnd(): void {
    if (this.offset !== this.bytes.length) {
      throw new SshProtocolError(`${this.bytes.length - this.offset} unexpected bytes follow offset ${this.offset}`);
    }
  }

  private advanceOffset(byteCount: number): number {
    const start = this.offset;
    if (byteCount > this.bytes.length - start) {
      throw new SshProtocolError(`byteCount ${byteCount} at offset ${start} exceeds length ${this.bytes.length}`);
    }
    this.offset += byteCount;
    return start;
  }
}
