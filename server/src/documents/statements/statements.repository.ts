import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Posting } from './statement-rules.js';

/** Oldest first. As in the customer's account, an allocation belongs to the location of its job. */
export function listPostings(
  client: DatabaseClient,
  locationIds: string[],
  customerId: string,
): Promise<Posting[]> {
  return client.queryRows(
    `SELECT * FROM (
       SELECT entries.*, location_id, job_id, vehicle ->> 'plate' AS plate, due_date,
         details ->> 'purchaseOrder' AS purchase_order,
         NULL AS method, false AS is_reserved
       FROM invoices, LATERAL (
         SELECT 'invoice', id, issue_date, issued_at, sequence_number, total, number
         UNION ALL
         SELECT 'void', id, to_local_time(time_zone, voided_at)::date, voided_at, sequence_number,
           -total, number
         WHERE voided_at IS NOT NULL
         UNION ALL
         SELECT 'credit_note', id, issue_date, issued_at, sequence_number, -total, number
         FROM credit_notes WHERE invoice_id = invoices.id AND invoices.credited > 0
       ) AS entries (kind, source_id, date, at, sequence_number, amount, reference)
       WHERE customer_id = $2
       UNION ALL
       SELECT CASE WHEN entries.deposit_job_id IS NULL THEN entries.kind ELSE 'deposit' END,
         entries.id, entries.date, entries.at, entries.sequence_number,
         CASE entries.kind WHEN 'refund' THEN allocations.amount ELSE -allocations.amount END,
         entries.reference, coalesce(jobs.location_id, payments.location_id), jobs.id, NULL, NULL,
         NULL, entries.method,
         (stage <> 'cancelled' AND (invoice_id IS NULL OR payments.deposit_job_id = jobs.id)) IS TRUE
       FROM payments
       JOIN payment_allocations AS allocations ON payment_id = payments.id
       JOIN payments AS entries ON entries.id = ANY (ARRAY[payment_id, refund_id])
       LEFT JOIN jobs ON jobs.id = allocations.job_id
       WHERE payments.customer_id = $2
     ) AS postings
     WHERE location_id = ANY ($1)
     ORDER BY date, at, method IS NOT NULL, sequence_number`,
    [locationIds, customerId],
  );
}

/** Returns the names of `locationIds`, or null if they are all the locations of `garageId`. */
export async function getPartialScopeNames(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
): Promise<string[] | null> {
  const row = await client.queryOptionalRow<{ names: string[] }>(
    `SELECT array_agg(name ORDER BY name) FILTER (WHERE id = ANY ($2)) AS names
     FROM locations WHERE garage_id = $1
     HAVING bool_or(id <> ALL ($2))`,
    [garageId, locationIds],
  );
  return row?.names ?? null;
}
