import { Module } from '@nestjs/common';
import { EstimatesModule } from '../estimates/estimates.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { MediaModule } from '../media/media.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoicesService } from './invoices.service.js';
import { InvoicingController } from './invoicing.controller.js';
import { InvoicingService } from './invoicing.service.js';

@Module({
  imports: [EstimatesModule, JobsModule, MediaModule, TrackingModule],
  controllers: [InvoicesController, InvoicingController],
  providers: [InvoicesService, InvoicingService],
})
export class InvoicesModule {}
