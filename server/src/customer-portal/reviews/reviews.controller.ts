import { Controller, Get, Post, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import type { TrackingActor } from '../../jobs/job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../../jobs/tracking/tracking.decorators.js';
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
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
    @JsonBody(reviewInputSchema) input: ReviewInput,
  ): Promise<Review> {
    return this.reviewsService.reviewJob(owner, jobId, input);
  }

  @Post('tracking/:token/review')
  @TrackingRoute()
  @Idempotent()
  @ReturnsCreated(reviewSchema)
  reviewTrackedJob(
    @CurrentTrackingActor() actor: TrackingActor,
    @JsonBody(reviewInputSchema) input: ReviewInput,
  ): Promise<Review> {
    return this.reviewsService.reviewJob(actor, actor.jobId, input);
  }
}
