import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { JobNotifier } from './job-notifier.service.js';
import { JobsController } from './jobs.controller.js';
import { JobsService } from './jobs.service.js';
import { StageRecorder } from './stage-recorder.service.js';

@Module({
  imports: [NotificationsModule, TrackingModule],
  controllers: [JobsController],
  providers: [JobsService, JobNotifier, StageRecorder],
  exports: [JobsService, JobNotifier, StageRecorder],
})
export class JobsModule {}
