import type { DatabaseClient } from '../../common/database/database-client.js';

/** Frees the email and the phone number, so that no customer links to the account again. */
export async function markUserDeleted(
  client: DatabaseClient,
  userId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'UPDATE users SET deleted_at = $2, is_phone_confirmed = false WHERE id = $1',
    [userId, now],
  );
}

export function listUsersDeletedBefore(
  client: DatabaseClient,
  cutoff: Date,
): Promise<{ id: string }[]> {
  return client.queryRows('SELECT id FROM users WHERE deleted_at < $1', [cutoff]);
}

/** Foreign keys delete the user's vehicles, log entries, reminders, notifications and codes. */
export async function deleteUser(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement('DELETE FROM users WHERE id = $1', [userId]);
}
