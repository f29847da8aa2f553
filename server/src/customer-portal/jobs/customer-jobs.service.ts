import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { createPage, type Page } from '../../common/pagination.js';
import { getInspection } from '../../job-content/inspections/inspections.repository.js';
import { listJobPhotos } from '../../job-content/photos/job-photos.repository.js';
import { PhotoFilesService } from '../../job-content/photos/photo-files.service.js';
import { selectCustomerContent } from '../../job-content/photos/photo-visibility-rules.js';
import { priceApprovedWork } from '../../jobs/estimates/estimate-rules.js';
import { type CustomerActor, requireJob } from '../../jobs/job-access.js';
import { getJobView } from '../../jobs/job-views.repository.js';
import { listStageEvents } from '../../jobs/stage-events.repository.js';
import { getJobWork } from '../../jobs/work/job-work.repository.js';
import { findJobReview } from '../reviews/reviews.repository.js';
import { listOwnJobs } from './customer-jobs.repository.js';
import type { CustomerJob, CustomerJobSummary, OwnJobQuery } from './customer-jobs.schemas.js';

/** Reads jobs for owners and tracking links. */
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

  async getCustomerJob(actor: CustomerActor, jobId: string): Promise<CustomerJob> {
    await requireJob(this.database, actor, jobId);
    const job = await getJobView(this.database, jobId);
    const events = await listStageEvents(this.database, job.id);
    const work = await getJobWork(this.database, job);
    const { estimates } = work;
    const photos = (await listJobPhotos(this.database, job.id)).map((photo) =>
      this.photoFilesService.signCustomerPhoto(job.trackingToken, photo),
    );
    return {
      ...job,
      mechanicFirstName: job.mechanicName?.split(' ')[0] ?? null,
      approvedWork: priceApprovedWork(work),
      estimates,
      ...selectCustomerContent(photos, await getInspection(this.database, job.id), estimates),
      review: (await findJobReview(this.database, job.id)) ?? null,
      timeline: events.map((event) => ({
        ...event,
        note: event.isNoteInternal ? null : event.note,
      })),
    };
  }
}
