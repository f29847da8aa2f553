import type { DatabaseClient } from '../database/database-client.js';

/** `rowSql` selects a key, 1 and `$3`. A window that has expired at `$2` restarts until `$3`. */
function createIncrementSql(rowSql: string): string {
  return `INSERT INTO rate_limits (key, hit_count, expires_at) ${rowSql}
    ON CONFLICT (key) DO UPDATE SET
      hit_count = CASE WHEN rate_limits.expires_at > $2 THEN rate_limits.hit_count + 1 ELSE 1 END,
      expires_at = CASE WHEN rate_limits.expires_at > $2 THEN rate_limits.expires_at ELSE $3 END
    RETURNING hit_count`;
}

const INCREMENT_HIT_COUNT = createIncrementSql('VALUES ($1, 1, $3)');

/** Returns the hit count of the current window. An expired window restarts until `expiresAt`. */
export async function incrementHitCount(
  client: DatabaseClient,
  key: string,
  now: Date,
  expiresAt: Date,
): Promise<number> {
  const row = await client.queryRow<{ hitCount: number }>(INCREMENT_HIT_COUNT, [
    key,
    now,
    expiresAt,
  ]);
  return row.hitCount;
}

/** Increments `key`, then `sharedKey` and returns its count. Returns null above `maxHitCount` of `key`. */
export async function incrementSharedHitCount(
  client: DatabaseClient,
  { key, maxHitCount, sharedKey }: { key: string; maxHitCount: number; sharedKey: string },
  now: Date,
  expiresAt: Date,
): Promise<number | null> {
  const row = await client.queryOptionalRow<{ hitCount: number }>(
    `WITH counter AS (${INCREMENT_HIT_COUNT})
     ${createIncrementSql('SELECT $4, 1, $3 FROM counter WHERE hit_count <= $5::bigint')}`,
    [key, now, expiresAt, sharedKey, maxHitCount],
  );
  return row?.hitCount ?? null;
}

export async function deleteHitCount(client: DatabaseClient, key: string): Promise<void> {
  await client.executeStatement('DELETE FROM rate_limits WHERE key = $1', [key]);
}

/** Skips locked rows, because waiting could deadlock with `incrementSharedHitCount`. */
export async function deleteExpiredHitCounts(client: DatabaseClient, now: Date): Promise<void> {
  await client.executeStatement(
    `DELETE FROM rate_limits
     WHERE key IN (SELECT key FROM rate_limits WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
}
