import type { DatabaseClient } from '../database/database-client.js';

/** Returns the hit count of the current window. An expired window restarts until `expiresAt`. */
export async function incrementHitCount(
  client: DatabaseClient,
  key: string,
  now: Date,
  expiresAt: Date,
): Promise<number> {
  const { hitCount } = await client.queryRow<{ hitCount: number }>(
    `INSERT INTO rate_limits (key, hit_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       hit_count = CASE WHEN rate_limits.expires_at > $2 THEN rate_limits.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN rate_limits.expires_at > $2 THEN rate_limits.expires_at ELSE $3 END
     RETURNING hit_count`,
    [key, now, expiresAt],
  );
  return hitCount;
}

export async function deleteHitCount(client: DatabaseClient, key: string): Promise<void> {
  await client.executeStatement('DELETE FROM rate_limits WHERE key = $1', [key]);
}

export async function deleteExpiredHitCounts(client: DatabaseClient, now: Date): Promise<void> {
  await client.executeStatement('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
}
