import { Controller, Patch } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Job, jobSchema } from '../../jobs/jobs.schemas.js';
import { type JobEdit, jobEditSchema } from './job-edits.schemas.js';
import { JobEditsService } from './job-edits.service.js';

@Controller('jobs')
export class JobEditsController {
  constructor(private readonly jobEditsService: JobEditsService) {}

  @Patch(':id')
  @Audience('staff')
  @Returns(jobSchema)
  updateJob(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(jobEditSchema) edit: JobEdit,
  ): Promise<Job> {
    return this.jobEditsService.updateJob(staff, jobId, edit);
  }
}
