import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import type { TrackingAccess } from '../../jobs/tracking/customer-access.js';
import { TrackedJobAccess } from '../../jobs/tracking/tracked-job-id.js';
import {
  type Review,
  type ReviewInput,
  reviewInputSchema,
  type ReviewQuery,
  reviewQuerySchema,
  reviewSchema,
} from './reviews.schemas.js';
import { ReviewsService } from './reviews.service.js';

@Controller()
export class ReviewsController {
  constructor(private readonly reviewsService: ReviewsService) {}

  @Get('locations/:id/reviews')
  @Audience('user')
  @Returns(createPageSchema(reviewSchema))
  listReviews(
    @IdParam() locationId: string,
    @Query({ schema: reviewQuerySchema }) query: ReviewQuery,
  ): Promise<Page<Review>> {
    return this.reviewsService.listReviews(locationId, query);
  }

  @Post('me/jobs/:id/review')
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(reviewSchema)
  reviewOwnJob(
    @CurrentUserId() ownerUserId: string,
    @IdParam() jobId: string,
    @Body({ schema: reviewInputSchema }) input: ReviewInput,
    @CurrentActor() actor: Actor,
  ): Promise<Review> {
    return this.reviewsService.reviewJob({ jobId, ownerUserId }, input, actor);
  }

  @Post('tracking/:token/review')
  @Audience('public')
  @Idempotent()
  @ReturnsCreated(reviewSchema)
  reviewTrackedJob(
    @TrackedJobAccess() access: TrackingAccess,
    @Body({ schema: reviewInputSchema }) input: ReviewInput,
    @CurrentActor() actor: Actor,
  ): Promise<Review> {
    return this.reviewsService.reviewJob(access, input, actor);
  }
}
