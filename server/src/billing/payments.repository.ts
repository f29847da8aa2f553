import type { DatabaseClient } from '../common/database/database-client.js';
import type { Payment, PaymentInput } from './invoices.schemas.js';

/** Stores a payment or refund, and applies it to `invoices.paid` in the same statement. */
export async function insertPayment(
  client: DatabaseClient,
  invoiceId: string,
  payment: PaymentInput & Pick<Payment, 'kind' | 'byName'>,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `WITH payment AS (
       INSERT INTO payments (invoice_id, kind, amount, method, note, by_name, at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING CASE kind WHEN 'refund' THEN -amount ELSE amount END AS delta
     )
     UPDATE invoices SET paid = paid + payment.delta FROM payment WHERE id = $1`,
    [invoiceId, payment.kind, payment.amount, payment.method, payment.note, payment.byName, now],
  );
}
