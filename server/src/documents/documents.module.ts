import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { CustomerDocumentsController } from './customer-documents.controller.js';
import { DocumentsController } from './documents.controller.js';
import { DocumentsService } from './documents.service.js';
import { DocumentEmailsController } from './emails/document-emails.controller.js';
import { DocumentEmailsService } from './emails/document-emails.service.js';

@Module({
  imports: [JobsModule, NotificationsModule],
  controllers: [CustomerDocumentsController, DocumentEmailsController, DocumentsController],
  providers: [DocumentEmailsService, DocumentsService],
})
export class DocumentsModule {}
