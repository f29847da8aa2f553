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

/** Returns the value that the next `incrementCounter` would return. */
export async function getNextCounterValue(
  client: DatabaseClient,
  garageId: string,
  counterName: string,
): Promise<number> {
  const counter = await client.queryOptionalRow<{ value: number }>(
    'SELECT value FROM garage_counters WHERE garage_id = $1 AND name = $2',
    [garageId, counterName],
  );
  return (counter?.value ?? 0) + 1;
}

/** Locks the row until commit, like `incrementCounter`. */
export async function setNextCounterValue(
  client: DatabaseClient,
  garageId: string,
  counterName: string,
  nextValue: number,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO garage_counters (garage_id, name, value) VALUES ($1, $2, $3)
     ON CONFLICT (garage_id, name) DO UPDATE SET value = $3`,
    [garageId, counterName, nextValue - 1],
  );
}
