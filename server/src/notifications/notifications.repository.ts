import type { DatabaseClient } from '../common/database/database-client.js';
import { createEnqueueSql } from '../common/tasks/tasks.repository.js';
import type { Notification } from './notifications.schemas.js';

export interface Message extends Pick<Notification, 'kind' | 'refId' | 'title' | 'text'> {
  /**
   * `customer` marks an email that belongs to no job, `part_order` one to a supplier, and
   * `imported_service` a follow-up SMS without a job.
   */
  refType: Notification['refType'] | 'customer' | 'imported_service' | 'part_order';
  /** Set on a garage's message to its customer. */
  customerId?: string;
  /** Set on a message to staff or to a supplier. */
  staffLocationId?: string;
  /** Set on a message about a due reminder. */
  reminderId?: string;
  /** Set on a `service_due` message, because its job can have several such follow-ups. */
  followUpId?: string;
}

export interface Recipient {
  channel: 'inapp' | 'sms' | 'email';
  userId?: string;
  destination?: string;
  /** Replaces `Message.text`. */
  text?: string;
}

/**
 * Inserts one row per recipient, and a push for each session of an `inapp` recipient.
 * Enqueues and returns the rows that a sender must deliver.
 */
export function insertNotifications(
  client: DatabaseClient,
  recipients: Recipient[],
  message: Message,
  now: Date,
): Promise<{ id: string }[]> {
  return client.queryRows(
    {
      name: 'insert_notifications',
      text: `WITH recipients AS (
          SELECT * FROM json_to_recordset($1) AS ("userId" uuid, channel text, destination text, text text)
        ), inserted AS (
          INSERT INTO notifications (user_id, channel, destination, status, sent_at, kind, ref_type,
            ref_id, title, text, customer_id, staff_location_id, created_at, enqueued_at, reminder_id,
            follow_up_id)
          SELECT "userId", channel, destination,
            CASE channel WHEN 'inapp' THEN 'sent' ELSE 'pending' END,
            CASE channel WHEN 'inapp' THEN $9::timestamptz END,
            $2, $3, $4, $5, coalesce(text, $6), $7, $8, $9, $9, $10, $11
          FROM (
            TABLE recipients
            UNION ALL
            SELECT user_id, 'push', push_token, NULL FROM sessions
            WHERE user_id = ANY (ARRAY(SELECT "userId" FROM recipients)) AND push_token IS NOT NULL
          ) AS destinations
          ORDER BY channel
          RETURNING id, channel, status
        )
        SELECT id, ${createEnqueueSql(`'deliver_' || channel`, 'id')}
        FROM inserted WHERE status = 'pending'`,
    },
    [
      JSON.stringify(recipients),
      message.kind,
      message.refType,
      message.refId,
      message.title,
      message.text,
      message.customerId,
      message.staffLocationId,
      now,
      message.reminderId,
      message.followUpId,
    ],
  );
}

export function hasCustomerMessage(
  client: DatabaseClient,
  { kind, refId, customerId }: Pick<Message, 'kind' | 'refId' | 'customerId'>,
): Promise<boolean> {
  return client.hasRows(
    'SELECT FROM notifications WHERE ref_id = $1 AND kind = $2 AND customer_id = $3 LIMIT 1',
    [refId, kind, customerId],
  );
}

export async function hasLatestSmsFailed(
  client: DatabaseClient,
  { kind, refId }: Pick<Message, 'kind' | 'refId'>,
): Promise<boolean> {
  const sms = await client.queryOptionalRow<{ status: string }>(
    `SELECT status FROM notifications WHERE ref_id = $1 AND kind = $2 AND channel = 'sms'
     ORDER BY sequence_number DESC LIMIT 1`,
    [refId, kind],
  );
  return sms?.status === 'failed';
}

/** Deletes the in-app and push messages that a garage sent to a customer's account. */
export async function deleteAccountNotifications(
  client: DatabaseClient,
  customerId: string,
): Promise<void> {
  await client.executeStatement(
    'DELETE FROM notifications WHERE customer_id = $1 AND user_id IS NOT NULL',
    [customerId],
  );
}

/** Deletes the messages about `jobId` to its customer. A sent SMS or email stays as a record. */
export async function deleteJobNotifications(client: DatabaseClient, jobId: string): Promise<void> {
  await client.executeStatement(
    `DELETE FROM notifications
     WHERE ref_id = $1 AND ref_type = 'owner_job'
       AND (channel NOT IN ('sms', 'email') OR status <> 'sent')`,
    [jobId],
  );
}

/** For a customer who lost a job, which a queued statement or receipt can include. */
export async function deleteUnsentAccountEmails(
  client: DatabaseClient,
  customerId: string,
): Promise<void> {
  await client.executeStatement(
    `DELETE FROM notifications WHERE customer_id = $1 AND ref_type = 'customer' AND status <> 'sent'`,
    [customerId],
  );
}

/**
 * A delivery record is an SMS, an email, or a push to a customer. Follow-up messages never expire,
 * because their absence would make a reminder due again. Returns the number of deleted rows.
 */
export function deleteExpiredNotifications(
  client: DatabaseClient,
  isDeliveryRecord: boolean,
  cutoff: Date,
  rowLimit: number,
): Promise<number> {
  return client.executeStatement(
    `DELETE FROM notifications WHERE id = ANY (ARRAY(
       SELECT id FROM notifications
       WHERE (channel IN ('sms', 'email') OR channel = 'push' AND customer_id IS NOT NULL)::int = $1
         AND created_at < $2 AND kind NOT IN ('service_due', 'declined_work')
       ORDER BY created_at LIMIT $3 FOR UPDATE SKIP LOCKED))`,
    [Number(isDeliveryRecord), cutoff, rowLimit],
  );
}
