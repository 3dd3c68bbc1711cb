import { toHex } from '@exodus/bytes/hex.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';

import { SshReader } from '../SshReader';
import { KeyFileError } from './KeyFileError';

export const DerTag = {
  INTEGER: 0x02,
  OCTET_STRING: 0x04,
  OBJECT_IDENTIFIER: 0x06,
  SEQUENCE: 0x30,
  EXPLICIT_0: 0xa0,
} as const;

/** Reads consecutive ASN.1 DER elements of the types that key files use. */
export class DerReader {
  constructor(private remainingBytes: Uint8Array) {}

  hasTag(tag: number): boolean {
    return this.remainingBytes[0] === tag;
  }

  readSequence(tag: number = DerTag.SEQUENCE): DerReader {
    return new DerReader(this.readContent(tag));
  }

  readInteger(): bigint {
    return bytesToNumberBE(this.readContent(DerTag.INTEGER));
  }

  readOctetString(): Uint8Array {
    return this.readContent(DerTag.OCTET_STRING);
  }

  /** Returns the content bytes in hex, since identifiers are only compared. */
  readObjectIdentifier(): string {
    return toHex(this.readContent(DerTag.OBJECT_IDENTIFIER));
  }

  private readContent(expectedTag: number): Uint8Array {
    const reader = new SshReader(this.remainingBytes);
    const tag = reader.readByte();
    if (tag !== expectedTag) throw new KeyFileError('malformed', `DER tag ${tag} is not expectedTag ${expectedTag}`);
    const lengthByte = reader.readByte();
    const length = lengthByte < 0x80 ? lengthByte : Number(bytesToNumberBE(reader.readBytes(lengthByte - 0x80)));
    const content = reader.readBytes(length);
    this.remainingBytes = reader.readRemainingBytes();
    return content;
  }
}
