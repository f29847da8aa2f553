import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/error-codes.js';
import { TaskRunner } from '../tasks/task-runner.service.js';
import { hashText } from '../tokens.js';
import {
  deleteExpiredHitCounts,
  deleteHitCount,
  incrementHitCounts,
} from './rate-limits.repository.js';

export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMinutes: number;
}

export interface HitCounter extends RateLimit {
  subject: string;
}

/** Hashed, so that the table holds no email, phone number or client address. */
function createCounterKey(limit: RateLimit, subject: string): string {
  return hashText(`${limit.name}:${subject}`);
}

/**
 * Fixed-window counters in PostgreSQL, shared by all processes.
 * Call it outside a transaction: it takes its own connection, so a hit survives a rollback.
 */
@Injectable()
export class RateLimitsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_expired_rate_limits', '20 * * * *', () =>
      deleteExpiredHitCounts(this.database, this.clock.getCurrentTime()),
    );
  }

  /** Returns whether this hit is within the limit. */
  async recordHit(limit: RateLimit, subject: string): Promise<boolean> {
    return (await this.recordHits([{ ...limit, subject }])) === undefined;
  }

  /** Returns the first of `counters` that the hit exceeds. The later ones do not count the hit. */
  async recordHits(counters: HitCounter[]): Promise<HitCounter | undefined> {
    const now = this.clock.getCurrentTime();
    const storedCounters = counters.map((counter) => ({
      key: createCounterKey(counter, counter.subject),
      maxHitCount: counter.maxHitCount,
      expiresAt: addMinutes(now, counter.windowMinutes),
    }));
    const acceptedCount = await incrementHitCounts(this.database, storedCounters, now);
    return counters[acceptedCount];
  }

  async enforceLimit(limit: RateLimit, subject: string, errorCode: ErrorCode): Promise<void> {
    if (!(await this.recordHit(limit, subject))) {
      throw new ApiError(
        errorCode,
        `Limit exceeded: ${limit.maxHitCount} ${limit.name} per ${limit.windowMinutes} min`,
      );
    }
  }

  resetLimit(limit: RateLimit, subject: string): Promise<void> {
    return deleteHitCount(this.database, createCounterKey(limit, subject));
  }
}
