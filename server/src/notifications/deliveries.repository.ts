import type { DatabaseClient } from '../common/database/database-client.js';
import { createWaitingTaskSql } from '../common/tasks/tasks.repository.js';
import { createPhoneBlockedSql } from './callbacks/sms-blocks.repository.js';
import { HAS_PENDING_PREDECESSOR, IS_OUTDATED } from './delivery-order.repository.js';
import type { Delivery } from './notifications.schemas.js';
import { isSmsPermitted, type SmsConsent } from './sms-consent-rules.js';
import { SMS_CONSENT_JSON } from './sms-consent.repository.js';
import { IS_EMAIL_CURRENT } from './unsent-emails.repository.js';

const MAX_ACCOUNT_EMAIL_COUNT = 10;

export type PendingDelivery = Pick<Delivery, 'id' | 'channel'>;

export interface DeliveryAttempt
  extends Pick<Delivery, 'id' | 'channel' | 'text'>, DestinationState {
  title: string;
  refId: string;
  attemptCount: number;
  isPhoneBlocked: boolean;
  /** The same in each retry. A resend has a new one, because a gateway discards a repeated ID. */
  messageId: string;
  customerId: string | null;
  garageId: string | null;
  /** Null without `garageId`, and for a garage of release 1.0.0. */
  garageSignedUpAt: string | null;
  staffLocationId: string | null;
  /** The location whose staff see the delivery in a job's activity. */
  jobLocationId: string | null;
}

interface DestinationState {
  destination: string;
  isPushRegistered: boolean;
  isEmailCurrent: boolean;
  isGuestSms: boolean;
  /** Null unless the message is an SMS to a customer. */
  smsConsent: SmsConsent | null;
}

/** The garage of a message to a customer, a guest or a supplier. */
const SENDER_GARAGE_ID = `coalesce(
  (SELECT garage_id FROM customers WHERE id = notifications.customer_id),
  (SELECT garage_id FROM bookings WHERE id = notifications.ref_id),
  (SELECT garage_id FROM unsent_emails WHERE notification_id = notifications.id))`;

const DESTINATION_STATE_COLUMNS = `
  channel = 'push' AND EXISTS (
    SELECT FROM sessions WHERE push_token = destination AND user_id = notifications.user_id)
    AND (staff_location_id IS NULL OR EXISTS (
      SELECT FROM staff_scopes
      WHERE user_id = notifications.user_id AND staff_location_id = ANY (location_ids))
  ) AS is_push_registered,
  channel = 'email' AND ${IS_EMAIL_CURRENT} AS is_email_current,
  channel = 'sms' AND customer_id IS NULL AS is_guest_sms,
  (SELECT ${SMS_CONSENT_JSON}
   FROM customers
   LEFT JOIN users ON users.id = linked_user_id
   WHERE customers.id = customer_id AND channel = 'sms') AS sms_consent`;

/** False after the device signed out, the number or consent changed, or the email became obsolete. */
function isDestinationCurrent({
  destination,
  isPushRegistered,
  isEmailCurrent,
  isGuestSms,
  smsConsent,
}: DestinationState): boolean {
  return smsConsent
    ? isSmsPermitted(destination, smsConsent)
    : isPushRegistered || isEmailCurrent || isGuestSms;
}

/** Deletes the pending notification if its destination is obsolete, and returns whether it is. */
export async function deleteObsoleteDelivery(
  client: DatabaseClient,
  delivery: PendingDelivery & DestinationState,
): Promise<boolean> {
  if (isDestinationCurrent(delivery)) {
    return false;
  }
  await client.executeStatement(`DELETE FROM notifications WHERE id = $1 AND status = 'pending'`, [
    delivery.id,
  ]);
  return true;
}

export function findPendingDelivery(
  client: DatabaseClient,
  notificationId: string,
): Promise<(PendingDelivery & DestinationState) | undefined> {
  return client.queryOptionalRow(
    `SELECT id, channel, destination, ${DESTINATION_STATE_COLUMNS}
     FROM notifications WHERE id = $1 AND status = 'pending'`,
    [notificationId],
  );
}

/**
 * Counts an attempt. Returns undefined for a notification that is not pending, is being sent or has
 * a pending predecessor.
 */
