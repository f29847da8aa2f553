import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobSales } from './job-profit-rules.js';

/** Sums the sales entries of the non-void invoice of `jobId`, including its credit notes. */
export function findInvoicedSales(
  client: DatabaseClient,
  jobId: string,
): Promise<JobSales | undefined> {
  return client.queryOptionalRow(
    `SELECT sum(subtotal) AS subtotal, sum(cost) AS cost, sum(uncosted_subtotal) AS uncosted_subtotal
     FROM sales_entries
     WHERE invoice_id = (SELECT id FROM invoices WHERE job_id = $1 AND voided_at IS NULL)
     GROUP BY invoice_id`,
    [jobId],
  );
}
