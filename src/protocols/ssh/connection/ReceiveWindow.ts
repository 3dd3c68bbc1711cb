import { MAX_SSH_WINDOW_BYTES, MIN_SSH_WINDOW_BYTES } from '@/constants/limits';

import { SshProtocolError } from '../SshError';

const TARGET_BACKLOG_MS = 200;
const ADJUSTMENTS_PER_WINDOW = 8;

/**
 * A channel's receive window, RFC 4254 section 5.2. Everything that the window admits is delivered before the reply to
 * an interrupt, so its size follows the throughput: it holds about TARGET_BACKLOG_MS of data, whether the link or the
 * phone's processor is the limit.
 */
export class ReceiveWindow {
  availableByteCount = MIN_SSH_WINDOW_BYTES;

  private targetByteCount = MIN_SSH_WINDOW_BYTES;
  private sampleStartedAt = Date.now();
  private sampleByteCount = 0;

  /** Returns the number of bytes to grant the server now, which is often 0. */
  consumeBytes(byteCount: number): number {
    if (byteCount > this.availableByteCount) {
      throw new SshProtocolError(`byteCount ${byteCount} exceeds the window of ${this.availableByteCount} bytes`);
    }
    this.availableByteCount -= byteCount;
    this.sampleThroughput(byteCount);

    const grantByteCount = this.targetByteCount - this.availableByteCount;
    if (grantByteCount < this.targetByteCount / ADJUSTMENTS_PER_WINDOW) return 0;
    this.availableByteCount += grantByteCount;
    return grantByteCount;
  }

  private sampleThroughput(byteCount: number): void {
    this.sampleByteCount += byteCount;
    const elapsedMs = Date.now() - this.sampleStartedAt;
    if (elapsedMs < TARGET_BACKLOG_MS) return;
    const backlogByteCount = Math.round((this.sampleByteCount / elapsedMs) * TARGET_BACKLOG_MS);
    this.targetByteCount = Math.min(Math.max(backlogByteCount, MIN_SSH_WINDOW_BYTES), MAX_SSH_WINDOW_BYTES);
    this.sampleStartedAt += elapsedMs;
    this.sampleByteCount = 0;
  }
}
