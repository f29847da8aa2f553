import { LOCATION_TOWN } from '../common/addresses.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { createPaymentsJsonSql } from '../jobs/job-payments.repository.js';
import { type JobRow, publishJobChange } from '../jobs/jobs.repository.js';
import type { Totals } from '../pricing/pricing.schemas.js';
import { CREDIT_NOTES_JSON } from './credit-notes/credit-notes.repository.js';
import type { InvoiceCosts } from './invoice-line-rules.js';
import type { InvoiceTerms } from './invoice-rules.js';
import type { Invoice, UnpaidTotal } from './invoices.schemas.js';

export interface InvoiceRow extends Invoice {
  logoMediaId: string | null;
}

interface NewInvoice
  extends InvoiceCosts, Pick<Invoice, 'lines' | 'details' | 'issueDate' | 'dueDate'> {
  jobId: string;
  sequenceNumber: number;
  totals: Totals;
}

export const SELLER_JSON = `jsonb_build_object('name', garages.name, 'taxId', garages.tax_id,
  'address', locations.address, 'town', ${LOCATION_TOWN}, 'postcode', locations.postcode,
  'countryCode', locations.country_code, 'phone', locations.phone)`;

export const BILLED_CUSTOMER_JSON = `jsonb_build_object('name', customers.name,
  'address', customers.address, 'taxId', customers.tax_id)`;

/** One statement, so that `paid` and `payments` come from the same database snapshot. */
const SELECT_INVOICES = `
  SELECT invoices.*,
    (SELECT number FROM jobs WHERE id = invoices.job_id) AS job_number,
    (SELECT id FROM invoices AS replacement
     WHERE job_id = invoices.job_id AND voided_at IS NULL AND id <> invoices.id) AS replacement_id,
    ${CREDIT_NOTES_JSON} AS credit_notes,
    ${createPaymentsJsonSql('invoice_id = invoices.id')} AS payments
  FROM invoices`;

/** Has no scope filter: the caller has already established access to `invoiceId`. */
export function getInvoice(client: DatabaseClient, invoiceId: string): Promise<Invoice> {
  return client.queryRow(`${SELECT_INVOICES} WHERE id = $1`, [invoiceId]);
}

export function findInvoice(
  client: DatabaseClient,
  locationIds: string[],
  invoiceId: string,
): Promise<InvoiceRow | undefined> {
  return client.queryOptionalRow(`${SELECT_INVOICES} WHERE id = $2 AND location_id = ANY ($1)`, [
    locationIds,
    invoiceId,
  ]);
}

/** Has no scope filter: the caller has already established access to `jobId`. */
export function findNonVoidInvoice(
  client: DatabaseClient,
  jobId: string,
): Promise<(InvoiceRow & { status: Exclude<Invoice['status'], 'void'> }) | undefined> {
  return client.queryOptionalRow(`${SELECT_INVOICES} WHERE job_id = $1 AND voided_at IS NULL`, [
    jobId,
  ]);
}

export function getUnpaidTotal(
  client: DatabaseClient,
  locationIds: string[],
): Promise<UnpaidTotal> {
  return client.queryRow(
    `SELECT coalesce(sum(balance), 0) AS balance, count(*) AS invoice_count
     FROM invoices WHERE location_id = ANY ($1) AND balance > 0`,
    [locationIds],
  );
}

export function getInvoiceTerms(client: DatabaseClient, job: JobRow): Promise<InvoiceTerms> {
  return client.queryRow(
    `SELECT locations.time_zone, coalesce((SELECT payment_terms_days FROM customers WHERE id = $2),
       garages.payment_terms_days) AS payment_terms_days
     FROM locations JOIN garages ON garages.id = garage_id WHERE locations.id = $1`,
    [job.locationId, job.customerId],
  );
}

/** Snapshots the logo, seller, customer and vehicle. Returns the invoice's ID. */
export async function insertInvoice(
  client: DatabaseClient,
  invoice: NewInvoice,
  now: Date,
): Promise<string> {
  const { jobId, sequenceNumber, lines, totals, issueDate, dueDate } = invoice;
  const { subtotal, taxRatePct, tax, total } = totals;
  const { id } = await client.queryRow<{ id: string }>(
    {
      name: 'insert_invoice',
      text: `INSERT INTO invoices (job_id, sequence_number, issued_at, lines, subtotal, tax_rate_pct, tax,
         total, garage_id, location_id, currency, time_zone, issue_date, due_date,
         logo_media_id, seller, customer, vehicle, customer_id, taxes, is_tax_inclusive, is_tax_exempt,
         details, cost_total, uncosted_line_count)
       SELECT jobs.id, $2, $3::timestamptz, $4, $5, $6, $7, $8,
         jobs.garage_id, jobs.location_id, garages.currency, locations.time_zone,
         $9, $10, garages.logo_media_id,
         ${SELLER_JSON}, ${BILLED_CUSTOMER_JSON},
         jsonb_build_object('plate', vehicles.plate, 'make', vehicles.make, 'model', vehicles.model,
           'year', vehicles.year, 'vin', vehicles.vin,
           'odometer', jobs.odometer_in, 'odometerUnit', jobs.odometer_unit),
         jobs.customer_id, $11, $12, $13, $14, $15, $16
       FROM jobs
       JOIN garages ON garages.id = jobs.garage_id
       JOIN locations ON locations.id = jobs.location_id
       JOIN customers ON customers.id = jobs.customer_id
       JOIN vehicles ON vehicles.id = jobs.vehicle_id
       WHERE jobs.id = $1
       RETURNING id`,
    },
    [
      jobId,
      sequenceNumber,
      now,
      JSON.stringify(lines),
      subtotal,
      taxRatePct,
      tax,
      total,
      issueDate,
      dueDate,
      JSON.stringify(totals.taxes),
      totals.isTaxInclusive,
      totals.isTaxExempt,
      invoice.details,
      invoice.costTotal,
      invoice.uncostedLineCount,
    ],
  );
  return id;
}

export async function markInvoiceVoid(
  client: DatabaseClient,
  invoiceId: string,
  { reason, byName }: { reason: string; byName: string },
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'UPDATE invoices SET void_reason = $2, voided_by_name = $3, voided_at = $4 WHERE id = $1',
    [invoiceId, reason, byName, now],
  );
}

export async function publishInvoiceChange(
  client: DatabaseClient,
  job: JobRow,
  invoiceId: string,
): Promise<void> {
  await publishChange(client, 'invoice', invoiceId, [job.locationId]);
  await publishJobChange(client, job);
}
