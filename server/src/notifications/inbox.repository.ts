import type { Session } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import type { Notification, NotificationQuery, UnreadCount } from './notifications.schemas.js';

const FROM_INBOX = `FROM notifications
  WHERE user_id = $1 AND channel = 'inapp'
    AND (staff_location_id IS NULL OR staff_location_id = ANY ($2))`;

export function listNotifications(
  client: DatabaseClient,
  { userId, staff }: Session,
  { refId, cursor, limit }: NotificationQuery,
): Promise<(Notification & { sequenceNumber: number })[]> {
  return client.queryRows(
    `SELECT * ${FROM_INBOX}
       AND ($3::uuid IS NULL OR ref_id = $3)
       AND ($4::bigint IS NULL OR sequence_number < $4)
     ORDER BY sequence_number DESC
     LIMIT $5`,
    [userId, staff?.locationIds, refId, cursor, limit + 1],
  );
}

export function countUnreadNotifications(
  client: DatabaseClient,
  { userId, staff }: Session,
): Promise<UnreadCount> {
  return client.queryRow(
    {
      name: 'count_unread_notifications',
      text: `SELECT count(*) AS unread_count ${FROM_INBOX} AND NOT read`,
    },
    [userId, staff?.locationIds],
  );
}

/** Returns the number of notifications that changed. */
export function markNotificationsRead(
  client: DatabaseClient,
  userId: string,
  refId: string | undefined,
): Promise<number> {
  return client.executeStatement(
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND channel = 'inapp' AND NOT read AND ($2::uuid IS NULL OR ref_id = $2)`,
    [userId, refId],
  );
}

/** Marks the matching in-app notifications read for all of their recipients. */
export async function markMatchingNotificationsRead(
  client: DatabaseClient,
  { refId, refType, kind }: Pick<Notification, 'refId' | 'refType' | 'kind'>,
): Promise<void> {
  const rows = await client.queryRows<{ userId: string }>(
    `UPDATE notifications SET read = true
     WHERE ref_id = $1 AND ref_type = $2 AND kind = $3 AND channel = 'inapp' AND NOT read
     RETURNING user_id`,
    [refId, refType, kind],
  );
  await publishChange(client, 'notification', refId, [...new Set(rows.map((row) => row.userId))]);
}
