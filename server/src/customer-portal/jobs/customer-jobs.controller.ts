import { Controller, Get, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import type { TrackingActor } from '../../jobs/job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../../jobs/tracking/tracking.decorators.js';
import {
  type CustomerJob,
  customerJobSchema,
  type CustomerJobSummary,
  customerJobSummarySchema,
  type OwnJobQuery,
  ownJobQuerySchema,
} from './customer-jobs.schemas.js';
import { CustomerJobsService } from './customer-jobs.service.js';

@Controller()
export class CustomerJobsController {
  constructor(private readonly customerJobsService: CustomerJobsService) {}

  @Get('me/jobs')
  @Audience('user')
  @Returns(createPageSchema(customerJobSummarySchema))
  listOwnJobs(
    @CurrentActor() owner: UserActor,
    @Query({ schema: ownJobQuerySchema }) query: OwnJobQuery,
  ): Promise<Page<CustomerJobSummary>> {
    return this.customerJobsService.listOwnJobs(owner.userId, query);
  }

  @Get('me/jobs/:id')
  @Audience('user')
  @Returns(customerJobSchema)
  getOwnJob(@CurrentActor() owner: UserActor, @IdParam() jobId: string): Promise<CustomerJob> {
    return this.customerJobsService.getCustomerJob(owner, jobId);
  }

  @Get('tracking/:token')
  @TrackingRoute()
  @Returns(customerJobSchema)
  getTrackedJob(@CurrentTrackingActor() actor: TrackingActor): Promise<CustomerJob> {
    return this.customerJobsService.getCustomerJob(actor, actor.jobId);
  }
}
