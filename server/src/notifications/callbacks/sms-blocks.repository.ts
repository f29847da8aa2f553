import type { DatabaseClient } from '../../common/database/database-client.js';

/** A condition: the E.164 number that `phoneSql` evaluates to has replied STOP. */
export function createPhoneBlockedSql(phoneSql: string): string {
  return `EXISTS (SELECT FROM sms_blocks WHERE sms_blocks.phone = ${phoneSql})`;
}

export function isPhoneBlocked(client: DatabaseClient, phone: string): Promise<boolean> {
  return client.hasRows(`SELECT WHERE ${createPhoneBlockedSql('$1')}`, [phone]);
}

export async function insertSmsBlock(
  client: DatabaseClient,
  phone: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'INSERT INTO sms_blocks (phone, blocked_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [phone, now],
  );
}

/** Returns whether `phone` was blocked. */
export async function deleteSmsBlock(client: DatabaseClient, phone: string): Promise<boolean> {
  return (await client.executeStatement('DELETE FROM sms_blocks WHERE phone = $1', [phone])) > 0;
}
