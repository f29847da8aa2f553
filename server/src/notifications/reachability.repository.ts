import type { DatabaseClient } from '../common/database/database-client.js';
import { createPhoneBlockedSql } from './callbacks/sms-blocks.repository.js';
import type { UnreachableReason } from './notifications.schemas.js';

/** The UK's 01 to 03 and Germany's 02 to 09. A number in the US or Canada does not reveal its type. */
const LANDLINE_PATTERN = '^[+](44[1-3]|49[2-9])';

/** The `UnreachableReason` of a joined `customers` row. `userIdSql` is the account to notify. */
export function createUnreachableReasonSql(userIdSql: string): string {
  return `CASE
    WHEN customers.id IS NULL OR (${userIdSql}) IS NOT NULL THEN NULL
    WHEN customers.phone IS NULL THEN 'no_phone'
    WHEN ${createPhoneBlockedSql('customers.phone')} THEN 'sms_blocked'
    WHEN customers.is_sms_refused THEN 'sms_refused'
    WHEN customers.is_phone_unconfirmed THEN 'phone_unconfirmed'
    WHEN customers.phone ~ '${LANDLINE_PATTERN}' THEN 'landline'
    WHEN (
      SELECT status = 'failed' AND destination = customers.phone FROM notifications
      WHERE customer_id = customers.id AND channel = 'sms'
      ORDER BY sequence_number DESC LIMIT 1
    ) THEN 'sms_failed'
  END AS unreachable_reason`;
}

/** Returns null if `customerId` was deleted or merged after the caller read it. */
export async function getUnreachableReason(
  client: DatabaseClient,
  customerId: string,
  userId: string | null,
): Promise<UnreachableReason | null> {
  const row = await client.queryOptionalRow<{ unreachableReason: UnreachableReason | null }>(
    `SELECT ${createUnreachableReasonSql('$2::uuid')} FROM customers WHERE id = $1`,
    [customerId, userId],
  );
  return row?.unreachableReason ?? null;
}
