import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import { calculateInvoiceCosts } from '../invoice-line-rules.js';
import { findNonVoidInvoice, publishInvoiceChange } from '../invoices.repository.js';
import { listInvoiceEntries } from './sales-entry-rules.js';

/**
 * Stores `unitCost` on the job's non-void invoice, if any, and recalculates the cost columns of its
 * sales entries. Sales and tax are unchanged. The caller holds the lock of `lockJobLedger`.
 */
export async function updateInvoicedCost(
  client: DatabaseClient,
  job: JobRow,
  lineItemId: string,
  unitCost: number,
): Promise<void> {
  const invoice = await findNonVoidInvoice(client, job.id);
  if (!invoice) {
    return;
  }
  const lines = invoice.lines.map((line) =>
    line.id === lineItemId ? { ...line, unitCost } : line,
  );
  const { costTotal, uncostedLineCount } = calculateInvoiceCosts(lines, invoice.currency);
  await client.executeStatement(
    'UPDATE invoices SET cost_total = $2, uncosted_line_count = $3, lines = $4 WHERE id = $1',
    [invoice.id, costTotal, uncostedLineCount, JSON.stringify(lines)],
  );
  const entries = listInvoiceEntries({ ...invoice, lines });
  await client.executeStatement(
    `UPDATE sales_entries SET uncosted_subtotal = "uncostedSubtotal",
       cost = CASE kind WHEN 'invoice' THEN $2 ELSE cost END,
       uncosted_line_count = CASE kind WHEN 'invoice' THEN $3 ELSE uncosted_line_count END
     FROM json_to_recordset($4) AS entries ("creditNoteId" uuid, "uncostedSubtotal" numeric)
     WHERE invoice_id = $1 AND credit_note_id IS NOT DISTINCT FROM "creditNoteId"`,
    [invoice.id, costTotal, uncostedLineCount, JSON.stringify(entries)],
  );
  await publishInvoiceChange(client, job, invoice.id);
}
