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
  incrementHitCount,
  incrementSharedHitCount,
} from './rate-limits.repository.js';

export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMinutes: number;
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
    const now = this.clock.getCurrentTime();
    const expiresAt = addMinutes(now, limit.windowMinutes);
    const key = createCounterKey(limit, subject);
    return (await incrementHitCount(this.database, key, now, expiresAt)) <= limit.maxHitCount;
  }

  /**
   * Records a hit for `subject`, and returns null if it exceeds `limit`. Otherwise also records one
   * for `sharedSubject`, and returns that hit count.
   */
  recordSharedHit(
    limit: RateLimit,
    subject: string,
    sharedSubject: string,
  ): Promise<number | null> {
    const now = this.clock.getCurrentTime();
    const counter = {
      key: createCounterKey(limit, subject),
      maxHitCount: limit.maxHitCount,
      sharedKey: createCounterKey(limit, sharedSubject),
    };
    return incrementSharedHitCount(
      this.database,
      counter,
      now,
      addMinutes(now, limit.windowMinutes),
    );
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
