import { Controller, Get } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { type JobProfit, jobProfitSchema } from './job-profit.schemas.js';
import { JobProfitService } from './job-profit.service.js';

@Controller('jobs/:id/profit')
export class JobProfitController {
  constructor(private readonly jobProfitService: JobProfitService) {}

  @Get()
  @Audience('staff')
  @Returns(jobProfitSchema)
  getJobProfit(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<JobProfit> {
    return this.jobProfitService.getJobProfit(staff, jobId);
  }
}
