import type { ProgressUpdate } from '../RemoteSession';

const FLUSH_INTERVAL_MS = 100;
const MAX_ACTIVITY_COUNT = 20;

/** Write-Progress is not throttled, so this passes on the latest update of each activity once an interval. */
export class ProgressCoalescer {
  private readonly pendingUpdates = new Map<number, ProgressUpdate>();
  private readonly visibleUpdates = new Map<number, ProgressUpdate>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onUpdate: (update: ProgressUpdate) => void) {}

  addUpdate(update: ProgressUpdate): void {
    this.pendingUpdates.set(update.activityId, update);
    if (this.timer === undefined) this.flushUpdates();
  }

  /** Scripts often end without `-Completed`. */
  completeActivities(): void {
    clearTimeout(this.timer);
    for (const update of this.visibleUpdates.values()) {
      this.onUpdate({ ...(this.pendingUpdates.get(update.activityId) ?? update), isCompleted: true });
    }
    this.visibleUpdates.clear();
    this.pendingUpdates.clear();
  }

  private flushUpdates(): void {
    this.timer = this.pendingUpdates.size === 0 ? undefined : setTimeout(() => this.flushUpdates(), FLUSH_INTERVAL_MS);
    for (const [activityId, update] of this.pendingUpdates) {
      const canAppear = !update.isCompleted && this.visibleUpdates.size < MAX_ACTIVITY_COUNT;
      if (!this.visibleUpdates.has(activityId) && !canAppear) continue;
      if (update.isCompleted) this.visibleUpdates.delete(activityId);
      else this.visibleUpdates.set(activityId, update);
      this.onUpdate(update);
    }
    this.pendingUpdates.clear();
  }
}
