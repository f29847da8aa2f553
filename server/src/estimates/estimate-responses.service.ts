import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { JobNotifier } from '../jobs/job-notifier.service.js';
import { type JobRow, lockJobById, publishJobChange } from '../jobs/jobs.repository.js';
import { listStageEvents } from '../jobs/stage-events.repository.js';
import { StageRecorder } from '../jobs/stage-recorder.service.js';
import type { Stage } from '../jobs/stage-rules.js';
import { listStaffAtLocations } from '../staff/staff.repository.js';
import { listExcessDiscounts } from './estimate-rules.js';
import { findEstimate, getJobPricing, storeEstimateResponse } from './estimates.repository.js';
import type { Estimate, EstimateResponse, RecordedResponse } from './estimates.schemas.js';
import { declineLineItems, replaceLineStatus } from './line-items.repository.js';

interface Responder {
  channel: Estimate['responseChannel'];
  userId: string | null;
  /** Absent when the customer answers. */
  staffName?: string;
  canAccessJob(job: JobRow): boolean;
}

@Injectable()
export class EstimateResponsesService {
  constructor(
    private readonly clock: Clock,
    private readonly idempotencyService: IdempotencyService,
    private readonly jobNotifier: JobNotifier,
    private readonly stageRecorder: StageRecorder,
  ) {}

  respondAsStaff(
    staff: Staff,
    estimateId: string,
    response: RecordedResponse,
    idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.recordResponse(estimateId, response, idempotencyKey, {
      channel: response.responseChannel,
      userId: staff.userId,
      staffName: staff.name,
      canAccessJob: (job) => staff.locationIds.includes(job.locationId),
    });
  }

  respondAsOwner(
    userId: string,
    estimateId: string,
    response: EstimateResponse,
    idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.recordResponse(estimateId, response, idempotencyKey, {
      channel: 'app',
      userId,
      canAccessJob: (job) => job.ownerUserId === userId,
    });
  }

  respondByLink(
    trackedJobId: string,
    estimateId: string,
    response: EstimateResponse,
    idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.recordResponse(estimateId, response, idempotencyKey, {
      channel: 'link',
      userId: null,
      canAccessJob: (job) => job.id === trackedJobId,
    });
  }

  private recordResponse(
    estimateId: string,
    { status }: EstimateResponse,
    idempotencyKey: IdempotencyKey,
    responder: Responder,
  ): Promise<Estimate> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const job = await this.lockJobOfPendingEstimate(client, estimateId, responder);
      const byName = responder.staffName ?? job.customerName;
      const response = { status, responseChannel: responder.channel, respondedByName: byName };
      const estimate = await storeEstimateResponse(
        client,
        estimateId,
        response,
        this.clock.getCurrentTime(),
      );
      await replaceLineStatus(client, job.id, 'sent', status);
      const stage = status === 'approved' ? 'in_progress' : await this.applyDecline(client, job);
      if (stage && job.stage === 'awaiting_approval') {
        await this.stageRecorder.recordStageChange(client, job, {
          stage,
          byUserId: responder.userId,
          byName,
        });
      }
      await this.notifyStaff(client, job, status, responder);
      await publishJobChange(client, job);
      return estimate;
    });
  }

  private async lockJobOfPendingEstimate(
    client: DatabaseClient,
    estimateId: string,
    responder: Responder,
  ): Promise<JobRow> {
    const { jobId, version } = requireFound(await findEstimate(client, estimateId), 'Estimate');
    const job = await lockJobById(client, jobId);
    if (!responder.canAccessJob(job)) {
      throw new ApiError('NOT_FOUND', 'Estimate not found');
    }
    // Read again, because the estimate may have changed while this transaction waited for the lock.
    const { status } = requireFound(await findEstimate(client, estimateId), 'Estimate');
    if (status !== 'sent') {
      throw new ApiError('ESTIMATE_NOT_PENDING', `Estimate version ${version} is ${status}`);
    }
    return job;
  }

  /** Returns the stage to resume after declined extra work. A declined first estimate has none. */
  private async applyDecline(client: DatabaseClient, job: JobRow): Promise<Stage | undefined> {
    const { lineItems, estimates } = await getJobPricing(client, job);
    await declineLineItems(
      client,
      listExcessDiscounts(lineItems).map((line) => line.id),
    );
    if (!estimates.some((estimate) => estimate.status === 'approved')) {
      return undefined;
    }
    const events = await listStageEvents(client, job.id);
    return events.find((event) => event.stage !== 'awaiting_approval')?.stage;
  }

  private async notifyStaff(
    client: DatabaseClient,
    job: JobRow,
    status: EstimateResponse['status'],
    responder: Responder,
  ): Promise<void> {
    const staffMembers = await listStaffAtLocations(client, job.garageId, [job.locationId]);
    const userIds = staffMembers
      .map((member) => member.userId)
      .filter((id) => id !== responder.userId);
    await this.jobNotifier.notifyStaff(client, job, userIds, {
      kind: `estimate_${status}`,
      text: `${job.customerName} ${status} the estimate.`,
    });
  }
}
