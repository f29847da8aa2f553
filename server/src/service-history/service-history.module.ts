import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';
import { JobRecordsController } from './job-records.controller.js';
import { JobRecordsService } from './job-records.service.js';
import { ServiceRecordsController } from './service-records.controller.js';
import { ServiceRecordsService } from './service-records.service.js';

@Module({
  imports: [CustomersModule],
  controllers: [HistoryController, JobRecordsController, ServiceRecordsController],
  providers: [HistoryService, JobRecordsService, ServiceRecordsService],
  exports: [JobRecordsService],
})
export class ServiceHistoryModule {}
