import type { DatabaseClient } from '../../common/database/database-client.js';

export interface UserCredentials {
  id: string;
  passwordHash: string;
}

const SELECT_CREDENTIALS = 'SELECT id, password_hash FROM users WHERE deleted_at IS NULL';

export function findCredentialsByEmail(
  client: DatabaseClient,
  email: string,
): Promise<UserCredentials | undefined> {
  return client.queryOptionalRow(`${SELECT_CREDENTIALS} AND email = $1`, [email]);
}

export function findCredentialsById(
  client: DatabaseClient,
  userId: string,
): Promise<UserCredentials | undefined> {
  return client.queryOptionalRow(`${SELECT_CREDENTIALS} AND id = $1`, [userId]);
}

/** Returns false when a password change or deletion committed after `credentials` was read. */
export async function lockCredentials(
  client: DatabaseClient,
  credentials: UserCredentials,
): Promise<boolean> {
  const rowCount = await client.executeStatement(
    `${SELECT_CREDENTIALS} AND id = $1 AND password_hash = $2 FOR NO KEY UPDATE`,
    [credentials.id, credentials.passwordHash],
  );
  return rowCount === 1;
}

/** Returns false for a deleted account. */
export async function updatePasswordHash(
  client: DatabaseClient,
  userId: string,
  passwordHash: string,
): Promise<boolean> {
  const rowCount = await client.executeStatement(
    'UPDATE users SET password_hash = $2 WHERE id = $1 AND deleted_at IS NULL',
    [userId, passwordHash],
  );
  return rowCount === 1;
}
