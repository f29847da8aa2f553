import { Injectable } from '@nestjs/common';
import { Config } from '../config.js';
import { ApiError } from '../errors/api-error.js';
import { FairQueue } from './fair-queue.js';
import { RateLimitsService } from './rate-limits.service.js';
import { WORK_LIMITS, WORK_SLOT_COUNT, type WorkKind } from './work-limits.js';

/** An account, or a job's tracking link. The tenant is `garageId`, or else the requester itself. */
export type Requester = ({ userId: string } | { userId: null; jobId: string }) & {
  garageId?: string;
};

/** Limits CPU-intensive work: its rate per requester, and its concurrency per tenant and process. */
@Injectable()
export class WorkLimiter {
  private readonly queues: Record<WorkKind, FairQueue> = {
    imports: new FairQueue(WORK_SLOT_COUNT),
    pdfs: new FairQueue(WORK_SLOT_COUNT),
    images: new FairQueue(WORK_SLOT_COUNT),
  };

  constructor(
    private readonly config: Config,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  /** Call it outside a transaction, because it waits for a slot. */
  async runOperation<Result>(
    kind: WorkKind,
    requester: Requester,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const { maxTenantOperationCount, maxOperationCount, errorCode } = WORK_LIMITS[kind];
    const requesterId = requester.userId === null ? requester.jobId : requester.userId;
    const rateLimit = { name: kind, maxHitCount: this.config.workRates[kind], windowMinutes: 1 };
    await this.rateLimitsService.enforceLimit(rateLimit, requesterId, errorCode);

    const queue = this.queues[kind];
    const tenantId = requester.garageId ?? requesterId;
    if (queue.countTenantOperations(tenantId) >= maxTenantOperationCount) {
      const message = `Limit exceeded: ${maxTenantOperationCount} pending ${kind} per garage or owner`;
      throw new ApiError(errorCode, message);
    }
    if (queue.countAllOperations() >= maxOperationCount) {
      const message = `Limit exceeded: ${maxOperationCount} pending ${kind} per process`;
      throw new ApiError('SERVICE_UNAVAILABLE', message);
    }
    return queue.runOperation(tenantId, operation);
  }
}
