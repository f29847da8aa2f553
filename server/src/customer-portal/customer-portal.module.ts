import { Module } from '@nestjs/common';
import { GaragesModule } from '../garages/garages.module.js';
import { JobContentModule } from '../job-content/job-content.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { BookingPageController } from './booking-page/booking-page.controller.js';
import { BookingPageService } from './booking-page/booking-page.service.js';
import { DirectoryController } from './directory/directory.controller.js';
import { DirectoryService } from './directory/directory.service.js';
import { CustomerJobsController } from './jobs/customer-jobs.controller.js';
import { CustomerJobsService } from './jobs/customer-jobs.service.js';
import { ReviewsController } from './reviews/reviews.controller.js';
import { ReviewsService } from './reviews/reviews.service.js';

@Module({
  imports: [GaragesModule, JobContentModule, JobsModule],
  controllers: [
    BookingPageController,
    CustomerJobsController,
    DirectoryController,
    ReviewsController,
  ],
  providers: [BookingPageService, CustomerJobsService, DirectoryService, ReviewsService],
})
export class CustomerPortalModule {}
