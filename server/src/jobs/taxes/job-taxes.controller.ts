import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { type Job, jobSchema } from '../jobs.schemas.js';
import { JobTaxesService } from './job-taxes.service.js';

@Controller()
export class JobTaxesController {
  constructor(private readonly jobTaxesService: JobTaxesService) {}

  @Post('jobs/:id/taxes')
  @Audience('billing')
  @Returns(jobSchema)
  applyCurrentTaxes(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Job> {
    return this.jobTaxesService.applyCurrentTaxes(staff, jobId);
  }
}
