import { Z_BUF_ERROR, Z_OK, Z_SYNC_FLUSH, zlibInflate, zlibInflateInit, ZStream } from 'pako';

import { MAX_SSH_PACKET_BYTES } from '@/constants/limits';

import { SshProtocolError } from '../SshError';

/** RFC 4253 section 6.2: one zlib stream, flushed after each payload. */
export class PayloadInflater {
  private readonly stream = new ZStream();
  /** The extra byte distinguishes a payload of exactly the limit from a longer one. */
  private readonly output = new Uint8Array(MAX_SSH_PACKET_BYTES + 1);

  constructor() {
    zlibInflateInit(this.stream);
  }

  inflatePayload(compressedPayload: Uint8Array): Uint8Array {
    const { stream, output } = this;
    stream.input = compressedPayload;
    stream.next_in = 0;
    stream.avail_in = compressedPayload.length;
    stream.output = output;
    stream.next_out = 0;
    stream.avail_out = output.length;

    const status = zlibInflate(stream, Z_SYNC_FLUSH);
    if (status !== Z_OK && status !== Z_BUF_ERROR) throw new SshProtocolError(`zlib failed with status ${status}`);
    if (stream.next_out > MAX_SSH_PACKET_BYTES) {
      throw new SshProtocolError(`Inflated payload exceeds MAX_SSH_PACKET_BYTES ${MAX_SSH_PACKET_BYTES}`);
    }
    return output.slice(0, stream.next_out);
  }
}
