import { Module } from '@nestjs/common';
import { TrackingModule } from '../tracking/tracking.module.js';
import { CustomerJobsController } from './customer-jobs.controller.js';
import { CustomerJobsService } from './customer-jobs.service.js';

@Module({
  imports: [TrackingModule],
  controllers: [CustomerJobsController],
  providers: [CustomerJobsService],
})
export class CustomerJobsModule {}
