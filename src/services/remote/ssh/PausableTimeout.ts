/** A timeout that starts at construction and does not count the time that the user takes to answer. */
export class PausableTimeout {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private startedAt = 0;
  private isCancelled = false;

  constructor(
    private remainingMs: number,
    private readonly onTimeout: () => void,
  ) {
    this.resume();
  }

  async pauseDuring<Result>(operation: Promise<Result>): Promise<Result> {
    clearTimeout(this.timer);
    this.remainingMs -= Date.now() - this.startedAt;
    try {
      return await operation;
    } finally {
      if (!this.isCancelled) this.resume();
    }
  }

  cancel(): void {
    this.isCancelled = true;
    clearTimeout(this.timer);
  }

  private resume(): void {
    this.startedAt = Date.now();
    this.timer = setTimeout(this.onTimeout, this.remainingMs);
  }
}
