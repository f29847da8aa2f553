import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { NewSalesEntry } from './sales-entry-rules.js';

/** A credit note returns no stock, so it reverses no cost. */
export async function insertSalesEntry(
  client: DatabaseClient,
  invoiceId: string,
  entry: NewSalesEntry,
): Promise<void> {
  const sql = `WITH entry AS (
      INSERT INTO sales_entries (invoice_id, location_id, invoice_date, kind, credit_note_id, date,
        subtotal, tax, labour_subtotal, part_subtotal,
        fee_subtotal, sublet_subtotal, exempt_subtotal,
        untaxed_subtotal, uncosted_subtotal, cost, uncosted_line_count)
      SELECT id, location_id, issue_date, $kind, $creditNoteId, $date,
        $sign::numeric * $subtotal, $sign * $tax, $sign * $labourSubtotal, $sign * $partSubtotal,
        $sign * $feeSubtotal, $sign * $subletSubtotal, $sign * $exemptSubtotal,
        $sign * $untaxedSubtotal, $sign * $uncostedSubtotal,
        $costSign * cost_total, $costSign * uncosted_line_count
      FROM invoices WHERE id = $invoiceId
      RETURNING sequence_number, location_id, date
    )
    INSERT INTO sales_entry_taxes (sequence_number, location_id, date, name, rate_pct,
      taxable_amount, amount)
    SELECT entry.*, name, "ratePct", $sign * "taxableAmount", $sign * amount
    FROM entry, jsonb_to_recordset($taxes)
      AS taxes (name text, "ratePct" numeric, "taxableAmount" numeric, amount numeric)`;
  const sign = entry.kind === 'invoice' ? 1 : -1;
  const costSign = entry.kind === 'credit_note' ? 0 : sign;
  await client.executeStatement(
    ...bindParameters(sql, {
      ...entry,
      invoiceId,
      sign,
      costSign,
      taxes: JSON.stringify(entry.taxes),
    }),
  );
}
