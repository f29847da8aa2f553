import type { IdempotentRequest } from '../access/actor.js';
import type { DatabaseClient } from '../database/database-client.js';

/** Returns false when the key exists. Waits for a concurrent transaction that holds the same key. */
export async function insertIdempotencyKey(
  client: DatabaseClient,
  request: IdempotentRequest,
): Promise<boolean> {
  const rowCount = await client.executeStatement(
    {
      name: 'insert_idempotency_key',
      text: `INSERT INTO idempotency_keys (caller_id, key, request_hash, created_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
    },
    [request.callerId, request.key, request.requestHash, request.receivedAt],
  );
  return rowCount === 1;
}

export function getStoredResponse<Response>(
  client: DatabaseClient,
  request: IdempotentRequest,
): Promise<{ requestHash: string; response: Response }> {
  return client.queryRow(
    'SELECT request_hash, response FROM idempotency_keys WHERE caller_id = $1 AND key = $2',
    [request.callerId, request.key],
  );
}

export async function storeResponse(
  client: DatabaseClient,
  request: IdempotentRequest,
  response: unknown,
): Promise<void> {
  await client.executeStatement(
    {
      name: 'store_response',
      text: 'UPDATE idempotency_keys SET response = $3 WHERE caller_id = $1 AND key = $2',
    },
    [request.callerId, request.key, JSON.stringify(response)],
  );
}

export async function deleteKeysCreatedBefore(client: DatabaseClient, cutoff: Date): Promise<void> {
  await client.executeStatement('DELETE FROM idempotency_keys WHERE created_at < $1', [cutoff]);
}

/** The keys stay, so a repeated request answers IDEMPOTENCY_KEY_REUSED and writes no duplicate. */
export async function eraseStoredResponses(
  client: DatabaseClient,
  callerId: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE idempotency_keys SET response = NULL, request_hash = '' WHERE caller_id = $1`,
    [callerId],
  );
}

export async function deleteCallerKeys(client: DatabaseClient, callerId: string): Promise<void> {
  await client.executeStatement('DELETE FROM idempotency_keys WHERE caller_id = $1', [callerId]);
}
