import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StoredCode } from '../../common/one-time-codes.js';

interface EmailCode extends StoredCode {
  id: string;
  email: string;
}

/** The row gets a new ID, so that a pending send task for the previous code finds nothing. */
export function replaceEmailCode(
  client: DatabaseClient,
  userId: string,
  email: string,
  expiresAt: Date,
): Promise<{ id: string }> {
  return client.queryRow(
    `INSERT INTO email_codes (user_id, email, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE
       SET id = excluded.id, email = $2, expires_at = $3, code_hash = NULL, attempt_count = 0
     RETURNING id`,
    [userId, email, expiresAt],
  );
}

export function setEmailCodeHash(
  client: DatabaseClient,
  codeId: string,
  codeHash: string,
): Promise<EmailCode | undefined> {
  return client.queryOptionalRow(
    'UPDATE email_codes SET code_hash = $2 WHERE id = $1 AND expires_at > $3 RETURNING *',
    [codeId, codeHash, client.clock.getCurrentTime()],
  );
}

export function recordEmailCodeAttempt(
  client: DatabaseClient,
  userId: string,
  now: Date,
): Promise<EmailCode | undefined> {
  return client.queryOptionalRow(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND expires_at > $2
     RETURNING *`,
    [userId, now],
  );
}

export function deleteEmailCode(
  client: DatabaseClient,
  userId: string,
): Promise<EmailCode | undefined> {
  return client.queryOptionalRow('DELETE FROM email_codes WHERE user_id = $1 RETURNING *', [
    userId,
  ]);
}

/** Locks the user, and stores their current email as the recipient. */
export function insertChangeNotice(
  client: DatabaseClient,
  userId: string,
): Promise<{ id: string }> {
  return client.queryRow(
    `INSERT INTO email_change_notices (user_id, email)
     SELECT id, email FROM users WHERE id = $1 FOR NO KEY UPDATE
     RETURNING id`,
    [userId],
  );
}

export function findChangeNotice(
  client: DatabaseClient,
  noticeId: string,
): Promise<{ email: string } | undefined> {
  return client.queryOptionalRow('SELECT email FROM email_change_notices WHERE id = $1', [
    noticeId,
  ]);
}

export async function deleteChangeNotice(client: DatabaseClient, noticeId: string): Promise<void> {
  await client.executeStatement('DELETE FROM email_change_notices WHERE id = $1', [noticeId]);
}
