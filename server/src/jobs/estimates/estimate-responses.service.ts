import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { listJobRecipientIds } from '../../garages/staff/staff.repository.js';
import { isStaffActor, type JobActor, lockEditableJob, lockJob } from '../job-access.js';
import { JobNotifier } from '../job-notifier.service.js';
import { getJobParties } from '../job-views.repository.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import { rejectUnacceptableQuote } from '../quotes/quote-guards.js';
import { StageRecorder } from '../stage-recorder.service.js';
import { isBeforeStage } from '../stage-rules.js';
import { snapshotJobTaxes } from '../taxes/job-taxes.repository.js';
import { approveLines } from '../work/approval-rules.js';
import type { JobWork } from '../work/group-rules.js';
import { getJobWork } from '../work/job-work.repository.js';
import { validateExpectedTotal } from '../work/limit-rules.js';
import { rejectUnpricedLines } from '../work/line-permission-rules.js';
import { isSent, isUnapproved } from '../work/line-rules.js';
import { createAnswerChange } from '../work/work-change-rules.js';
import { type Author, createDeclineMover, WorkWriter } from '../work/work-writer.service.js';
import { answerSentLines, createGroupFilter, createPartialApproval } from './answer-rules.js';
import {
  findPendingEstimate,
  hasNewWork,
  priceWork,
  requirePendingEstimate,
} from './estimate-rules.js';
import { findEstimate, insertEstimate, storeEstimateResponse } from './estimates.repository.js';
import type { DirectApproval, Estimate, EstimateResponse } from './estimates.schemas.js';

type Answer = Pick<Estimate, 'status' | 'responseChannel' | 'partialApproval'>;

async function getResponseAuthor(
  client: DatabaseClient,
  actor: JobActor,
  jobId: string,
): Promise<Author> {
  const name = isStaffActor(actor) ? actor.name : (await getJobParties(client, jobId)).customerName;
  return { userId: actor.userId, name };
}

/** Records estimate approvals and declines. */
@Injectable()
export class EstimateResponsesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobNotifier: JobNotifier,
    private readonly stageRecorder: StageRecorder,
    private readonly workWriter: WorkWriter,
  ) {}

  respondToEstimate(
    actor: JobActor,
    estimateId: string,
    response: EstimateResponse & Pick<Estimate, 'responseChannel'>,
  ): Promise<Estimate> {
    return this.database.runTransaction(actor, async (client) => {
      const { jobId } = requireFound(await findEstimate(client, estimateId), 'estimate', {
        estimateId,
      });
      const job = await lockJob(client, actor, jobId, {
        resourceName: 'estimate',
        lookup: { estimateId },
      });
      const work = await getJobWork(client, job);
      const estimate = requirePendingEstimate(work, estimateId);
      const isApproved = response.status === 'approved';
      if (isApproved) {
        await rejectUnacceptableQuote(client, job);
      }
      const partialApproval = isApproved ? createPartialApproval(work, estimate, response) : null;
      const responseFields = { ...response, partialApproval };
      const author = await getResponseAuthor(client, actor, jobId);
      const lines = answerSentLines(work.lines, responseFields);
      await this.workWriter.saveLines(client, createDeclineMover(author), work.lines, lines);
      const answeredEstimate = await this.storeAnswer(
        client,
        author,
        job,
        estimateId,
        responseFields,
      );
      if (!isApproved) {
        await this.workWriter.resumeStage(client, author, job, work);
      }
      return answeredEstimate;
    });
  }

  /** Inserts a version with status `approved`, without an approval request. */
  recordDirectApproval(
    staff: Staff,
    jobId: string,
    { responseChannel, expectedTotal, ...selection }: DirectApproval,
  ): Promise<Estimate> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockEditableJob(client, staff, jobId);
      await rejectUnacceptableQuote(client, job);
      const work = await getJobWork(client, job);
      const isSelected = createGroupFilter(work, selection);
      rejectUnpricedLines(work.lines.filter(isUnapproved).filter(isSelected));
      const content = priceWork(work, isSelected);
      validateExpectedTotal('expectedTotal', expectedTotal, content.total);
      if (!hasNewWork(content)) {
        throw new ApiError(
          'NOTHING_TO_APPROVE',
          `jobId ${jobId} has no unapproved line in groupIds ${selection.groupIds?.join() ?? '(all)'}`,
        );
      }
      const version = { ...content, jobId, note: null, sentByName: staff.name, isNotified: false };
      const { id } = await insertEstimate(client, version, this.clock.getCurrentTime());
      const lines = approveLines(work.lines, isSelected);
      await this.workWriter.saveLines(client, createStockMover(staff), work.lines, lines);
      await snapshotJobTaxes(client, jobId, work.pricing);
      const responseFields = {
        status: 'approved',
        responseChannel,
        partialApproval: null,
      } as const;
      const estimate = await this.storeAnswer(client, staff, job, id, responseFields);
      await this.insertRemainderVersion(client, { ...work, lines });
      return estimate;
    });
  }

  /** Inserts a pending version with the lines that still have status `sent`. */
  private async insertRemainderVersion(client: DatabaseClient, work: JobWork): Promise<void> {
    const estimate = findPendingEstimate(work);
    const content = priceWork(work, isSent);
    if (estimate && hasNewWork(content)) {
      const version = { ...estimate, ...content, isNotified: false };
      await insertEstimate(client, version, this.clock.getCurrentTime());
    }
  }

  private async storeAnswer(
    client: DatabaseClient,
    { userId, name }: Author,
    job: JobRow,
    estimateId: string,
    responseFields: Answer,
  ): Promise<Estimate> {
    const { status, partialApproval } = responseFields;
    const response = { ...responseFields, respondedByName: name };
    const now = this.clock.getCurrentTime();
    const estimate = await storeEstimateResponse(client, estimateId, response, now);
    await recordChange(client, createAnswerChange(estimate));
    if (status === 'approved' && !job.isQuote && isBeforeStage(job.stage, 'in_progress')) {
      const change = { stage: 'in_progress', byUserId: userId, byName: name } as const;
      await this.stageRecorder.recordStageChange(client, job, change);
    }
    const { customerName } = await getJobParties(client, job.id);
    const staffUserIds = (await listJobRecipientIds(client, job)).filter((id) => id !== userId);
    await this.jobNotifier.notifyStaff(client, job, staffUserIds, {
      kind: `estimate_${status}`,
      text: `${customerName} ${partialApproval ? 'approved part of' : status} the ${job.isQuote ? 'quote' : 'estimate'}.`,
    });
    await publishJobChange(client, job);
    return estimate;
  }
}
