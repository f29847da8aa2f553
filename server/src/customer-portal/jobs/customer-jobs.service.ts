import { Injectable } from '@nestjs/common';
import { findNonVoidInvoice } from '../../billing/invoices.repository.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { MediaSigner } from '../../common/media/media-signer.service.js';
import { createPage, type Page } from '../../common/pagination.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import type { OpeningSchedule } from '../../garages/locations/opening-hours-rules.js';
import { listCompletedLineIds } from '../../job-content/inspections/inspection-rules.js';
import { getInspection } from '../../job-content/inspections/inspections.repository.js';
import { listJobPhotos } from '../../job-content/photos/job-photos.repository.js';
import { PhotoFilesService } from '../../job-content/photos/photo-files.service.js';
import { selectCustomerContent } from '../../job-content/photos/photo-visibility-rules.js';
import { priceApprovedWork, selectJobEstimates } from '../../jobs/estimates/estimate-rules.js';
import { listSentLineIds } from '../../jobs/estimates/estimates.repository.js';
import { type CustomerActor, requireJobView } from '../../jobs/job-access.js';
import { calculateJobBalance } from '../../jobs/job-balance-rules.js';
import type { JobView } from '../../jobs/job-views.repository.js';
import { createQuoteState } from '../../jobs/quotes/quote-rules.js';
import { listStageEvents } from '../../jobs/stage-events.repository.js';
import { getPricingSettings } from '../../jobs/taxes/job-tax-rules.js';
import { parseStoredWork } from '../../jobs/work/job-work.repository.js';
import { findJobReview } from '../reviews/reviews.repository.js';
import { getVisitDetails, listOwnJobs } from './customer-jobs.repository.js';
import type {
  CustomerJob,
  CustomerJobSummary,
  OwnJobQuery,
  PickupPeriod,
} from './customer-jobs.schemas.js';
import { listPickupPeriods } from './pickup-rules.js';

/** Reads jobs for owners and tracking links. */
@Injectable()
export class CustomerJobsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaSigner: MediaSigner,
    private readonly photoFilesService: PhotoFilesService,
  ) {}

  async listOwnJobs(userId: string, query: OwnJobQuery): Promise<Page<CustomerJobSummary>> {
    const jobs = await listOwnJobs(this.database, userId, query);
    const locations = await listLocationsById(
      this.database,
      jobs.map((job) => job.locationId),
    );
    const summaries = jobs.map((job) => {
      const location = locations.find(({ id }) => id === job.locationId);
      return { ...job, pickupPeriods: location ? this.listJobPickupPeriods(job, location) : [] };
    });
    return createPage(summaries, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  async getCustomerJob(actor: CustomerActor, jobId: string): Promise<CustomerJob> {
    const { storedWork, ...job } = await requireJobView(this.database, actor, jobId);
    const events = await listStageEvents(this.database, job.id);
    const work = parseStoredWork(storedWork, getPricingSettings(job));
    const photos = (await listJobPhotos(this.database, job.id)).map((photo) =>
      this.photoFilesService.signCustomerPhoto(job.trackingToken, photo),
    );
    const approvedWork = priceApprovedWork(work);
    const completedLineIds = listCompletedLineIds(job.stage, approvedWork);
    const sentLineIds = await listSentLineIds(this.database, job.id);
    const inspection = await getInspection(this.database, job.id);
    const details = await getVisitDetails(this.database, job.id);
    return {
      ...job,
      ...details,
      ...calculateJobBalance(job, approvedWork?.total ?? 0),
      quote: job.storedQuote && createQuoteState(job.storedQuote, job, this.clock.getCurrentTime()),
      garageLogo: details.logoMediaId ? this.mediaSigner.signMedia(details.logoMediaId) : null,
      pickupPeriods: this.listJobPickupPeriods(job, details),
      mechanicFirstName: job.mechanicName?.split(' ')[0] ?? null,
      approvedWork,
      invoice: job.invoice && ((await findNonVoidInvoice(this.database, job.id)) ?? null),
      ...selectJobEstimates(work),
      ...selectCustomerContent(photos, inspection, sentLineIds, completedLineIds),
      review: (await findJobReview(this.database, job.id)) ?? null,
      timeline: events.map((event) => ({
        ...event,
        note: event.isNoteInternal ? null : event.note,
      })),
    };
  }

  private listJobPickupPeriods({ stage }: JobView, schedule: OpeningSchedule): PickupPeriod[] {
    return stage === 'ready' ? listPickupPeriods(schedule, this.clock.getCurrentTime()) : [];
  }
}
