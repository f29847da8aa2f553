import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { JobActivityController } from './activity/job-activity.controller.js';
import { JobActivityService } from './activity/job-activity.service.js';
import { ChecklistsController } from './inspections/checklists.controller.js';
import { ChecklistsService } from './inspections/checklists.service.js';
import { InspectionsController } from './inspections/inspections.controller.js';
import { InspectionsService } from './inspections/inspections.service.js';
import { JobMessagesController } from './messages/job-messages.controller.js';
import { MessageNotifier } from './messages/message-notifier.service.js';
import { MessagesService } from './messages/messages.service.js';
import { OwnMessagesController } from './messages/own-messages.controller.js';
import { ThreadsController } from './messages/threads.controller.js';
import { ThreadsService } from './messages/threads.service.js';
import { TrackedMessagesController } from './messages/tracked-messages.controller.js';
import { JobPhotosController } from './photos/job-photos.controller.js';
import { JobPhotosService } from './photos/job-photos.service.js';
import { PhotoFilesController } from './photos/photo-files.controller.js';
import { PhotoFilesService } from './photos/photo-files.service.js';

@Module({
  imports: [JobsModule, NotificationsModule],
  controllers: [
    ChecklistsController,
    InspectionsController,
    JobActivityController,
    JobMessagesController,
    JobPhotosController,
    OwnMessagesController,
    PhotoFilesController,
    ThreadsController,
    TrackedMessagesController,
  ],
  providers: [
    ChecklistsService,
    InspectionsService,
    JobActivityService,
    JobPhotosService,
    MessageNotifier,
    MessagesService,
    PhotoFilesService,
    ThreadsService,
  ],
  exports: [MessagesService, PhotoFilesService],
})
export class JobContentModule {}
