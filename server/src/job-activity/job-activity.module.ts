import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { JobActivityController } from './job-activity.controller.js';
import { JobActivityService } from './job-activity.service.js';

@Module({
  imports: [NotificationsModule],
  controllers: [JobActivityController],
  providers: [JobActivityService],
})
export class JobActivityModule {}
