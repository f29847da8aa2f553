import type { DatabaseClient } from '../../common/database/database-client.js';
import type { ReceiptStatus } from '../notifications.schemas.js';

interface ChangedSms {
  refId: string;
  jobLocationId: string | null;
  /** True if the receipt moved `status` to or from `failed`. */
  hasFailureChanged: boolean;
}

/**
 * Also ends the retries of a pending SMS, since the gateway has evidently accepted it. `delivered`
 * is final. Returns undefined if `messageId` is unknown or the receipt changes nothing.
 */
export function storeSmsReceipt(
  client: DatabaseClient,
  messageId: string,
  receiptStatus: ReceiptStatus,
  now: Date,
): Promise<ChangedSms | undefined> {
  return client.queryOptionalRow(
    `UPDATE notifications SET receipt_status = $2, sent_at = coalesce(sent_at, $3),
       status = CASE $2 WHEN 'delivered' THEN 'sent' ELSE 'failed' END,
       failure_reason = CASE $2 WHEN 'undelivered' THEN 'gateway_error' END
     WHERE (resend_id = $1 OR (id = $1 AND resend_id IS NULL)) AND channel = 'sms'
       AND (receipt_status IS NULL OR receipt_status NOT IN ('delivered', $2))
     RETURNING ref_id, (SELECT location_id FROM jobs WHERE id = ref_id) AS job_location_id,
       (status = 'failed') <> (
         SELECT status = 'failed' FROM notifications AS previous WHERE previous.id = notifications.id
       ) AS has_failure_changed`,
    [messageId, receiptStatus, now],
  );
}
