import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { StockMover } from '../../catalog/inventory/stock-rules.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { hasNewWork, priceWork } from '../estimates/estimate-rules.js';
import {
  insertEstimate,
  retractPendingEstimate,
  withdrawEstimate,
} from '../estimates/estimates.repository.js';
import { type Estimate, pricedWorkSchema } from '../estimates/estimates.schemas.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import { listStageEvents } from '../stage-events.repository.js';
import { StageRecorder } from '../stage-recorder.service.js';
import { listApprovedLines, listUnapprovedLines } from './approval-rules.js';
import { type JobWork, listEmptiedGroupIds } from './group-rules.js';
import { getJobWork } from './job-work.repository.js';
import { validateLineLimits } from './limit-rules.js';
import { deleteLineGroups, listLineGroups } from './line-groups.repository.js';
import { deleteLineItems, updateLineItems } from './line-items.repository.js';
import { isSent, type LineRow } from './line-rules.js';
import { PartUsageService } from './part-usage.service.js';
import { listApprovalChanges, listGroupDeletions, listLineChanges } from './work-change-rules.js';

/** The staff member or customer who causes a change. A tracking link has no `userId`. */
export interface Author {
  userId: string | null;
  name: string;
}

/** A decline can restore a higher `qty` of a used line, and must not fail for lack of stock. */
export function createDeclineMover({ name }: Author): StockMover {
  return { byName: name, isShortageAllowed: true };
}

/** Stores changes to a job's work with their effects. The caller holds the job's lock. */
@Injectable()
export class WorkWriter {
  constructor(
    private readonly clock: Clock,
    private readonly partUsageService: PartUsageService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  /** Stores the difference between `oldLines` and `newLines`, and deletes the groups that it empties. */
  async saveLines(
    client: DatabaseClient,
    mover: StockMover,
    oldLines: LineRow[],
    newLines: LineRow[],
  ): Promise<void> {
    await this.partUsageService.moveChangedStock(client, mover, oldLines, newLines);
    const changedLines = newLines.filter((line) => !oldLines.includes(line));
    const removedLines = oldLines.filter((line) => !newLines.some(({ id }) => id === line.id));
    await updateLineItems(client, changedLines);
    await deleteLineItems(client, removedLines);
    const groups = await listLineGroups(client, ...new Set(oldLines.map(({ jobId }) => jobId)));
    const deletedGroups = await deleteLineGroups(client, listEmptiedGroupIds(oldLines, newLines));
    const storedLines = newLines.filter(
      (line) => !deletedGroups.some(({ id }) => id === line.groupId),
    );
    await recordChange(
      client,
      ...listApprovalChanges(oldLines, storedLines),
      ...listLineChanges(groups, oldLines, storedLines),
      ...listGroupDeletions(deletedGroups),
    );
  }

  /** Call after every edit. Validates the limits, updates the pending version and publishes the change. */
  async publishWork(client: DatabaseClient, author: Author, job: JobRow): Promise<JobWork> {
    const work = await getJobWork(client, job);
    validateLineLimits(work);
    await publishJobChange(client, job);
    const [estimate] = work.estimates;
    if (estimate?.status === 'sent') {
      await this.updatePendingEstimate(client, author, job, work, estimate);
    } else if (estimate?.status === 'superseded' && listUnapprovedLines(work.lines).length === 0) {
      await withdrawEstimate(client, estimate.id);
      await this.resumeStage(client, author, job, work);
    } else {
      return work;
    }
    return getJobWork(client, job);
  }

  /** Restores the stage before `awaiting_approval` if the job has approved lines. */
  async resumeStage(
    client: DatabaseClient,
    { userId, name }: Author,
    job: JobRow,
    { lines }: JobWork,
  ): Promise<void> {
    if (job.stage !== 'awaiting_approval' || listApprovedLines(lines).length === 0) {
      return;
    }
    const events = await listStageEvents(client, job.id);
    const stage = events.find((event) => event.stage !== job.stage)?.stage ?? 'in_progress';
    await this.stageRecorder.recordStageChange(client, job, {
      stage,
      byUserId: userId,
      byName: name,
    });
  }

  /**
   * Replaces `estimate` without a notification if the new total is at most `estimate.total`.
   * Otherwise, supersedes it and resets its lines to status `draft`.
   */
  private async updatePendingEstimate(
    client: DatabaseClient,
    author: Author,
    job: JobRow,
    work: JobWork,
    estimate: Estimate,
  ): Promise<void> {
    const content = priceWork(work, isSent);
    if (!hasNewWork(content)) {
      await retractPendingEstimate(client, job.id, 'withdrawn');
      await this.resumeStage(client, author, job, work);
    } else if (content.total > estimate.total) {
      await retractPendingEstimate(client, job.id, 'superseded');
    } else if (!isDeepStrictEqual(content, pricedWorkSchema.parse(estimate))) {
      const version = { ...estimate, ...content, sentByName: author.name, isNotified: false };
      await insertEstimate(client, version, this.clock.getCurrentTime());
    }
  }
}
