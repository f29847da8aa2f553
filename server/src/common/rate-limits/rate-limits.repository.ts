import type { DatabaseClient } from '../database/database-client.js';

interface StoredCounter {
  key: string;
  maxHitCount: number;
  /** The end of a window that starts with this hit. */
  expiresAt: Date;
}

/** A CTE that increments element `ordinal` of the counters, unless the previous one is exceeded. */
function createIncrementSql(ordinal: number): string {
  return `counter_${ordinal} AS (
    INSERT INTO rate_limits AS stored (key, hit_count, expires_at)
    SELECT ($1::text[])[${ordinal}], 1, ($2::timestamptz[])[${ordinal}]
    ${ordinal > 1 ? `FROM counter_${ordinal - 1} WHERE is_within_limit` : ''}
    ON CONFLICT (key) DO UPDATE SET
      hit_count = CASE WHEN stored.expires_at > $4 THEN stored.hit_count + 1 ELSE 1 END,
      expires_at = CASE WHEN stored.expires_at > $4 THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING hit_count <= ($3::float8[])[${ordinal}] AS is_within_limit)`;
}

/**
 * Increments `counters` in order, in one statement, and stops after the first that is exceeded.
 * Returns the number of counters that are within their limit.
 */
export function incrementHitCounts(
  client: DatabaseClient,
  counters: StoredCounter[],
  now: Date,
): Promise<number> {
  const ordinals = counters.map((_counter, index) => index + 1);
  const selections = ordinals.map(
    (ordinal) => `SELECT FROM counter_${ordinal} WHERE is_within_limit`,
  );
  return client.executeStatement(
    {
      name: `increment_hit_counts_${counters.length}`,
      text: `WITH ${ordinals.map(createIncrementSql).join(', ')} ${selections.join(' UNION ALL ')}`,
    },
    [
      counters.map(({ key }) => key),
      counters.map(({ expiresAt }) => expiresAt),
      counters.map(({ maxHitCount }) => maxHitCount),
      now,
    ],
  );
}

export async function deleteHitCount(client: DatabaseClient, key: string): Promise<void> {
  await client.executeStatement('DELETE FROM rate_limits WHERE key = $1', [key]);
}

/** Skips locked rows, because waiting could deadlock with `incrementHitCounts`. */
export async function deleteExpiredHitCounts(client: DatabaseClient, now: Date): Promise<void> {
  await client.executeStatement(
    `DELETE FROM rate_limits
     WHERE key IN (SELECT key FROM rate_limits WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
}
