import { Injectable } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import { publishJobChange } from '../../jobs/jobs.repository.js';
import { type CustomerAccess, lockCustomerJob } from '../../jobs/tracking/customer-access.js';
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
    const reviews = await listReviews(this.database, requireFound(location, 'Location').id, query);
    return createPage(reviews, query.limit, (review) => review.sequenceNumber);
  }

  reviewJob(access: CustomerAccess, input: ReviewInput, actor: Actor): Promise<Review> {
    return this.database.runTransaction(actor, async (client) => {
      const job = await lockCustomerJob(client, access);
      if (job.stage !== 'delivered') {
        throw new ApiError('JOB_NOT_DELIVERED', `Expected stage delivered, but it is ${job.stage}`);
      }
      const review = await insertReview(client, job, input, this.clock.getCurrentTime());
      await publishJobChange(client, job);
      return review;
    });
  }
}