export function startDeliveryAttempt(
  client: DatabaseClient,
  notificationId: string,
  now: Date,
): Promise<DeliveryAttempt | undefined> {
  return client.queryOptionalRow(
    {
      name: 'start_delivery_attempt',
      text: `UPDATE notifications
        SET attempt_count = attempt_count + 1, enqueued_at = $2, is_sending = true
        WHERE id = $1 AND status = 'pending' AND NOT is_sending AND NOT (SELECT ${HAS_PENDING_PREDECESSOR})
        RETURNING id, channel, destination, title, text, ref_id, attempt_count, customer_id,
          staff_location_id, coalesce(resend_id, id) AS message_id, ${DESTINATION_STATE_COLUMNS},
          ${createPhoneBlockedSql('destination')} AS is_phone_blocked,
          ${SENDER_GARAGE_ID} AS garage_id,
          (SELECT signed_up_at FROM garages WHERE id = ${SENDER_GARAGE_ID}) AS garage_signed_up_at,
          (SELECT location_id FROM jobs WHERE id = ref_id) AS job_location_id`,
    },
    [notificationId, now],
  );
}

export async function endDeliveryAttempt(
  client: DatabaseClient,
  notificationId: string,
): Promise<void> {
  await client.executeStatement('UPDATE notifications SET is_sending = false WHERE id = $1', [
    notificationId,
  ]);
}

/** Ends the attempt. A null `failureReason` means sent. An earlier receipt takes precedence. */
export async function storeDeliveryResult(
  client: DatabaseClient,
  notificationId: string,
  failureReason: Delivery['failureReason'],
  now: Date,
): Promise<void> {
  const rowCount = await client.executeStatement(
    {
      name: 'store_delivery_result',
      text: `UPDATE notifications SET status = $2, failure_reason = $3, sent_at = $4, is_sending = false
       WHERE id = $1 AND receipt_status IS NULL`,
    },
    [notificationId, failureReason ? 'failed' : 'sent', failureReason, failureReason ? null : now],
  );
  if (rowCount === 0) {
    await endDeliveryAttempt(client, notificationId);
  }
}

export function resetDelivery(
  client: DatabaseClient,
  notificationId: string,
  now: Date,
): Promise<PendingDelivery[]> {
  return client.queryRows(
    `UPDATE notifications
     SET status = 'pending', failure_reason = NULL, attempt_count = 0, enqueued_at = $2,
       is_sending = false, receipt_status = NULL, resend_id = gen_random_uuid()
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
    `UPDATE notifications SET enqueued_at = $2, is_sending = false
     WHERE status = 'pending' AND enqueued_at < $1
       AND NOT ${createWaitingTaskSql(`'deliver_' || channel`, 'notifications.id')}
     RETURNING id, channel`,
    [cutoff, now],
  );
}

async function queryDeliveries(
  client: DatabaseClient,
  condition: string,
  id: string,
  limit?: number,
): Promise<Delivery[]> {
  const rows = await client.queryRows<
    Omit<Delivery, 'canResend'> & DestinationState & { isOutdated: boolean }
  >(
    `SELECT *, CASE channel WHEN 'email' THEN destination END AS recipient_email,
       ${IS_OUTDATED} AS is_outdated, ${DESTINATION_STATE_COLUMNS}
     FROM notifications
     WHERE ${condition}
     ORDER BY sequence_number DESC LIMIT $2`,
    [id, limit],
  );
  return rows.map((row) => ({
    ...row,
    canResend:
      row.status === 'failed' &&
      row.failureReason !== 'premium_number' &&
      !row.isOutdated &&
      isDestinationCurrent(row),
  }));
}

/** The messages to the customer, newest first. */
export function listDeliveries(client: DatabaseClient, refId: string): Promise<Delivery[]> {
  const condition = `ref_id = $1 AND customer_id IS NOT NULL AND channel <> 'inapp'`;
  return queryDeliveries(client, condition, refId);
}

/** The latest emails to `customerId` that belong to no job, newest first. */
export function listAccountEmails(client: DatabaseClient, customerId: string): Promise<Delivery[]> {
  const condition = `customer_id = $1 AND ref_type = 'customer'`;
  return queryDeliveries(client, condition, customerId, MAX_ACCOUNT_EMAIL_COUNT);
}
