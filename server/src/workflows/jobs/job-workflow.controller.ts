import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Job, jobSchema } from '../../jobs/jobs.schemas.js';
import { type JobInput, jobInputSchema } from './job-creation.schemas.js';
import { JobCreationService } from './job-creation.service.js';
import { type StageMoveInput, stageMoveInputSchema } from './job-stages.schemas.js';
import { JobStagesService } from './job-stages.service.js';

@Controller('jobs')
export class JobWorkflowController {
  constructor(
    private readonly jobCreationService: JobCreationService,
    private readonly jobStagesService: JobStagesService,
  ) {}

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(jobSchema)
  createJob(@CurrentStaff() staff: Staff, @JsonBody(jobInputSchema) input: JobInput): Promise<Job> {
    return this.jobCreationService.createJob(staff, input);
  }

  @Post(':id/stage')
  @Audience('staff')
  @Idempotent()
  @Returns(jobSchema)
  moveJobStage(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(stageMoveInputSchema) input: StageMoveInput,
  ): Promise<Job> {
    return this.jobStagesService.moveJobStage(staff, jobId, input);
  }
}
