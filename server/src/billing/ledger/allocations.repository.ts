import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Allocation } from './allocation-rules.js';

const FROM_ALLOCATIONS = `
  FROM payment_allocations AS allocations
  JOIN payments ON payments.id = payment_id
  LEFT JOIN jobs ON jobs.id = allocations.job_id`;

/** A deposit, or credit if `jobNumber` is null. */
export interface UnusedAllocation extends Allocation {
  jobNumber: string | null;
}

/** Lists what pays `invoiceId`, newest payment first. */
export function listInvoiceAllocations(
  client: DatabaseClient,
  invoiceId: string,
): Promise<Allocation[]> {
  return client.queryRows(
    `SELECT allocations.* ${FROM_ALLOCATIONS}
     WHERE invoice_id = $1 AND refund_id IS NULL ORDER BY payments.sequence_number DESC`,
    [invoiceId],
  );
}

/** Lists what is reserved for `jobId`, oldest payment first. */
export function listDepositAllocations(
  client: DatabaseClient,
  jobId: string,
): Promise<Allocation[]> {
  return client.queryRows(
    `SELECT allocations.* ${FROM_ALLOCATIONS}
     WHERE job_id = $1 AND invoice_id IS NULL AND refund_id IS NULL
     ORDER BY payments.sequence_number`,
    [jobId],
  );
}

/** Lists the credit that the deposits for `jobId` left to the job's customer. */
export function listSurplusAllocations(
  client: DatabaseClient,
  jobId: string,
): Promise<Allocation[]> {
  return client.queryRows(
    `SELECT allocations.* ${FROM_ALLOCATIONS}
     WHERE payments.customer_id = (SELECT customer_id FROM jobs WHERE id = $1)
       AND deposit_job_id = $1 AND job_id IS NULL AND refund_id IS NULL`,
    [jobId],
  );
}

/** Lists deposits and credit, oldest payment first. The deposit of a cancelled job is credit. */
export function listUnusedAllocations(
  client: DatabaseClient,
  locationIds: string[],
  customerId: string,
): Promise<UnusedAllocation[]> {
  return client.queryRows(
    `SELECT allocations.*, CASE WHEN stage <> 'cancelled' THEN jobs.number END AS job_number
     ${FROM_ALLOCATIONS}
     WHERE payments.customer_id = $2 AND invoice_id IS NULL AND refund_id IS NULL
       AND coalesce(jobs.location_id, payments.location_id) = ANY ($1)
     ORDER BY payments.sequence_number`,
    [locationIds, customerId],
  );
}

export async function listCreditAllocations(
  client: DatabaseClient,
  locationIds: string[],
  customerId: string,
): Promise<Allocation[]> {
  const allocations = await listUnusedAllocations(client, locationIds, customerId);
  return allocations.filter(({ jobNumber }) => jobNumber === null);
}

/** Lists the rows of a payment or refund: credit, then deposits, then the newest invoice. */
export function listPaymentAllocations(
  client: DatabaseClient,
  paymentId: string,
): Promise<Allocation[]> {
  return client.queryRows(
    `SELECT allocations.*
     FROM payment_allocations AS allocations LEFT JOIN invoices ON invoices.id = invoice_id
     WHERE payment_id = $1 OR refund_id = $1
     ORDER BY invoices.sequence_number DESC NULLS FIRST, allocations.job_id NULLS FIRST`,
    [paymentId],
  );
}

export async function insertAllocation(
  client: DatabaseClient,
  { paymentId, amount, jobId, invoiceId, refundId }: Omit<Allocation, 'id'>,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO payment_allocations (payment_id, amount, job_id, invoice_id, refund_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [paymentId, amount, jobId, invoiceId, refundId],
  );
}

/** Subtracts `amount` from the row `id`, or deletes the row if that is all of it. */
export async function reduceAllocation(
  client: DatabaseClient,
  { id, amount }: Allocation,
): Promise<void> {
  await client.executeStatement(
    `WITH deleted AS (DELETE FROM payment_allocations WHERE id = $1 AND amount = $2)
     UPDATE payment_allocations SET amount = amount - $2 WHERE id = $1 AND amount <> $2`,
    [id, amount],
  );
}

export function recalculateInvoicePaid(
  client: DatabaseClient,
  invoiceId: string,
): Promise<{ locationId: string }> {
  return client.queryRow(
    `UPDATE invoices SET paid = (
       SELECT coalesce(sum(amount), 0) FROM payment_allocations
       WHERE invoice_id = $1 AND refund_id IS NULL)
     WHERE id = $1 RETURNING location_id`,
    [invoiceId],
  );
}
