import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StoredCode } from '../../common/one-time-codes.js';
import { hashText } from '../../common/tokens.js';

interface ResetCode extends StoredCode {
  userId: string | null;
}

/** The row gets a new ID, so that a pending send task for the previous code finds nothing. */
export function replaceResetCode(
  client: DatabaseClient,
  email: string,
  expiresAt: Date,
): Promise<{ id: string }> {
  return client.queryRow(
    `INSERT INTO password_reset_codes (email_hash, user_id, expires_at)
     VALUES ($1, (SELECT id FROM users WHERE email = $2 AND deleted_at IS NULL), $3)
     ON CONFLICT (email_hash) DO UPDATE SET id = excluded.id, user_id = excluded.user_id,
       expires_at = $3, code_hash = NULL, attempt_count = 0
     RETURNING id`,
    [hashText(email), email, expiresAt],
  );
}

/** Returns undefined when the row was replaced, is expired or has no account. */
export function setResetCodeHash(
  client: DatabaseClient,
  codeId: string,
  codeHash: string,
): Promise<{ email: string } | undefined> {
  return client.queryOptionalRow(
    `UPDATE password_reset_codes SET code_hash = $2
     FROM users
     WHERE password_reset_codes.id = $1 AND users.id = user_id AND deleted_at IS NULL
       AND expires_at > $3
     RETURNING email`,
    [codeId, codeHash, client.clock.getCurrentTime()],
  );
}

export function recordResetAttempt(
  client: DatabaseClient,
  email: string,
  now: Date,
): Promise<ResetCode | undefined> {
  return client.queryOptionalRow(
    `UPDATE password_reset_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2
     RETURNING user_id, code_hash, attempt_count`,
    [hashText(email), now],
  );
}

/** Returns false when the user has no code. */
export async function deleteResetCode(client: DatabaseClient, userId: string): Promise<boolean> {
  const rowCount = await client.executeStatement(
    'DELETE FROM password_reset_codes WHERE user_id = $1',
    [userId],
  );
  return rowCount === 1;
}

export async function deleteExpiredResetCodes(client: DatabaseClient, now: Date): Promise<void> {
  await client.executeStatement('DELETE FROM password_reset_codes WHERE expires_at <= $1', [now]);
}
