import type { DatabaseClient } from '../common/database/database-client.js';

/** The row stays locked until commit, and a rollback undoes the increment: no duplicate, no gap. */
export async function incrementCounter(
  client: DatabaseClient,
  garageId: string,
  counterName: string,
): Promise<number> {
  const { value } = await client.queryRow<{ value: number }>(
    `INSERT INTO garage_counters (garage_id, name, value) VALUES ($1, $2, 1)
     ON CONFLICT (garage_id, name) DO UPDATE SET value = garage_counters.value + 1
     RETURNING value`,
    [garageId, counterName],
  );
  return value;
}
