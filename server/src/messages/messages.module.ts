import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { JobMessagesController } from './job-messages.controller.js';
import { MessageNotifier } from './message-notifier.service.js';
import { MessagesService } from './messages.service.js';
import { OwnMessagesController } from './own-messages.controller.js';
import { TrackedMessagesController } from './tracked-messages.controller.js';

@Module({
  imports: [JobsModule, NotificationsModule, TrackingModule],
  controllers: [JobMessagesController, OwnMessagesController, TrackedMessagesController],
  providers: [MessageNotifier, MessagesService],
})
export class MessagesModule {}
