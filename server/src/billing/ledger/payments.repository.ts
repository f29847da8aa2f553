import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { Payment } from '../../jobs/job-payments.schemas.js';

export interface PaymentRow extends Pick<
  Payment,
  'id' | 'kind' | 'amount' | 'method' | 'date' | 'reference' | 'note' | 'byName'
> {
  customerId: string;
  locationId: string;
  depositJobId: string | null;
  byUserId: string | null;
}

/** Returns the ID of the payment or refund. */
export async function insertPayment(
  client: DatabaseClient,
  payment: Omit<PaymentRow, 'id'>,
  now: Date,
): Promise<string> {
  const sql = `INSERT INTO payments (customer_id, location_id, deposit_job_id, kind, amount, method,
      date, reference, note, by_user_id, by_name, at)
    VALUES ($customerId, $locationId, $depositJobId, $kind, $amount, $method,
      $date, $reference, $note, $byUserId, $byName, $now)
    RETURNING id`;
  const { id } = await client.queryRow<{ id: string }>(...bindParameters(sql, { ...payment, now }));
  return id;
}

export function findPayment(
  client: DatabaseClient,
  locationIds: string[],
  paymentId: string,
): Promise<PaymentRow | undefined> {
  return client.queryOptionalRow(
    'SELECT * FROM payments WHERE id = $2 AND location_id = ANY ($1)',
    [locationIds, paymentId],
  );
}

export function getLedgerSettings(
  client: DatabaseClient,
  locationId: string,
): Promise<{ timeZone: string; currency: string }> {
  return client.queryRow(
    `SELECT locations.time_zone, garages.currency
     FROM locations JOIN garages ON garages.id = garage_id WHERE locations.id = $1`,
    [locationId],
  );
}

/** Copies the stored values to `payment_corrections`, and replaces them with those of `payment`. */
export async function updatePayment(
  client: DatabaseClient,
  payment: PaymentRow,
  correction: { reason: string | null; byName: string; now: Date },
): Promise<void> {
  const sql = `WITH correction AS (
      INSERT INTO payment_corrections (payment_id, previous_amount, previous_method, previous_date,
        previous_reference, reason, by_name, at)
      SELECT id, amount, method, date, reference, $reason, $byName, $now FROM payments WHERE id = $id
    )
    UPDATE payments SET amount = $amount, method = $method, date = $date, reference = $reference
    WHERE id = $id`;
  await client.executeStatement(...bindParameters(sql, { ...payment, ...correction }));
}
