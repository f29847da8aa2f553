import type { DatabaseClient } from '../database/database-client.js';

export async function deleteCallerKeys(client: DatabaseClient, callerId: string): Promise<void> {
  await client.executeStatement('DELETE FROM idempotency_keys WHERE caller_id = $1', [callerId]);
}
