import { Injectable, type StreamableFile } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { MediaService } from '../common/media/media.service.js';
import { createPage, type Page } from '../common/pagination.js';
import { type CustomerActor, requireJob } from '../jobs/job-access.js';
import { listInvoices } from './invoice-lists.repository.js';
import { renderInvoicePdf } from './invoice-pdf.js';
import {
  findInvoice,
  findNonVoidInvoice,
  getUnpaidTotal,
  type InvoiceRow,
} from './invoices.repository.js';
import type {
  InvoiceQuery,
  InvoiceSummary,
  UnpaidTotal,
  UnpaidTotalQuery,
} from './invoices.schemas.js';

/** Reads invoices, as JSON and as PDF. */
@Injectable()
export class InvoiceReader {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaService: MediaService,
  ) {}

  async listInvoices(staff: Staff, query: InvoiceQuery): Promise<Page<InvoiceSummary>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const scope = { garageId: staff.garageId, locationIds };
    const invoices = await listInvoices(this.database, scope, query, this.clock.getCurrentTime());
    return createPage(invoices, query.limit, (invoice) => invoice.sequenceNumber);
  }

  getUnpaidTotal(staff: Staff, query: UnpaidTotalQuery): Promise<UnpaidTotal> {
    return getUnpaidTotal(this.database, selectLocationIds(staff, query.locationId));
  }

  async getInvoice(staff: Staff, invoiceId: string): Promise<InvoiceRow> {
    return requireFound(await findInvoice(this.database, staff.locationIds, invoiceId), 'invoice', {
      invoiceId,
    });
  }

  async getInvoicePdf(staff: Staff, invoiceId: string): Promise<StreamableFile> {
    return this.renderPdf(await this.getInvoice(staff, invoiceId));
  }

  async getJobInvoicePdf(actor: CustomerActor, jobId: string): Promise<StreamableFile> {
    await requireJob(this.database, actor, jobId);
    const invoice = requireFound(
      await findNonVoidInvoice(this.database, jobId),
      'non-void invoice',
      { jobId },
    );
    return this.renderPdf(invoice);
  }

  private async renderPdf(invoice: InvoiceRow): Promise<StreamableFile> {
    const { logoMediaId } = invoice;
    const logo = logoMediaId
      ? await this.mediaService.findFile(logoMediaId, 'thumbnail')
      : undefined;
    return renderInvoicePdf(invoice, logo);
  }
}
