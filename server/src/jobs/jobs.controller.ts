import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import {
  type Job,
  type JobCounts,
  type JobCountsQuery,
  jobCountsQuerySchema,
  jobCountsSchema,
  type JobQuery,
  jobQuerySchema,
  jobSchema,
  type JobSummary,
  jobSummarySchema,
} from './jobs.schemas.js';
import { JobsService } from './jobs.service.js';

@Controller('jobs')
export class JobsController {
  constructor(private readonly jobsService: JobsService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(jobSummarySchema))
  listJobs(
    @CurrentStaff() staff: Staff,
    @Query({ schema: jobQuerySchema }) query: JobQuery,
  ): Promise<Page<JobSummary>> {
    return this.jobsService.listJobs(staff, query);
  }

  @Get('counts')
  @Audience('staff')
  @Returns(jobCountsSchema)
  countOpenJobs(
    @CurrentStaff() staff: Staff,
    @Query({ schema: jobCountsQuerySchema }) query: JobCountsQuery,
  ): Promise<JobCounts> {
    return this.jobsService.countOpenJobs(staff, query);
  }

  @Get('open')
  @Audience('staff')
  @Returns(createPageSchema(jobSchema))
  listOpenJobDetails(
    @CurrentStaff() staff: Staff,
    @Query({ schema: jobQuerySchema.pick({ cursor: true, limit: true }) }) query: JobQuery,
  ): Promise<Page<Job>> {
    return this.jobsService.listOpenJobDetails(staff, query);
  }

  @Get(':id')
  @Audience('staff')
  @Returns(jobSchema)
  getJob(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Job> {
    return this.jobsService.getJob(staff, jobId);
  }
}
