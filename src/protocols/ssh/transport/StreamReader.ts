import { MAX_SSH_BUFFERED_BYTES } from '@/constants/limits';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { ByteStream } from '../../ByteStream';
import { SshError, SshProtocolError } from '../SshError';

/** The longest that buffered input is processed before renders and touch events get a turn. */
const TIME_SLICE_MS = 30;

/** Turns a ByteStream's events into awaitable reads, for one consumer. Input that precedes a close stays readable. */
export class StreamReader {
  /** Resolves when the stream has closed. */
  readonly closed: Promise<SshError>;
  receivedByteCount = 0;

  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;
  private closeError: SshError | null = null;
  private resumeRead: (() => void) | null = null;
  private sliceStartedAt = Date.now();

  constructor(private readonly stream: ByteStream) {
    this.closed = new Promise((resolve) => {
      stream.setListener({
        onData: (bytes) => this.appendChunk(bytes),
        onClose: (cause) => {
          this.closeError ??= new SshError('connectionLost', 'The byte stream closed', { cause });
          this.resumeRead?.();
          resolve(this.closeError);
        },
      });
    });
  }

  /** Returns a copy, which starts at offset 0 of its buffer as the ciphers' fast paths need. */
  async readBytes(byteCount: number): Promise<Uint8Array> {
    if (this.bufferedByteCount >= byteCount && Date.now() - this.sliceStartedAt > TIME_SLICE_MS) {
      await yieldToEventLoop();
      this.sliceStartedAt = Date.now();
    }
    while (this.bufferedByteCount < byteCount) {
      if (this.closeError) throw this.closeError;
      await new Promise<void>((resolve) => (this.resumeRead = resolve));
      this.sliceStartedAt = Date.now();
    }
    return this.takeBytes(byteCount);
  }

  /** Closes the stream and discards its input. Pending and later reads reject with `error`. */
  abort(error: SshError): void {
    this.closeError = error;
    this.chunks = [];
    this.bufferedByteCount = 0;
    this.stream.close();
  }

  private appendChunk(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.bufferedByteCount += bytes.length;
    this.receivedByteCount += bytes.length;
    if (this.bufferedByteCount > MAX_SSH_BUFFERED_BYTES) {
      this.abort(new SshProtocolError(`Unprocessed input exceeds MAX_SSH_BUFFERED_BYTES ${MAX_SSH_BUFFERED_BYTES}`));
    }
    this.resumeRead?.();
  }

  private takeBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    let consumedChunkCount = 0;
    for (const chunk of this.chunks) {
      const missingByteCount = byteCount - offset;
      if (chunk.length > missingByteCount) {
        bytes.set(chunk.subarray(0, missingByteCount), offset);
        this.chunks[consumedChunkCount] = chunk.subarray(missingByteCount);
        break;
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
      consumedChunkCount += 1;
    }
    this.chunks.splice(0, consumedChunkCount);
    this.bufferedByteCount -= byteCount;
    return bytes;
  }
}
