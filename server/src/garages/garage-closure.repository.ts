import type { DatabaseClient } from '../common/database/database-client.js';

/** Locks the garage's schedules in ID order, which blocks every booking write. */
export async function lockGarageSchedules(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement(
    'SELECT FROM locations WHERE garage_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [garageId],
  );
}

export async function markGarageClosed(
  client: DatabaseClient,
  garageId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement('UPDATE garages SET closed_at = $2 WHERE id = $1', [garageId, now]);
}
