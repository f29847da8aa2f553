import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../live/live.repository.js';
import type { Notification } from './notifications.schemas.js';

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
