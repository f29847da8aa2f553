import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Page } from '../../common/pagination.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { type JobActor, lockEditableJob, requireJob } from '../job-access.js';
import { JobNotifier } from '../job-notifier.service.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import type { Job } from '../jobs.schemas.js';
import { JobsService } from '../jobs.service.js';
import { rejectUnacceptableQuote } from '../quotes/quote-guards.js';
import { StageRecorder } from '../stage-recorder.service.js';
import { snapshotJobTaxes } from '../taxes/job-taxes.repository.js';
import { getJobWork } from '../work/job-work.repository.js';
import { updateLineItems } from '../work/line-items.repository.js';
import { rejectUnpricedLines } from '../work/line-permission-rules.js';
import { isUnapproved, type LineRow } from '../work/line-rules.js';
import { WorkWriter } from '../work/work-writer.service.js';
import { listRevisedLines } from './answer-rules.js';
import { canSendEstimate, priceWork, shouldAwaitApproval } from './estimate-rules.js';
import type { EstimateQuery } from './estimate-versions.schemas.js';
import { getEstimatePage, insertEstimate } from './estimates.repository.js';
import type { Estimate, EstimateInput, PricedWork } from './estimates.schemas.js';

/** Sends and revises estimates. */
@Injectable()
export class EstimatesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobNotifier: JobNotifier,
    private readonly jobsService: JobsService,
    private readonly stageRecorder: StageRecorder,
    private readonly workWriter: WorkWriter,
  ) {}

  async listEstimates(
    actor: JobActor,
    jobId: string,
    query: EstimateQuery,
  ): Promise<Page<Estimate>> {
    await requireJob(this.database, actor, jobId);
    return getEstimatePage(this.database, jobId, query);
  }

  sendEstimate(staff: Staff, jobId: string, { note = null }: EstimateInput): Promise<Estimate> {
    return this.database.runTransaction(staff, async (client) => {
      await lockOpenGarage(client, staff.garageId);
      const job = await lockEditableJob(client, staff, jobId);
      await rejectUnacceptableQuote(client, job);
      const work = await getJobWork(client, job);
      if (!canSendEstimate(work)) {
        throw new ApiError('NOTHING_TO_SEND', `jobId ${jobId} has no unsent change`);
      }
      const sentLines = work.lines
        .filter(isUnapproved)
        .map((line): LineRow => ({ ...line, status: 'sent' }));
      rejectUnpricedLines(sentLines);
      await updateLineItems(client, sentLines);
      await snapshotJobTaxes(client, jobId, work.pricing);
      const content = priceWork(work, isUnapproved);
      await this.requestApproval(client, staff, job, content);
      const estimate = { ...content, jobId, note, sentByName: staff.name, isNotified: true };
      await recordChange(client, { entity: 'estimate', jobId, after: { total: content.total } });
      return insertEstimate(client, estimate, this.clock.getCurrentTime());
    });
  }

  reviseEstimate(staff: Staff, jobId: string): Promise<Job> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockEditableJob(client, staff, jobId);
      const work = await getJobWork(client, job);
      const revisedLines = listRevisedLines(work);
      if (revisedLines.length === 0) {
        const message = `The newest estimate of jobId ${jobId} has no declined line`;
        throw new ApiError('NOTHING_TO_REVISE', message);
      }
      const newLines = work.lines.map(
        (line) => revisedLines.find(({ id }) => id === line.id) ?? line,
      );
      await this.workWriter.saveLines(client, createStockMover(staff), work.lines, newLines);
      await this.workWriter.publishWork(client, staff, job);
      return this.jobsService.loadJob(client, staff, jobId);
    });
  }

  private async requestApproval(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    content: PricedWork,
  ): Promise<void> {
    if (!job.isQuote && shouldAwaitApproval(job.stage, content)) {
      const author = { byUserId: staff.userId, byName: staff.name };
      return this.stageRecorder.recordStageChange(client, job, {
        ...author,
        stage: 'awaiting_approval',
        estimateTotal: content.total,
      });
    }
    const text = job.isQuote
      ? `Your quote ${job.number} is ready to view.`
      : `Job ${job.number} has a new estimate to approve.`;
    await this.jobNotifier.notifyCustomer(client, job, {
      kind: 'estimate_sent',
      text,
      smsText: text,
      smsAmount: { label: 'Total', value: content.total },
    });
    await publishJobChange(client, job);
  }
}
