import { Injectable } from '@nestjs/common';
import { isBefore, isEqual } from 'date-fns';
import { selectLocationIds, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { FieldError } from '../common/errors/api-error.js';
import { createPage, type Page } from '../common/pagination.js';
import { listStaffAtLocations } from '../garages/staff/staff.repository.js';
import { requireJobView } from './job-access.js';
import { recordAssignment } from './job-assignments.repository.js';
import { calculateJobBalance } from './job-balance-rules.js';
import { countOpenJobsByStage, listJobIds } from './job-lists.repository.js';
import { JobNotifier } from './job-notifier.service.js';
import { addSummaryFields, calculateJobTotals } from './job-summaries.js';
import {
  type JobDetailView,
  listJobSummaryViews,
  listJobDetailViews,
} from './job-views.repository.js';
import { type JobRow, publishJobChange, updateJob } from './jobs.repository.js';
import type {
  Job,
  JobCounts,
  JobCountsQuery,
  JobQuery,
  JobSummary,
  JobUpdate,
} from './jobs.schemas.js';
import { createQuoteState } from './quotes/quote-rules.js';
import { listStageSequence } from './stage-rules.js';
import { getPricingSettings, hasOutdatedTaxes } from './taxes/job-tax-rules.js';
import { reassignBilledHours } from './time/billed-hours.repository.js';
import { TrackingService } from './tracking/tracking.service.js';
import { ProgressNotifier } from './updates/progress-notifier.service.js';
import { parseStoredWork } from './work/job-work.repository.js';
import { summarizeWork } from './work/work-summary-rules.js';

@Injectable()
export class JobsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobNotifier: JobNotifier,
    private readonly progressNotifier: ProgressNotifier,
    private readonly trackingService: TrackingService,
  ) {}

  async listJobs(staff: Staff, query: JobQuery): Promise<Page<JobSummary>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const jobIds = await listJobIds(this.database, staff.garageId, locationIds, query);
    const jobs = await listJobSummaryViews(this.database, jobIds, locationIds);
    return createPage(jobs.map(addSummaryFields), query.limit, (job) => job.sequenceNumber);
  }

  async countOpenJobs(staff: Staff, query: JobCountsQuery): Promise<JobCounts> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const stages = await countOpenJobsByStage(this.database, locationIds, staff.id);
    return {
      openCount: stages.reduce((sum, stage) => sum + stage.jobCount, 0),
      assignedCount: stages.reduce((sum, stage) => sum + stage.assignedCount, 0),
      stages,
    };
  }

  getJob(staff: Staff, jobId: string): Promise<Job> {
    return this.loadJob(this.database, staff, jobId);
  }

  async loadJob(client: DatabaseClient, staff: Staff, jobId: string): Promise<Job> {
    return this.createJobDetail(await requireJobView(client, staff, jobId));
  }

  /** For the app's offline cache. */
  async listOpenJobDetails(staff: Staff, query: JobQuery): Promise<Page<Job>> {
    const openJobIds = await listJobIds(this.database, staff.garageId, staff.locationIds, {
      ...query,
      isOpen: true,
    });
    const jobs = await listJobDetailViews(this.database, openJobIds, staff.locationIds);
    const page = createPage(jobs, query.limit, (job) => job.sequenceNumber);
    return { ...page, items: page.items.map((job) => this.createJobDetail(job)) };
  }

  /** Omits an ID that is unknown or outside the locations of `staff`. */
  async listJobDetails(staff: Staff, jobIds: string[]): Promise<Job[]> {
    const jobs = await listJobDetailViews(this.database, jobIds, staff.locationIds);
    return jobs.map((job) => this.createJobDetail(job));
  }

  /** The caller has locked the staff member `update.mechanicId`, then `job`. */
  async applyUpdate(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    update: JobUpdate,
  ): Promise<void> {
    const { promisedAt } = update;
    if (promisedAt && !(job.promisedAt && isEqual(promisedAt, job.promisedAt))) {
      if (isBefore(promisedAt, this.clock.getCurrentTime())) {
        const message = `Expected a future instant, received ${promisedAt}`;
        throw new FieldError('PROMISED_TIME_PAST', 'promisedAt', message);
      }
      await this.progressNotifier.notifyPromisedTime(client, job, promisedAt);
    }
    if (update.mechanicId !== undefined && update.mechanicId !== job.mechanicId) {
      await this.notifyAssignee(client, staff, job, update.mechanicId, 'this job');
      await reassignBilledHours(client, job, update.mechanicId);
      await recordAssignment(client, [job], job.mechanicId, update.mechanicId);
    }
    await updateJob(client, { ...job, ...update });
    await publishJobChange(client, job);
  }

  /** Throws NOT_FOUND for a `mechanicId` without access to the location of `job`. */
  async notifyAssignee(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    mechanicId: string | null,
    workName: string,
  ): Promise<void> {
    const mechanic = mechanicId && (await this.getMechanic(client, job, mechanicId));
    if (mechanic && mechanic.id !== staff.id) {
      await this.jobNotifier.notifyStaff(client, job, [mechanic.userId], {
        kind: 'job_assigned',
        text: `${staff.name} assigned ${workName} to you.`,
      });
    }
  }

  private createJobDetail({ storedWork, ...job }: JobDetailView): Job {
    const work = parseStoredWork(storedWork, getPricingSettings(job));
    const workSummary = summarizeWork(work, job.invoice !== null);
    return {
      ...addSummaryFields(job),
      ...workSummary,
      ...calculateJobBalance(job, workSummary.approvedTotal),
      totals: calculateJobTotals(job),
      quote: job.storedQuote && createQuoteState(job.storedQuote, job, this.clock.getCurrentTime()),
      canCreateInvoice: workSummary.canCreateInvoice && !job.isQuote,
      hasOutdatedTaxes: job.invoice === null && hasOutdatedTaxes(job),
      trackingUrl: this.trackingService.createTrackingUrl(job.trackingToken),
      stageSequence: listStageSequence(job.stage, job.estimateStatus === 'sent'),
    };
  }

  private async getMechanic(
    client: DatabaseClient,
    job: JobRow,
    mechanicId: string,
  ): Promise<Staff> {
    const staffMembers = await listStaffAtLocations(client, job.garageId, [job.locationId]);
    const mechanic = staffMembers.find((member) => member.id === mechanicId);
    if (!mechanic) {
      throw new FieldError(
        'NOT_FOUND',
        'mechanicId',
        `No staff member with ID ${mechanicId} at locationId ${job.locationId}`,
      );
    }
    return mechanic;
  }
}
