import type { DatabaseClient } from '../common/database/database-client.js';
import type { Delivery } from './notifications.schemas.js';

/** True if notifications `older` and `newer` report the same state to the same destination. */
const IS_SAME_SEQUENCE = `older.ref_id = newer.ref_id AND older.destination = newer.destination
  AND older.sequence_number < newer.sequence_number AND older.ref_type = newer.ref_type
  AND (older.ref_type = 'owner_booking' OR older.kind = newer.kind
    AND older.kind IN ('stage_changed', 'estimate_sent', 'promised_time_changed'))`;

/** A condition on `notifications`. A later stage outdates a message even if it sent none itself. */
export const IS_OUTDATED = `(
  EXISTS (
    SELECT FROM notifications AS older, notifications AS newer
    WHERE older.id = notifications.id AND ${IS_SAME_SEQUENCE})
  OR kind = 'stage_changed' AND EXISTS (
    SELECT FROM jobs WHERE jobs.id = ref_id AND stage_changed_at > notifications.created_at))`;

/** Cancels the older messages in the sequence of `notificationId` that are waiting for a retry. */
export async function supersedePredecessors(
  client: DatabaseClient,
  notificationId: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE notifications AS older SET status = 'failed', failure_reason = 'superseded'
     FROM notifications AS newer
     WHERE newer.id = $1 AND ${IS_SAME_SEQUENCE}
       AND older.status = 'pending' AND older.attempt_count > 0 AND NOT older.is_sending`,
    [notificationId],
  );
}

/** A condition on `notifications`. */
export const HAS_PENDING_PREDECESSOR = `EXISTS (
  SELECT FROM notifications AS older, notifications AS newer
  WHERE newer.id = notifications.id AND ${IS_SAME_SEQUENCE} AND older.status = 'pending')`;

/** The next message in the sequence of `notificationId` without an attempt. Later ones wait for it. */
export function findWaitingSuccessor(
  client: DatabaseClient,
  notificationId: string,
): Promise<Pick<Delivery, 'id' | 'channel'> | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_waiting_successor',
      text: `SELECT newer.id, newer.channel FROM notifications AS older, notifications AS newer
       WHERE older.id = $1 AND ${IS_SAME_SEQUENCE}
         AND newer.status = 'pending' AND newer.attempt_count = 0
       ORDER BY newer.sequence_number LIMIT 1`,
    },
    [notificationId],
  );
}
