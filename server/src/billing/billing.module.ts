import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { BillingService } from './billing.service.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoicesService } from './invoices.service.js';
import { InvoicingController } from './invoicing.controller.js';
import { InvoicingService } from './invoicing.service.js';

@Module({
  imports: [JobsModule],
  controllers: [InvoicesController, InvoicingController],
  providers: [BillingService, InvoicesService, InvoicingService],
})
export class BillingModule {}
