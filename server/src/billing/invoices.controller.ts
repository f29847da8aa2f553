import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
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
}
