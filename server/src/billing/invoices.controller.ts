import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsFile } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { PDF_MEDIA_TYPE } from '../common/pdf/pdf-document.js';
import type { TrackingActor } from '../jobs/job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../jobs/tracking/tracking.decorators.js';
import { InvoiceReader } from './invoice-reader.service.js';
import {
  type Invoice,
  type InvoiceQuery,
  invoiceQuerySchema,
  invoiceSchema,
  type InvoiceSummary,
  invoiceSummarySchema,
  type UnpaidTotal,
  type UnpaidTotalQuery,
  unpaidTotalQuerySchema,
  unpaidTotalSchema,
} from './invoices.schemas.js';

@Controller()
export class InvoicesController {
  constructor(private readonly invoiceReader: InvoiceReader) {}

  @Get('invoices')
  @Audience('staff')
  @Returns(createPageSchema(invoiceSummarySchema))
  listInvoices(
    @CurrentStaff() staff: Staff,
    @Query({ schema: invoiceQuerySchema }) query: InvoiceQuery,
  ): Promise<Page<InvoiceSummary>> {
    return this.invoiceReader.listInvoices(staff, query);
  }

  @Get('invoices/unpaid-total')
  @Audience('staff')
  @Returns(unpaidTotalSchema)
  getUnpaidTotal(
    @CurrentStaff() staff: Staff,
    @Query({ schema: unpaidTotalQuerySchema }) query: UnpaidTotalQuery,
  ): Promise<UnpaidTotal> {
    return this.invoiceReader.getUnpaidTotal(staff, query);
  }

  @Get('invoices/:id')
  @Audience('staff')
  @Returns(invoiceSchema)
  getInvoice(@CurrentStaff() staff: Staff, @IdParam() invoiceId: string): Promise<Invoice> {
    return this.invoiceReader.getInvoice(staff, invoiceId);
  }

  @Get('invoices/:id/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  getInvoicePdf(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
  ): Promise<StreamableFile> {
    return this.invoiceReader.getInvoicePdf(staff, invoiceId);
  }

  @Get('me/jobs/:id/invoice/pdf')
  @Audience('user')
  @ReturnsFile(PDF_MEDIA_TYPE)
  getOwnInvoicePdf(
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
  ): Promise<StreamableFile> {
    return this.invoiceReader.getJobInvoicePdf(owner, jobId);
  }

  @Get('tracking/:token/invoice/pdf')
  @TrackingRoute()
  @ReturnsFile(PDF_MEDIA_TYPE)
  getTrackedInvoicePdf(@CurrentTrackingActor() actor: TrackingActor): Promise<StreamableFile> {
    return this.invoiceReader.getJobInvoicePdf(actor, actor.jobId);
  }
}
