import type { DatabaseClient } from '../common/database/database-client.js';
import type { Delivery } from './notifications.schemas.js';

export interface DeliveryAttempt extends Pick<Delivery, 'id' | 'channel' | 'text'> {
  destination: string;
  title: string;
  refId: string;
  attemptCount: number;
  garageId: string | null;
  /** The location whose staff see the delivery in a job's activity. */
  jobLocationId: string | null;
}

/** Counts an attempt. Returns undefined for a notification that is no longer pending. */
export function startDeliveryAttempt(
  client: DatabaseClient,
  notificationId: string,
  now: Date,
): Promise<DeliveryAttempt | undefined> {
  return client.queryOptionalRow(
    `UPDATE notifications SET attempt_count = attempt_count + 1, enqueued_at = $2
     WHERE id = $1 AND status = 'pending'
     RETURNING *,
       (SELECT garage_id FROM customers WHERE id = customer_id),
       (SELECT location_id FROM jobs WHERE id = ref_id) AS job_location_id`,
    [notificationId, now],
  );
}

/** A null `failureReason` means that the message was sent. */
export async function storeDeliveryResult(
  client: DatabaseClient,
  notificationId: string,
  failureReason: Delivery['failureReason'],
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'UPDATE notifications SET status = $2, failure_reason = $3, sent_at = $4 WHERE id = $1',
    [notificationId, failureReason ? 'failed' : 'sent', failureReason, failureReason ? null : now],
  );
}

export async function resetDelivery(
  client: DatabaseClient,
  notificationId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `UPDATE notifications
     SET status = 'pending', failure_reason = NULL, attempt_count = 0, enqueued_at = $2
     WHERE id = $1`,
    [notificationId, now],
  );
}

export async function claimStalledDeliveries(
  client: DatabaseClient,
  cutoff: Date,
  now: Date,
): Promise<string[]> {
  const rows = await client.queryRows<{ id: string }>(
    `UPDATE notifications SET enqueued_at = $2
     WHERE status = 'pending' AND enqueued_at < $1
     RETURNING id`,
    [cutoff, now],
  );
  return rows.map((row) => row.id);
}

/** Newest first. An SMS cannot be resent after the customer's number or consent changed. */
export function listDeliveries(client: DatabaseClient, refId: string): Promise<Delivery[]> {
  return client.queryRows(
    `SELECT notifications.*,
       status = 'failed'
         AND (channel = 'push' OR (destination = phone AND NOT is_sms_refused)) AS can_resend
     FROM notifications
     JOIN customers ON customers.id = notifications.customer_id
     WHERE ref_id = $1 AND channel <> 'inapp'
     ORDER BY sequence_number DESC`,
    [refId],
  );
}
