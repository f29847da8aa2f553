import type { DatabaseClient } from '../../common/database/database-client.js';
import { createIsoInstantSql } from '../../common/database/timestamps.js';
import { createCurrentDateSql } from '../../common/time-zones/time-zones.repository.js';
import type { CustomerPayment, CustomerPaymentQuery, OpenInvoice } from './accounts.schemas.js';

/** The invoices and jobs of the row `payments`, at the locations in `locationIdsSql`. */
export function createAllocationsJsonSql(locationIdsSql: string): string {
  return `(SELECT coalesce(json_agg(shares ORDER BY number), '[]') FROM (
    SELECT jobs.id AS "jobId", invoices.id AS "invoiceId",
      coalesce(invoices.number, jobs.number) AS number, sum(allocations.amount) AS amount
    FROM payment_allocations AS allocations
    JOIN jobs ON jobs.id = allocations.job_id
    LEFT JOIN invoices ON invoices.id = invoice_id
    WHERE (payment_id = payments.id OR refund_id = payments.id) AND jobs.location_id = ANY (${locationIdsSql})
    GROUP BY jobs.id, invoices.id
  ) AS shares)`;
}

/** The days that the row `invoices` of `locationIdsSql` is overdue at the instant `nowSql`. */
export function createOverdueDaysSql(nowSql: string, locationIdsSql: string): string {
  return `greatest(0, ${createCurrentDateSql(nowSql, locationIdsSql)} - due_date)`;
}

/** $1 holds the IDs of the caller's locations. */
const SELECT_CUSTOMER_PAYMENTS = `
  SELECT payments.*, deposit_job_id IS NOT NULL AS is_deposit,
    ${createAllocationsJsonSql('$1')} AS allocations,
    (SELECT coalesce(json_agg(json_build_object(
       'previousAmount', previous_amount, 'previousMethod', previous_method,
       'previousDate', previous_date, 'previousReference', previous_reference, 'reason', reason,
       'byName', by_name, 'at', ${createIsoInstantSql('at')}
     ) ORDER BY id), '[]')
     FROM payment_corrections WHERE payment_id = payments.id) AS corrections
  FROM payments WHERE location_id = ANY ($1)`;

export function getCustomerPayment(
  client: DatabaseClient,
  locationIds: string[],
  paymentId: string,
): Promise<CustomerPayment> {
  return client.queryRow(`${SELECT_CUSTOMER_PAYMENTS} AND id = $2`, [locationIds, paymentId]);
}

export function listCustomerPayments(
  client: DatabaseClient,
  locationIds: string[],
  customerId: string,
  { cursor, limit }: CustomerPaymentQuery,
): Promise<(CustomerPayment & { sequenceNumber: number })[]> {
  return client.queryRows(
    `${SELECT_CUSTOMER_PAYMENTS} AND customer_id = $2
       AND ($3::date IS NULL OR (date, sequence_number) < ($3, $4))
     ORDER BY date DESC, sequence_number DESC LIMIT $5`,
    [locationIds, customerId, cursor?.date, cursor?.sequenceNumber, limit + 1],
  );
}

/** Lists the invoices that have a balance or are in `includedIds`, oldest first. */
export function listOpenInvoices(
  client: DatabaseClient,
  locationIds: string[],
  customerId: string,
  now: Date,
  includedIds: string[] = [],
): Promise<OpenInvoice[]> {
  return client.queryRows(
    `SELECT id, number, job_id, location_id, vehicle ->> 'plate' AS plate, issue_date, due_date,
       total, balance, details ->> 'purchaseOrder' AS purchase_order,
       ${createOverdueDaysSql('$3', '$1')} AS overdue_days
     FROM invoices
     WHERE customer_id = $2 AND (balance > 0 OR id = ANY ($4)) AND location_id = ANY ($1)
     ORDER BY sequence_number`,
    [locationIds, customerId, now, includedIds],
  );
}
