import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { CreditNote } from './credit-notes.schemas.js';

interface NewCreditNote extends Omit<CreditNote, 'id' | 'number'> {
  invoiceId: string;
  sequenceNumber: number;
}

/** The credit notes of the row `invoices`, oldest first. */
export const CREDIT_NOTES_JSON = `(
  SELECT coalesce(json_agg(json_build_object(
    'id', id, 'number', number, 'issueDate', issue_date, 'reason', reason, 'byName', by_name,
    'lineIds', line_ids, 'subtotal', subtotal, 'taxes', taxes, 'tax', tax, 'total', total
  ) ORDER BY sequence_number), '[]')
  FROM credit_notes WHERE invoice_id = invoices.id)`;

/** Also adds the total to `invoices.credited`. Returns the credit note's ID. */
export async function insertCreditNote(
  client: DatabaseClient,
  creditNote: NewCreditNote,
  now: Date,
): Promise<string> {
  const sql = `WITH invoice AS (
      UPDATE invoices SET credited = credited + $total WHERE id = $invoiceId
      RETURNING id, garage_id, location_id
    )
    INSERT INTO credit_notes (invoice_id, garage_id, location_id, sequence_number, issued_at,
      issue_date, reason, by_name, line_ids, subtotal, taxes, tax, total)
    SELECT id, garage_id, location_id, $sequenceNumber, $now,
      $issueDate, $reason, $byName, $lineIds, $subtotal, $taxes, $tax, $total
    FROM invoice
    RETURNING id`;
  const { id } = await client.queryRow<{ id: string }>(
    ...bindParameters(sql, { ...creditNote, taxes: JSON.stringify(creditNote.taxes), now }),
  );
  return id;
}
