import { createIsoInstantSql } from '../common/database/timestamps.js';

/** Selects the `Payment[]` that the `payment_allocations` rows matching `condition` belong to. */
export function createPaymentsJsonSql(condition: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object(
      'id', payments.id, 'kind', kind, 'amount', shares.amount, 'totalAmount', payments.amount,
      'method', method, 'reference', reference, 'note', payments.note, 'byName', by_name,
      'isDeposit', deposit_job_id IS NOT NULL,
      'isCorrected', (SELECT count(*) > 0 FROM payment_corrections WHERE payment_id = payments.id),
      'at', ${createIsoInstantSql('at')}, 'date', date
    ) ORDER BY date, at, payments.sequence_number), '[]')
    FROM (
      SELECT entry_id, sum(amount) AS amount
      FROM payment_allocations, LATERAL (VALUES (payment_id), (refund_id)) AS entries (entry_id)
      WHERE ${condition} GROUP BY entry_id
    ) AS shares
    JOIN payments ON payments.id = entry_id)`;
}

export const DEPOSITS_JSON = createPaymentsJsonSql(
  'job_id = jobs.id AND invoice_id IS NULL AND refund_id IS NULL',
);
