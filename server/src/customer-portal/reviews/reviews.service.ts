import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import { type CustomerActor, lockJob } from '../../jobs/job-access.js';
import { getJobParties } from '../../jobs/job-views.repository.js';
import { publishJobChange } from '../../jobs/jobs.repository.js';
import { insertReview, listReviews } from './reviews.repository.js';
import type { Review, ReviewInput, ReviewQuery } from './reviews.schemas.js';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async listReviews(locationId: string, query: ReviewQuery): Promise<Page<Review>> {
    const [location] = await listLocationsById(this.database, [locationId]);
    requireFound(location, 'location', { locationId });
    const reviews = await listReviews(this.database, locationId, query);
    return createPage(reviews, query.limit, (review) => review.sequenceNumber);
  }

  reviewJob(actor: CustomerActor, jobId: string, input: ReviewInput): Promise<Review> {
    return this.database.runTransaction(actor, async (client) => {
      const job = await lockJob(client, actor, jobId);
      if (job.stage !== 'delivered') {
        throw new ApiError(
          'JOB_NOT_DELIVERED',
          `jobId ${jobId} has stage ${job.stage}, expected delivered`,
        );
      }
      const { customerName } = await getJobParties(client, jobId);
      const now = this.clock.getCurrentTime();
      const review = await insertReview(client, { ...job, customerName }, input, now);
      await publishJobChange(client, job);
      return review;
    });
  }
}
