import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { GarageHistoryController } from './garage-history/garage-history.controller.js';
import { GarageHistoryService } from './garage-history/garage-history.service.js';
import { ImportedServicesController } from './garage-history/imported-services.controller.js';
import { ImportedServicesService } from './garage-history/imported-services.service.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';
import { JobRecordsController } from './job-records.controller.js';
import { JobRecordsService } from './job-records.service.js';
import { RecordCorrectionsService } from './record-corrections.service.js';
import { ServiceRecordsController } from './service-records.controller.js';
import { ServiceRecordsService } from './service-records.service.js';

@Module({
  imports: [CustomersModule],
  controllers: [
    GarageHistoryController,
    HistoryController,
    ImportedServicesController,
    JobRecordsController,
    ServiceRecordsController,
  ],
  providers: [
    GarageHistoryService,
    HistoryService,
    ImportedServicesService,
    JobRecordsService,
    RecordCorrectionsService,
    ServiceRecordsService,
  ],
  exports: [JobRecordsService, RecordCorrectionsService],
})
export class ServiceHistoryModule {}
