import type { Session } from '../../common/access/session.js';
import { STAFF_JSON } from '../../common/access/staff-scopes.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { PushPlatform } from '../../common/senders/senders.js';

interface SessionRow extends Session {
  lastUsedAt: string;
  isExpired: boolean;
}

export function findSessionByTokenHash(
  client: DatabaseClient,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_session',
      text: `SELECT id, user_id, last_used_at, is_expired,
       (SELECT ${STAFF_JSON} FROM staff_scopes WHERE user_id = sessions.user_id) AS staff
     FROM sessions
     WHERE token_hash = $1`,
    },
    [tokenHash],
  );
}

export async function insertSession(
  client: DatabaseClient,
  userId: string,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'INSERT INTO sessions (user_id, token_hash, created_at, last_used_at) VALUES ($1, $2, $3, $3)',
    [userId, tokenHash, now],
  );
}

export async function recordSessionUse(
  client: DatabaseClient,
  sessionId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
    sessionId,
    now,
  ]);
}

/** Marks the sessions last used by `cutoff`, removes their push tokens and returns their IDs. */
export async function markSessionsExpired(client: DatabaseClient, cutoff: Date): Promise<string[]> {
  const sessions = await client.queryRows<{ id: string }>(
    `UPDATE sessions SET is_expired = true, push_token = NULL
     WHERE NOT is_expired AND last_used_at <= $1
     RETURNING id`,
    [cutoff],
  );
  return sessions.map((session) => session.id);
}

export async function deleteSession(client: DatabaseClient, sessionId: string): Promise<void> {
  await client.executeStatement('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Returns the IDs of the deleted sessions. */
export async function deleteUserSessions(
  client: DatabaseClient,
  userId: string,
  excludedSessionId?: string,
): Promise<string[]> {
  const sessions = await client.queryRows<{ id: string }>(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, excludedSessionId],
  );
  return sessions.map((session) => session.id);
}

export function findSessionByPushToken(
  client: DatabaseClient,
  pushToken: string,
): Promise<(Session & { pushPlatform: PushPlatform | null }) | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_session_by_push_token',
      text: `SELECT id, user_id, push_platform,
         (SELECT ${STAFF_JSON} FROM staff_scopes WHERE user_id = sessions.user_id) AS staff
       FROM sessions
       WHERE push_token = $1`,
    },
    [pushToken],
  );
}

export async function deletePushToken(client: DatabaseClient, pushToken: string): Promise<void> {
  await client.executeStatement('UPDATE sessions SET push_token = NULL WHERE push_token = $1', [
    pushToken,
  ]);
}

/** A device receives the pushes of its latest session only. */
export async function assignPushToken(
  client: DatabaseClient,
  sessionId: string,
  pushToken: string,
  platform: PushPlatform | undefined,
): Promise<void> {
  await deletePushToken(client, pushToken);
  await client.executeStatement(
    'UPDATE sessions SET push_token = $2, push_platform = $3 WHERE id = $1',
    [sessionId, pushToken, platform],
  );
}
