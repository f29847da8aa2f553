/** A burst ends when no further record has changed for this long. */
const BURST_TIMEOUT_MS = 2500;
const IMMEDIATE_RECORD_COUNT = 2;
const BATCH_RECORD_COUNT = 50;

/**
 * Groups the changed IDs of one resource into batches. The first records of a burst are flushed
 * without delay and the others by count, so the number of batches is independent of its duration.
 */
export class ChangeBatcher {
  private readonly pendingIds = new Set<string>();
  private readonly burstIds = new Set<string>();
  private flushTimer?: ReturnType<typeof setTimeout>;
  private burstTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onFlush: (ids: string[]) => void) {}

  addChange(id: string): void {
    this.pendingIds.add(id);
    if (!this.burstIds.has(id)) {
      this.burstIds.add(id);
      clearTimeout(this.burstTimer);
      this.burstTimer = setTimeout(() => this.endBurst(), BURST_TIMEOUT_MS);
    }
    if (
      this.burstIds.size <= IMMEDIATE_RECORD_COUNT ||
      this.pendingIds.size >= BATCH_RECORD_COUNT
    ) {
      this.scheduleFlush();
    }
  }

  /** Flushes in the next task, so that the changes of the current task form one batch. */
  scheduleFlush(): void {
    this.flushTimer ??= setTimeout(() => this.flushBatch(), 0);
  }

  close(): void {
    clearTimeout(this.flushTimer);
    clearTimeout(this.burstTimer);
  }

  private endBurst(): void {
    this.burstIds.clear();
    if (this.pendingIds.size > 0) {
      this.scheduleFlush();
    }
  }

  private flushBatch(): void {
    const ids = [...this.pendingIds];
    this.pendingIds.clear();
    this.flushTimer = undefined;
    this.onFlush(ids);
  }
}
