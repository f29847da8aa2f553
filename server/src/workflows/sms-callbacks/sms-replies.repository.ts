import { acquireAdvisoryLock } from '../../common/database/advisory-locks.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';

export interface StoredReply {
  id: string;
  phone: string;
}

/** Serializes the replies of `phone`, so that concurrent ones get one automatic answer. */
export function lockSmsReplies(client: DatabaseClient, phone: string): Promise<void> {
  return acquireAdvisoryLock(client, `sms_replies:${phone}`);
}

/** Returns undefined if `phone` already has a reply with a non-null `gatewayReplyId`. */
export function insertSmsReply(
  client: DatabaseClient,
  phone: string,
  gatewayReplyId: string | null,
  now: Date,
): Promise<StoredReply | undefined> {
  return client.queryOptionalRow(
    `INSERT INTO sms_replies (phone, gateway_reply_id, received_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING id, phone`,
    [phone, gatewayReplyId, now],
  );
}

export function findSmsReply(
  client: DatabaseClient,
  replyId: string,
): Promise<StoredReply | undefined> {
  return client.queryOptionalRow('SELECT id, phone FROM sms_replies WHERE id = $1', [replyId]);
}

/** Returns false if a reply that `phone` sent after `cutoff` is already answered. */
export async function markReplyAnswered(
  client: DatabaseClient,
  { id, phone }: StoredReply,
  cutoff: Date,
): Promise<boolean> {
  const rowCount = await client.executeStatement(
    `UPDATE sms_replies SET is_answered = true
     WHERE id = $1 AND NOT EXISTS (
       SELECT FROM sms_replies WHERE phone = $2 AND is_answered AND received_at > $3)`,
    [id, phone, cutoff],
  );
  return rowCount > 0;
}

export async function deleteExpiredReplies(client: DatabaseClient, cutoff: Date): Promise<void> {
  await client.executeStatement('DELETE FROM sms_replies WHERE received_at < $1', [cutoff]);
}
