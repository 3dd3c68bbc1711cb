interface KeepaliveTarget {
  getReceivedByteCount(): number;
  sendProbe(): void;
  onTimeout(): void;
}

const PROBE_TICK_COUNT = 3;
const TIMEOUT_TICK_COUNT = 5;

/**
 * Probes a silent connection, and reports one that stays silent. It counts timer ticks instead of elapsed time, so a
 * suspended app does not mistake its own pause for the server's silence.
 */
export class KeepaliveMonitor {
  private timer: ReturnType<typeof setInterval> | undefined;
  private silentTickCount = 0;
  private lastByteCount = 0;

  constructor(
    private readonly target: KeepaliveTarget,
    private readonly intervalMs = 5000,
  ) {
    this.restartTimer();
  }

  /** Repeated calls do not postpone the timeout of an unanswered probe. */
  probeNow(): void {
    this.detectActivity();
    if (this.silentTickCount >= PROBE_TICK_COUNT) return;
    this.silentTickCount = PROBE_TICK_COUNT;
    this.restartTimer();
    this.target.sendProbe();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private restartTimer(): void {
    this.stop();
    this.timer = setInterval(() => this.handleTick(), this.intervalMs);
  }

  private detectActivity(): boolean {
    const byteCount = this.target.getReceivedByteCount();
    if (byteCount === this.lastByteCount) return false;
    this.lastByteCount = byteCount;
    this.silentTickCount = 0;
    return true;
  }

  private handleTick(): void {
    if (this.detectActivity()) return;
    this.silentTickCount += 1;
    if (this.silentTickCount === PROBE_TICK_COUNT) this.target.sendProbe();
    if (this.silentTickCount === TIMEOUT_TICK_COUNT) this.target.onTimeout();
  }
}
