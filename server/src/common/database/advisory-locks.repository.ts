import type { DatabaseClient } from './database-client.js';

/** Blocks other transactions that use `key` until this one ends. */
export async function acquireAdvisoryLock(client: DatabaseClient, key: string): Promise<void> {
  await client.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
