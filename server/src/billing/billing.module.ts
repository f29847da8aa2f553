import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { InvoiceIssuer } from './invoice-issuer.service.js';
import { InvoiceReader } from './invoice-reader.service.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoicingController } from './invoicing.controller.js';
import { PaymentRecorder } from './payment-recorder.service.js';

@Module({
  imports: [JobsModule],
  controllers: [InvoicesController, InvoicingController],
  providers: [InvoiceIssuer, InvoiceReader, PaymentRecorder],
})
export class BillingModule {}
