import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { lockOpenGarage } from '../garages/garages.repository.js';
import { JobNotifier } from '../jobs/job-notifier.service.js';
import {
  fixJobTaxRate,
  getJob,
  type JobRow,
  lockJob,
  publishJobChange,
} from '../jobs/jobs.repository.js';
import { StageRecorder } from '../jobs/stage-recorder.service.js';
import { canSendEstimate, createEstimateContent, listLinesToSend } from './estimate-rules.js';
import {
  findEstimate,
  getJobPricing,
  insertEstimate,
  retractPendingEstimate,
} from './estimates.repository.js';
import type {
  ApprovalPreview,
  Estimate,
  EstimateInput,
  LineSelection,
} from './estimates.schemas.js';
import { type EstimateScope, rejectInvoicedJob, requireEstimateAccess } from './job-guards.js';
import { updateLineStatus } from './line-items.repository.js';
import { calculateApproval } from './partial-approval-rules.js';

@Injectable()
export class EstimatesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly jobNotifier: JobNotifier,
    private readonly stageRecorder: StageRecorder,
  ) {}

  sendEstimate(
    staff: Staff,
    jobId: string,
    { note = null }: EstimateInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      await lockOpenGarage(client, staff.garageId);
      const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
      rejectInvoicedJob(job);
      const pricing = await getJobPricing(client, job);
      if (!canSendEstimate(pricing)) {
        throw new ApiError('NOTHING_TO_SEND', `Job ${job.number} has no draft line`);
      }
      await retractPendingEstimate(client, jobId, 'superseded');
      const lineIds = listLinesToSend(pricing).map((line) => line.id);
      await updateLineStatus(client, lineIds, 'sent');
      await fixJobTaxRate(client, job);
      await this.requestApproval(client, staff, job);
      const content = createEstimateContent(await getJobPricing(client, job));
      const estimate = { ...content, jobId, note, sentByName: staff.name };
      return insertEstimate(client, estimate, this.clock.getCurrentTime());
    });
  }

  async previewApproval(
    scope: EstimateScope,
    estimateId: string,
    selection: LineSelection,
  ): Promise<ApprovalPreview> {
    const estimate = requireFound(await findEstimate(this.database, estimateId), 'Estimate');
    requireEstimateAccess(await getJob(this.database, estimate.jobId), scope);
    return calculateApproval(estimate, selection);
  }

  private async requestApproval(client: DatabaseClient, staff: Staff, job: JobRow): Promise<void> {
    if (job.isOpen && job.stage !== 'awaiting_approval') {
      const author = { byUserId: staff.userId, byName: staff.name };
      return this.stageRecorder.recordStageChange(client, job, {
        ...author,
        stage: 'awaiting_approval',
      });
    }
    const text = `Job ${job.number} has a new estimate to approve.`;
    await this.jobNotifier.notifyCustomer(client, job, {
      kind: 'estimate_sent',
      text,
      smsText: text,
    });
    await publishJobChange(client, job);
  }
}
