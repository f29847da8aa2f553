import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { TrackedJobId } from '../../jobs/tracking/tracked-job-id.js';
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
    @CurrentUserId() userId: string,
    @Query({ schema: ownJobQuerySchema }) query: OwnJobQuery,
  ): Promise<Page<CustomerJobSummary>> {
    return this.customerJobsService.listOwnJobs(userId, query);
  }

  @Get('me/jobs/:id')
  @Audience('user')
  @Returns(customerJobSchema)
  getOwnJob(@CurrentUserId() userId: string, @IdParam() jobId: string): Promise<CustomerJob> {
    return this.customerJobsService.getOwnJob(userId, jobId);
  }

  @Get('tracking/:token')
  @Audience('public')
  @Returns(customerJobSchema)
  getTrackedJob(@TrackedJobId() jobId: string): Promise<CustomerJob> {
    return this.customerJobsService.getTrackedJob(jobId);
  }
}
