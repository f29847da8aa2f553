import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';
import { JobRecordsController } from './job-records.controller.js';
import { JobRecordsService } from './job-records.service.js';
import { ServiceRecordsController } from './service-records.controller.js';
import { ServiceRecordsService } from './service-records.service.js';

@Module({
  imports: [MediaModule, RemindersModule],
  controllers: [HistoryController, JobRecordsController, ServiceRecordsController],
  providers: [HistoryService, JobRecordsService, ServiceRecordsService],
  exports: [JobRecordsService],
})
export class ServiceRecordsModule {}
