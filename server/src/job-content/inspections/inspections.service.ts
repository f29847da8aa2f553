import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import type { Page } from '../../common/pagination.js';
import { lockJob, requireJob } from '../../jobs/job-access.js';
import { JobNotifier } from '../../jobs/job-notifier.service.js';
import { publishJobChange } from '../../jobs/jobs.repository.js';
import type { JobQuery } from '../../jobs/jobs.schemas.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { rejectQuote } from '../../jobs/quotes/quote-guards.js';
import { insertLineGroup } from '../../jobs/work/line-groups.repository.js';
import type { LineItem } from '../../jobs/work/line-items.schemas.js';
import { LineItemsService } from '../../jobs/work/line-items.service.js';
import { getChecklist } from './checklists.repository.js';
import { formatRatingCounts } from './inspection-rules.js';
import {
  getInspection,
  insertInspectionItems,
  linkLineItem,
  listInspections,
  markInspectionShared,
  markUnratedItemsGood,
  updateInspectionItem,
} from './inspections.repository.js';
import type { Inspection, InspectionResult, JobCards } from './inspections.schemas.js';

const MAX_ITEMS_PER_JOB = 200;

/**
 * Locks the job, and copies the checklist for its first result. It also adds any of `itemNames` that
 * is missing, because an offline device may have used an earlier checklist.
 */
async function beginItemChange(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
  itemNames: string[],
): Promise<void> {
  const job = await lockJob(client, staff, jobId);
  rejectQuote(job);
  const { items } = await getInspection(client, jobId);
  const initialNames = items.length > 0 ? [] : (await getChecklist(client, job.garageId)).itemNames;
  const insertedCount = await insertInspectionItems(client, jobId, [...initialNames, ...itemNames]);
  const itemCount = items.length + insertedCount;
  if (itemCount > MAX_ITEMS_PER_JOB) {
    throw new ApiError('VALIDATION_FAILED', `itemCount ${itemCount} exceeds ${MAX_ITEMS_PER_JOB}`);
  }
  await publishJobChange(client, job);
}

@Injectable()
export class InspectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobNotifier: JobNotifier,
    private readonly jobsService: JobsService,
    private readonly lineItemsService: LineItemsService,
  ) {}

  async getInspection(staff: Staff, jobId: string): Promise<Inspection> {
    await requireJob(this.database, staff, jobId);
    return getInspection(this.database, jobId);
  }

  /** For the app's offline cache. */
  async listOpenInspections(staff: Staff, query: JobQuery): Promise<Page<Inspection>> {
    const page = await this.jobsService.listJobs(staff, { ...query, isOpen: true });
    const jobIds = page.items.map((job) => job.id);
    return { ...page, items: await listInspections(this.database, jobIds) };
  }

  async listJobCards(staff: Staff, jobIds: string[]): Promise<JobCards> {
    const jobs = await this.jobsService.listJobDetails(staff, jobIds);
    const accessibleJobIds = jobs.map((job) => job.id);
    return { jobs, inspections: await listInspections(this.database, accessibleJobIds) };
  }

  recordResult(staff: Staff, jobId: string, result: InspectionResult): Promise<Inspection> {
    return this.database.runTransaction(staff, async (client) => {
      await beginItemChange(client, staff, jobId, [result.name]);
      await updateInspectionItem(client, jobId, result);
      return getInspection(client, jobId);
    });
  }

  markRemainingGood(staff: Staff, jobId: string, itemNames: string[]): Promise<Inspection> {
    return this.database.runTransaction(staff, async (client) => {
      await beginItemChange(client, staff, jobId, itemNames);
      await markUnratedItemsGood(client, jobId, itemNames);
      return getInspection(client, jobId);
    });
  }

  /** A repeated call does not notify the customer again. */
  shareInspection(staff: Staff, jobId: string): Promise<Inspection> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      const { items, sharedAt } = await getInspection(client, jobId);
      if (items.every(({ rating }) => rating === null)) {
        throw new ApiError('VALIDATION_FAILED', `jobId ${jobId} has no item with a rating`);
      }
      if (!sharedAt) {
        const summary = `Job ${job.number}: your inspection report is ready.`;
        await markInspectionShared(client, jobId, this.clock.getCurrentTime());
        await this.jobNotifier.notifyCustomer(client, job, {
          kind: 'inspection_shared',
          text: `${summary} ${formatRatingCounts(items)}.`,
          smsText: summary,
        });
        await publishJobChange(client, job);
      }
      return getInspection(client, jobId);
    });
  }

  /** Adds an unpriced draft labour line for an advisory or urgent item. */
  quoteFinding(staff: Staff, jobId: string, itemName: string): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      const { items } = await getInspection(client, jobId);
      const finding = requireFound(
        items.find(({ name, rating }) => name === itemName && rating !== null && rating !== 'good'),
        'advisory or urgent item',
        { itemName, jobId },
      );
      if (finding.lineItemId) {
        throw new ApiError(
          'FINDING_ALREADY_QUOTED',
          `itemName ${itemName} already has lineItemId ${finding.lineItemId}`,
        );
      }
      const isOptional = finding.rating === 'advisory';
      const group = await insertLineGroup(client, jobId, { title: itemName, isOptional });
      const line = await this.lineItemsService.addLineItem(client, staff, job, {
        kind: 'labour',
        description: itemName,
        qty: 1,
        unitPrice: 0,
        groupId: group.id,
      });
      await linkLineItem(client, jobId, itemName, line.id);
      return line;
    });
  }
}
