import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { createPage, type Page } from '../common/pagination.js';
import { listInvoices } from './invoice-lists.repository.js';
import { findInvoice, getUnpaidTotal, type InvoiceRow } from './invoices.repository.js';
import type {
  InvoiceQuery,
  InvoiceSummary,
  UnpaidTotal,
  UnpaidTotalQuery,
} from './invoices.schemas.js';

@Injectable()
export class InvoiceReader {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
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
}
