const RATE_WINDOW_MS = 5000;
const INTERVAL_PER_RECORD_MS = 500;
const MAX_INTERVAL_MS = 5000;

/**
 * Groups the changed IDs of one resource into batches. An isolated change is flushed without delay.
 * The minimum interval between batches grows with the number of records that changed recently.
 */
export class ChangeBatcher {
  private readonly pendingIds = new Set<string>();
  private readonly changeTimeById = new Map<string, number>();
  private nextFlushTime = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onFlush: (ids: string[]) => void) {}

  addChange(id: string): void {
    this.pendingIds.add(id);
    this.changeTimeById.set(id, Date.now());
    const delayMs = Math.max(0, Math.min(this.nextFlushTime - Date.now(), MAX_INTERVAL_MS));
    this.timer ??= setTimeout(() => this.flushBatch(), delayMs);
  }

  close(): void {
    clearTimeout(this.timer);
  }

  private flushBatch(): void {
    const now = Date.now();
    for (const [id, changeTime] of this.changeTimeById) {
      if (now - changeTime > RATE_WINDOW_MS) {
        this.changeTimeById.delete(id);
      }
    }
    const intervalMs = (this.changeTimeById.size - 1) * INTERVAL_PER_RECORD_MS;
    this.nextFlushTime = now + Math.min(intervalMs, MAX_INTERVAL_MS);
    const ids = [...this.pendingIds];
    this.pendingIds.clear();
    this.timer = undefined;
    this.onFlush(ids);
  }
}
