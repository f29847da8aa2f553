import { STAFF_JSON } from '../../common/access/staff-scopes.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../common/errors/unique-violation.js';
import type { ProfileUpdate, User } from './users.schemas.js';

interface NewUser extends Pick<User, 'name' | 'email' | 'phone' | 'role'> {
  passwordHash: string;
  createdAt: Date;
}

export function createEmailTakenError(): FieldError {
  return new FieldError('EMAIL_TAKEN', 'email', `An account with email ${REDACTED} exists`);
}

const rejectDuplicateEmail = mapUniqueViolation('users_email_key', createEmailTakenError());

export async function insertUser(client: DatabaseClient, user: NewUser): Promise<string> {
  const { id } = await client
    .queryRow<{ id: string }>(
      `INSERT INTO users (name, email, password_hash, phone, role, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING id`,
      [user.name, user.email, user.passwordHash, user.phone, user.role, user.createdAt],
    )
    .catch(rejectDuplicateEmail);
  return id;
}

export async function updateUserEmail(
  client: DatabaseClient,
  userId: string,
  email: string,
): Promise<void> {
  await client
    .executeStatement('UPDATE users SET email = $2 WHERE id = $1', [userId, email])
    .catch(rejectDuplicateEmail);
}

export function getUser(client: DatabaseClient, userId: string): Promise<User> {
  return client.queryRow(
    `SELECT id, name, email, phone, is_phone_confirmed, role, sms_opt_in, created_at,
       EXISTS (SELECT FROM sms_blocks WHERE sms_blocks.phone = users.phone) AND is_phone_confirmed
         AS is_sms_blocked,
       (SELECT ${STAFF_JSON} FROM staff_scopes WHERE user_id = users.id) AS staff
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

/** Makes a concurrent confirmation of one of `phones` commit before or after this transaction. */
export function lockUsersByPhone(
  client: DatabaseClient,
  phones: string[],
): Promise<Pick<User, 'phone' | 'isPhoneConfirmed'>[]> {
  return client.queryRows(
    'SELECT phone, is_phone_confirmed FROM users WHERE phone = ANY ($1) ORDER BY id FOR SHARE',
    [phones],
  );
}

/** A changed phone number becomes unconfirmed. */
export async function updateUser(
  client: DatabaseClient,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  await client.executeStatement(
    `UPDATE users SET
       name = coalesce($2, name),
       phone = coalesce($3, phone),
       is_phone_confirmed = is_phone_confirmed AND phone = coalesce($3, phone),
       sms_opt_in = coalesce($4, sms_opt_in)
     WHERE id = $1`,
    [userId, update.name, update.phone, update.smsOptIn],
  );
}

/**
 * Moves the confirmation of `phone` from any other account to `userId`.
 * Returns false when `phone` is no longer that user's number.
 */
export async function markPhoneConfirmed(
  client: DatabaseClient,
  userId: string,
  phone: string,
): Promise<boolean> {
  await client.executeStatement(
    'UPDATE users SET is_phone_confirmed = false WHERE phone = $1 AND is_phone_confirmed',
    [phone],
  );
  const rowCount = await client.executeStatement(
    'UPDATE users SET is_phone_confirmed = true WHERE id = $1 AND phone = $2',
    [userId, phone],
  );
  return rowCount === 1;
}
