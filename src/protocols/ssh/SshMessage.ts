import { SshProtocolError } from './SshError';
import { SshReader } from './SshReader';

/** A reader over one packet's payload, positioned after the message type. */
export class SshMessage extends SshReader {
  readonly type = this.readByte();

  assertType(expectedType: number): this {
    if (this.type !== expectedType) {
      throw new SshProtocolError(`Message type ${this.type} is not expectedType ${expectedType}`);
    }
    return this;
  }
}
