import type { DatabaseClient } from '../common/database/database-client.js';
import type { UnreachableReason } from './notifications.schemas.js';

/** The `UnreachableReason` of a joined `customers` row, or NULL. */
export const UNREACHABLE_REASON = `CASE
    WHEN customers.linked_user_id IS NOT NULL THEN NULL
    WHEN customers.phone IS NULL THEN 'no_phone'
    WHEN customers.is_sms_refused THEN 'sms_refused'
    WHEN customers.is_phone_unconfirmed THEN 'phone_unconfirmed'
    WHEN (
      SELECT status = 'failed' AND destination = customers.phone FROM notifications
      WHERE customer_id = customers.id AND channel = 'sms'
      ORDER BY sequence_number DESC LIMIT 1
    ) THEN 'sms_failed'
  END AS unreachable_reason`;

export async function getUnreachableReason(
  client: DatabaseClient,
  customerId: string,
): Promise<UnreachableReason | null> {
  const row = await client.queryRow<{ unreachableReason: UnreachableReason | null }>(
    `SELECT ${UNREACHABLE_REASON} FROM customers WHERE id = $1`,
    [customerId],
  );
  return row.unreachableReason;
}
