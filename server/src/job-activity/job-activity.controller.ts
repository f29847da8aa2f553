import { Controller, Get, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/decorators.js';
import { type JobActivity, jobActivitySchema } from './job-activity.schemas.js';
import { JobActivityService } from './job-activity.service.js';

@Controller('jobs/:id')
export class JobActivityController {
  constructor(private readonly jobActivityService: JobActivityService) {}

  @Get('activity')
  @Audience('staff')
  @Returns(jobActivitySchema)
  getJobActivity(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<JobActivity> {
    return this.jobActivityService.getActivity(staff, jobId);
  }

  @Post('notifications/:notificationId/resend')
  @Audience('staff')
  @ReturnsNoContent()
  resendNotification(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdParam('notificationId') notificationId: string,
  ): Promise<void> {
    return this.jobActivityService.resendNotification(staff, jobId, notificationId);
  }
}
