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
import { listLocationUserIds } from '../staff/staff.repository.js';
import { listActiveLines, listExcessDiscounts } from './estimate-rules.js';
import { findEstimate, listEstimates, storeEstimateResponse } from './estimates.repository.js';
import type { Estimate, EstimateResponse, RecordedResponse } from './estimates.schemas.js';
import { type EstimateScope, requireEstimateAccess } from './job-guards.js';
import { listLineItems, replaceLineStatus, updateLineStatus } from './line-items.repository.js';
import { createPartialApproval } from './partial-approval-rules.js';

interface Responder {
  channel: Estimate['responseChannel'];
  userId: string | null;
  /** Absent when the customer answers. */
  staffName?: string;
  scope: EstimateScope;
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
      scope: staff,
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
      scope: { ownerUserId: userId },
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
      scope: { trackedJobId },
    });
  }

  private recordResponse(
    estimateId: string,
    { status, ...selection }: EstimateResponse,
    idempotencyKey: IdempotencyKey,
    responder: Responder,
  ): Promise<Estimate> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const { job, sentEstimate } = await this.lockPendingEstimate(client, estimateId, responder);
      const partialApproval =
        status === 'approved' ? createPartialApproval(sentEstimate, selection) : null;
      const byName = responder.staffName ?? job.customerName;
      const response = {
        status,
        responseChannel: responder.channel,
        respondedByName: byName,
        partialApproval,
      };
      const estimate = await storeEstimateResponse(
        client,
        estimateId,
        response,
        this.clock.getCurrentTime(),
      );
      await updateLineStatus(client, partialApproval?.declinedLineIds ?? [], 'declined');
      await replaceLineStatus(client, job.id, 'sent', status);
      await this.declineExcessDiscounts(client, job);
      const stage =
        status === 'approved' ? 'in_progress' : await this.findResumedStage(client, job);
      if (stage && job.stage === 'awaiting_approval') {
        await this.stageRecorder.recordStageChange(client, job, {
          stage,
          byUserId: responder.userId,
          byName,
        });
      }
      await this.notifyStaff(client, job, estimate, responder);
      await publishJobChange(client, job);
      return estimate;
    });
  }

  private async lockPendingEstimate(
    client: DatabaseClient,
    estimateId: string,
    responder: Responder,
  ): Promise<{ job: JobRow; sentEstimate: Estimate }> {
    const { jobId, version } = requireFound(await findEstimate(client, estimateId), 'Estimate');
    const job = await lockJobById(client, jobId);
    requireEstimateAccess(job, responder.scope);
    // Read again, because the estimate may have changed while this transaction waited for the lock.
    const sentEstimate = requireFound(await findEstimate(client, estimateId), 'Estimate');
    if (sentEstimate.status !== 'sent') {
      throw new ApiError(
        'ESTIMATE_NOT_PENDING',
        `Estimate version ${version} is ${sentEstimate.status}`,
      );
    }
    return { job, sentEstimate };
  }

  private async declineExcessDiscounts(client: DatabaseClient, job: JobRow): Promise<void> {
    const discounts = listExcessDiscounts(listActiveLines(await listLineItems(client, job.id)));
    const discountIds = discounts.map((line) => line.id);
    await updateLineStatus(client, discountIds, 'declined');
  }

  /** Returns the stage to resume after declined extra work. A declined first estimate has none. */
  private async findResumedStage(client: DatabaseClient, job: JobRow): Promise<Stage | undefined> {
    const estimates = await listEstimates(client, job.id);
    if (!estimates.some((estimate) => estimate.status === 'approved')) {
      return undefined;
    }
    const events = await listStageEvents(client, job.id);
    return events.find((event) => event.stage !== 'awaiting_approval')?.stage;
  }

  private async notifyStaff(
    client: DatabaseClient,
    job: JobRow,
    { status, partialApproval }: Estimate,
    responder: Responder,
  ): Promise<void> {
    const userIds = (await listLocationUserIds(client, job)).filter(
      (id) => id !== responder.userId,
    );
    await this.jobNotifier.notifyStaff(client, job, userIds, {
      kind: `estimate_${status}`,
      text: `${job.customerName} ${partialApproval ? 'approved part of' : status} the estimate.`,
    });
  }
}
