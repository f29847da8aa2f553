import { Module } from '@nestjs/common';
import { JobPhotosModule } from '../job-photos/job-photos.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { CustomerJobsController } from './customer-jobs.controller.js';
import { CustomerJobsService } from './customer-jobs.service.js';

@Module({
  imports: [JobPhotosModule, TrackingModule],
  controllers: [CustomerJobsController],
  providers: [CustomerJobsService],
})
export class CustomerJobsModule {}
