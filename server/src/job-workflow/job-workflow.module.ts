import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { CustomersModule } from '../customers/customers.module.js';
import { EstimatesModule } from '../estimates/estimates.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { ServiceRecordsModule } from '../service-records/service-records.module.js';
import { VehiclesModule } from '../vehicles/vehicles.module.js';
import { JobCreationService } from './job-creation.service.js';
import { JobStagesService } from './job-stages.service.js';
import { JobWorkflowController } from './job-workflow.controller.js';

@Module({
  imports: [
    BookingsModule,
    CustomersModule,
    EstimatesModule,
    JobsModule,
    ServiceRecordsModule,
    VehiclesModule,
  ],
  controllers: [JobWorkflowController],
  providers: [JobCreationService, JobStagesService],
})
export class JobWorkflowModule {}
