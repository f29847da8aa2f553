import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { createInspectionReport } from '../../job-content/inspections/inspection-rules.js';
import { getInspection } from '../../job-content/inspections/inspections.repository.js';
import { listJobPhotos } from '../../job-content/photos/job-photos.repository.js';
import { PhotoFilesService } from '../../job-content/photos/photo-files.service.js';
import { priceApprovedWork } from '../../jobs/estimates/estimate-rules.js';
import { getJob, type JobRow } from '../../jobs/jobs.repository.js';
import { listStageEvents } from '../../jobs/stage-events.repository.js';
import { getJobWork } from '../../jobs/work/job-work.repository.js';
import { findJobReview } from '../reviews/reviews.repository.js';
import { findOwnJob, listOwnJobs } from './customer-jobs.repository.js';
import type { CustomerJob, CustomerJobSummary, OwnJobQuery } from './customer-jobs.schemas.js';

/** A job as its customer sees it, in the app or through the tracking link. */
@Injectable()
export class CustomerJobsService {
  constructor(
    private readonly database: Database,
    private readonly photoFilesService: PhotoFilesService,
  ) {}

  async listOwnJobs(userId: string, query: OwnJobQuery): Promise<Page<CustomerJobSummary>> {
    const jobs = await listOwnJobs(this.database, userId, query);
    return createPage(jobs, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  async getOwnJob(userId: string, jobId: string): Promise<CustomerJob> {
    const job = requireFound(await findOwnJob(this.database, userId, jobId), 'Job');
    return this.loadCustomerJob(this.database, job);
  }

  async getTrackedJob(jobId: string): Promise<CustomerJob> {
    return this.loadCustomerJob(this.database, await getJob(this.database, jobId));
  }

  private async loadCustomerJob(client: DatabaseClient, job: JobRow): Promise<CustomerJob> {
    const events = await listStageEvents(client, job.id);
    const work = await getJobWork(client, job);
    const { estimates } = work;
    const photos = (await listJobPhotos(client, job.id)).map((photo) =>
      this.photoFilesService.signCustomerPhoto(job.trackingToken, photo),
    );
    return {
      ...job,
      mechanicFirstName: job.mechanicName?.split(' ')[0] ?? null,
      approvedWork: priceApprovedWork(work),
      estimates,
      photos: photos.filter((photo) => photo.isShared && photo.inspectionItemName === null),
      inspection: createInspectionReport(await getInspection(client, job.id), photos, estimates),
      review: (await findJobReview(client, job.id)) ?? null,
      timeline: events.map((event) => ({
        ...event,
        note: event.isNoteInternal ? null : event.note,
      })),
    };
  }
}
