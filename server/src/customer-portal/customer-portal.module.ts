import { Module } from '@nestjs/common';
import { JobContentModule } from '../job-content/job-content.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { DirectoryController } from './directory/directory.controller.js';
import { DirectoryService } from './directory/directory.service.js';
import { CustomerJobsController } from './jobs/customer-jobs.controller.js';
import { CustomerJobsService } from './jobs/customer-jobs.service.js';
import { ReviewsController } from './reviews/reviews.controller.js';
import { ReviewsService } from './reviews/reviews.service.js';

@Module({
  imports: [JobContentModule, JobsModule],
  controllers: [CustomerJobsController, DirectoryController, ReviewsController],
  providers: [CustomerJobsService, DirectoryService, ReviewsService],
})
export class CustomerPortalModule {}
