import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StoredCode } from '../../common/one-time-codes.js';

/** The row gets a new ID, so that a pending send task for the previous code finds nothing. */
export async function replacePhoneCode(
  client: DatabaseClient,
  userId: string,
  phone: string,
  expiresAt: Date,
): Promise<string> {
  const { id } = await client.queryRow<{ id: string }>(
    `INSERT INTO phone_codes (user_id, phone, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET
       id = excluded.id, phone = $2, expires_at = $3, code_hash = NULL, attempt_count = 0
     RETURNING id`,
    [userId, phone, expiresAt],
  );
  return id;
}

export function setCodeHash(
  client: DatabaseClient,
  codeId: string,
  codeHash: string,
): Promise<{ phone: string } | undefined> {
  return client.queryOptionalRow(
    'UPDATE phone_codes SET code_hash = $2 WHERE id = $1 AND expires_at > $3 RETURNING phone',
    [codeId, codeHash, client.clock.getCurrentTime()],
  );
}

export function recordCodeAttempt(
  client: DatabaseClient,
  userId: string,
  now: Date,
): Promise<(StoredCode & { phone: string }) | undefined> {
  return client.queryOptionalRow(
    `UPDATE phone_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND expires_at > $2
     RETURNING phone, code_hash, attempt_count`,
    [userId, now],
  );
}

export async function deletePhoneCode(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement('DELETE FROM phone_codes WHERE user_id = $1', [userId]);
}
