import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { Idempotent } from '../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import { type Job, jobSchema } from '../jobs/jobs.schemas.js';
import { InvoiceIssuer } from './invoice-issuer.service.js';
import {
  type Invoice,
  type InvoiceInput,
  invoiceInputSchema,
  invoiceSchema,
  type VoidInput,
  voidInputSchema,
} from './invoices.schemas.js';
import { type PaymentInput, paymentInputSchema } from './ledger/payments.schemas.js';
import { PaymentRecorder } from './payment-recorder.service.js';

@Controller()
export class InvoicingController {
  constructor(
    private readonly invoiceIssuer: InvoiceIssuer,
    private readonly paymentRecorder: PaymentRecorder,
  ) {}

  @Post('jobs/:id/invoice')
  @Audience('billing')
  @Idempotent()
  @ReturnsCreated(invoiceSchema)
  createInvoice(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(invoiceInputSchema.default({})) input: InvoiceInput,
  ): Promise<Invoice> {
    return this.invoiceIssuer.createInvoice(staff, jobId, input);
  }

  @Post('jobs/:id/deposits')
  @Audience('billing')
  @Idempotent()
  @ReturnsCreated(jobSchema)
  recordDeposit(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(paymentInputSchema) input: PaymentInput,
  ): Promise<Job> {
    return this.paymentRecorder.recordDeposit(staff, jobId, input);
  }

  @Post('invoices/:id/payments')
  @Audience('billing')
  @Idempotent()
  @ReturnsCreated(invoiceSchema)
  recordPayment(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
    @JsonBody(paymentInputSchema) input: PaymentInput,
  ): Promise<Invoice> {
    return this.paymentRecorder.recordPayment(staff, invoiceId, input);
  }

  @Post('invoices/:id/refunds')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(invoiceSchema)
  recordRefund(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
    @JsonBody(paymentInputSchema) input: PaymentInput,
  ): Promise<Invoice> {
    return this.paymentRecorder.recordRefund(staff, invoiceId, input);
  }

  @Post('invoices/:id/void')
  @Audience('admin')
  @Idempotent()
  @Returns(invoiceSchema)
  voidInvoice(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
    @JsonBody(voidInputSchema) input: VoidInput,
  ): Promise<Invoice> {
    return this.invoiceIssuer.voidInvoice(staff, invoiceId, input);
  }
}
