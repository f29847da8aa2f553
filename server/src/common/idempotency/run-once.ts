import type { IdempotentRequest } from '../access/actor.js';
import type { DatabaseClient } from '../database/database-client.js';
import { ApiError } from '../errors/api-error.js';
import {
  getStoredResponse,
  insertIdempotencyKey,
  storeResponse,
} from './idempotency.repository.js';

/** Runs `operation` once per key. A repeated request receives the stored response. */
export async function runOnce<Response>(
  client: DatabaseClient,
  request: IdempotentRequest,
  operation: () => Promise<Response>,
): Promise<Response> {
  if (await insertIdempotencyKey(client, request)) {
    const response = await operation();
    if (response !== undefined) {
      await storeResponse(client, request, response);
    }
    return response;
  }
  const { requestHash, response } = await getStoredResponse<Response>(client, request);
  if (requestHash !== request.requestHash) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key ${request.key} was used for a different request`,
    );
  }
  request.isReplay = true;
  return response;
}
