import { vi } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { WAIT_OPTIONS } from './timeouts.js';

export function waitForBlockedQueries(database, expectedCount) {
  return vi.waitUntil(async () => {
    const queryCount = await database.executeStatement(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
         AND query NOT LIKE '%graphile_worker%'`,
    );
    return queryCount >= expectedCount;
  }, WAIT_OPTIONS);
}

/** Runs `action` while `request` is blocked on writing to `tableName`, and returns the response. */
export async function interruptRequest({ database }, request, action, tableName = 'stage_events') {
  let responsePromise;
  await database.runTransaction(SYSTEM_ACTOR, async (client) => {
    await client.executeStatement(`LOCK ${tableName} IN EXCLUSIVE MODE`);
    responsePromise = Promise.resolve(request);
    await waitForBlockedQueries(database, 1);
    await action();
  });
  return responsePromise;
}

/** Starts `secondRequest` during the transaction of `firstRequest`, and returns both responses. */
export async function overlapRequests(server, firstRequest, secondRequest, tableName) {
  let secondResponsePromise = Promise.resolve();
  const firstResponse = await interruptRequest(
    server,
    firstRequest,
    () => {
      secondResponsePromise = Promise.resolve(secondRequest);
      return waitForBlockedQueries(server.database, 2);
    },
    tableName,
  );
  return [firstResponse, await secondResponsePromise];
}
