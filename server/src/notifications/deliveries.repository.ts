import type { DatabaseClient } from '../common/database/database-client.js';
import type { Delivery } from './notifications.schemas.js';

export type PendingDelivery = Pick<Delivery, 'id' | 'channel'>;

export interface DeliveryAttempt extends Pick<Delivery, 'id' | 'channel' | 'text'> {
  destination: string;
  title: string;
  refId: string;
  attemptCount: number;
  garageId: string | null;
  /** The location whose staff see the delivery in a job's activity. */
  jobLocationId: string | null;
}

/** False after the device signed out, or after the customer's number or consent changed. */
const IS_DESTINATION_CURRENT = `CASE channel
  WHEN 'push' THEN EXISTS (
    SELECT FROM sessions WHERE push_token = destination AND user_id = notifications.user_id)
    AND (staff_location_id IS NULL OR EXISTS (
      SELECT FROM staff_scopes
      WHERE user_id = notifications.user_id AND staff_location_id = ANY (location_ids)))
  ELSE EXISTS (
    SELECT FROM customers
    LEFT JOIN users ON users.id = linked_user_id AND users.is_phone_confirmed AND users.sms_opt_in
    WHERE customers.id = customer_id AND NOT is_sms_refused
      AND destination IN (customers.phone, users.phone))
  END`;

export async function deleteDeliveryIfObsolete(
  client: DatabaseClient,
  notificationId: string,
): Promise<void> {
  await client.executeStatement(
    `DELETE FROM notifications WHERE id = $1 AND status = 'pending' AND NOT ${IS_DESTINATION_CURRENT}`,
    [notificationId],
  );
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

export function resetDelivery(
  client: DatabaseClient,
  notificationId: string,
  now: Date,
): Promise<PendingDelivery[]> {
  return client.queryRows(
    `UPDATE notifications
     SET status = 'pending', failure_reason = NULL, attempt_count = 0, enqueued_at = $2
     WHERE id = $1
     RETURNING id, channel`,
    [notificationId, now],
  );
}

export function claimStalledDeliveries(
  client: DatabaseClient,
  cutoff: Date,
  now: Date,
): Promise<PendingDelivery[]> {
  return client.queryRows(
    `UPDATE notifications SET enqueued_at = $2
     WHERE status = 'pending' AND enqueued_at < $1
     RETURNING id, channel`,
    [cutoff, now],
  );
}

/** The messages to the customer, newest first. */
export function listDeliveries(client: DatabaseClient, refId: string): Promise<Delivery[]> {
  return client.queryRows(
    `SELECT *, status = 'failed' AND ${IS_DESTINATION_CURRENT} AS can_resend
     FROM notifications
     WHERE ref_id = $1 AND customer_id IS NOT NULL AND channel <> 'inapp'
     ORDER BY sequence_number DESC`,
    [refId],
  );
}
