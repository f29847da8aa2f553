/** A burst ends when no further record has changed for this long. */
const BURST_TIMEOUT_MS = 2500;
const IMMEDIATE_RECORD_COUNT = 2;
const BATCH_RECORD_COUNT = 50;
const MAX_DELAY_MS = 10_000;

/**
 * Groups the changed IDs of one resource into batches. The first records of a burst are flushed
 * without delay, and the others at `BATCH_RECORD_COUNT`, after `MAX_DELAY_MS` or at its end.
 */
export class ChangeBatcher {
  private readonly pendingIds = new Set<string>();
  private readonly burstIds = new Set<string>();
  private flushTimer?: ReturnType<typeof setTimeout>;
  private burstTimer?: ReturnType<typeof setTimeout>;
  private maxDelayTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onFlush: (ids: string[]) => void) {}

  addChange(id: string): void {
    this.pendingIds.add(id);
    this.maxDelayTimer ??= setTimeout(() => this.scheduleFlush(), MAX_DELAY_MS);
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
    clearTimeout(this.maxDelayTimer);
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
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
    this.flushTimer = undefined;
    this.onFlush(ids);
  }
}
