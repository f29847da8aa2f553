import type { DatabaseClient } from '../../common/database/database-client.js';
import { hashText } from '../../common/tokens.js';

export async function recordSmsAttempt(
  client: DatabaseClient,
  phone: string,
  garageId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO sms_attempts (phone_hash, sender_garage_id, attempted_at) VALUES ($1, $2, $3)
     ON CONFLICT (phone_hash, sender_garage_id) DO UPDATE SET attempted_at = $3`,
    [hashText(phone), garageId, now],
  );
}

/** Lists the garages whose SMS can have reached `phone` after `cutoff`. */
export async function listSenderGarageIds(
  client: DatabaseClient,
  phone: string,
  cutoff: Date,
): Promise<string[]> {
  const rows = await client.queryRows<{ senderGarageId: string }>(
    'SELECT sender_garage_id FROM sms_attempts WHERE phone_hash = $1 AND attempted_at > $2',
    [hashText(phone), cutoff],
  );
  return rows.map((row) => row.senderGarageId);
}

export async function deleteExpiredSmsAttempts(
  client: DatabaseClient,
  cutoff: Date,
): Promise<void> {
  await client.executeStatement('DELETE FROM sms_attempts WHERE attempted_at < $1', [cutoff]);
}
