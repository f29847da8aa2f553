import { Controller, Get, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type JobActivity,
  jobActivitySchema,
  type JobNote,
  type JobNoteInput,
  jobNoteInputSchema,
  jobNoteSchema,
} from './job-activity.schemas.js';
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

  @Post('notes')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(jobNoteSchema)
  createJobNote(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(jobNoteInputSchema) input: JobNoteInput,
  ): Promise<JobNote> {
    return this.jobActivityService.createNote(staff, jobId, input.text);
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
