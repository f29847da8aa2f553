import pLimit, { type LimitFunction } from 'p-limit';
import type { Actor } from '../access/actor.js';
import { ApiError } from '../errors/api-error.js';

export const MAX_PARTITION_TRANSACTION_COUNT = 6;

interface Partition {
  limitConcurrency: LimitFunction;
  /** Running and waiting. */
  transactionCount: number;
}

/** A partition is a garage's staff, another account, a link, or all remaining callers and tasks. */
function getPartitionKey({ garageId, userId, linkKey }: Actor): string {
  return garageId ?? userId ?? (linkKey ? `link:${linkKey}` : 'system');
}

/** Limits each partition's share of the pool, so its retries on a locked row wait in memory. */
export class TransactionLimiter {
  private readonly partitions = new Map<string, Partition>();

  /** A `maxWaitMs` of 0 allows any wait. */
  constructor(private readonly maxWaitMs: number) {}

  async runLimited<Result>(actor: Actor, transaction: () => Promise<Result>): Promise<Result> {
    const key = getPartitionKey(actor);
    const partition = this.partitions.get(key) ?? {
      limitConcurrency: pLimit(MAX_PARTITION_TRANSACTION_COUNT),
      transactionCount: 0,
    };
    this.partitions.set(key, partition);
    partition.transactionCount += 1;
    const queuedAtMs = performance.now();
    try {
      return await partition.limitConcurrency(() => {
        this.checkWaitDuration(performance.now() - queuedAtMs);
        return transaction();
      });
    } finally {
      partition.transactionCount -= 1;
      if (partition.transactionCount === 0) {
        this.partitions.delete(key);
      }
    }
  }

  private checkWaitDuration(waitMs: number): void {
    if (this.maxWaitMs > 0 && waitMs > this.maxWaitMs) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `The wait for the caller's other transactions exceeded maxWaitMs ${this.maxWaitMs}`,
      );
    }
  }
}
