import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { CustomerAccountsController } from './accounts/customer-accounts.controller.js';
import { CustomerAccountsService } from './accounts/customer-accounts.service.js';
import { PaymentCorrectionsService } from './accounts/payment-corrections.service.js';
import { CreditNotesController } from './credit-notes/credit-notes.controller.js';
import { CreditNotesService } from './credit-notes/credit-notes.service.js';
import { InvoiceIssuer } from './invoice-issuer.service.js';
import { InvoiceReader } from './invoice-reader.service.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoicingController } from './invoicing.controller.js';
import { PaymentRecorder } from './payment-recorder.service.js';

@Module({
  imports: [JobsModule],
  controllers: [
    CreditNotesController,
    CustomerAccountsController,
    InvoicesController,
    InvoicingController,
  ],
  providers: [
    CreditNotesService,
    CustomerAccountsService,
    InvoiceIssuer,
    InvoiceReader,
    PaymentCorrectionsService,
    PaymentRecorder,
  ],
})
export class BillingModule {}
