import { on } from 'node:events';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import {
  disconnectSubscribers,
  getCheckpoint,
  publishChange,
} from '../../src/common/live-events/live-events.repository.js';
import { SubscriptionRegistry } from '../../src/live/subscription-registry.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { createLocation } from '../factories/staff.js';
import { openSocket } from '../support/live-client.js';
import { useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer();
let admin;
let cursor;

async function readMessageData(socket, expectedEvent) {
  for await (const [message] of on(socket, 'message')) {
    const { event, data } = JSON.parse(message);
    if (event === expectedEvent) {
      return data;
    }
  }
}

async function resumeSubscription(previousCursor) {
  const socket = await openSocket(server, { sessionToken: admin.token, cursor: previousCursor });
  return { socket, ...(await readMessageData(socket, 'subscribed')) };
}

async function listMissedChanges(previousCursor) {
  return (await resumeSubscription(previousCursor)).missedChanges;
}

function publishPartChange(client, id) {
  return publishChange(client, 'part', id, [admin.locationId]);
}

beforeEach(async () => {
  admin = await createGarage(server);
  ({ cursor } = await resumeSubscription(null));
});

it('reports no missed change if nothing changed', async () => {
  expect(await listMissedChanges(cursor)).toEqual([]);
});

it('reports a change after the cursor', async () => {
  const job = await createJob(admin);

  expect(await listMissedChanges(cursor)).toContainEqual({ resource: 'job', id: job.id });
});

it('reports repeated changes of a record once', async () => {
  await publishPartChange(server.database, 'part-id');
  await publishPartChange(server.database, 'part-id');

  expect(await listMissedChanges(cursor)).toEqual([{ resource: 'part', id: 'part-id' }]);
});

it("omits another garage's changes", async () => {
  await createJob(await createGarage(server));

  expect(await listMissedChanges(cursor)).toEqual([]);
});

it('reports a transaction that began before the cursor and committed after it', async () => {
  await server.database.runTransaction(SYSTEM_ACTOR, async (client) => {
    await client.executeStatement('SELECT pg_current_xact_id()');
    await publishPartChange(client, 'late-commit');
    await publishPartChange(server.database, 'early-commit');
    ({ cursor } = await resumeSubscription(null));
  });

  expect(await listMissedChanges(cursor)).toEqual([{ resource: 'part', id: 'late-commit' }]);
});

it('advances the cursor with each heartbeat', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { socket } = await resumeSubscription(cursor);
  await Promise.all([
    readMessageData(socket, 'change'),
    publishPartChange(server.database, 'part-id'),
  ]);
  server.app.get(SubscriptionRegistry).checkpoint = await getCheckpoint(server.database);

  vi.advanceTimersByTime(25_000);

  const heartbeat = await readMessageData(socket, 'heartbeat');
  expect(await listMissedChanges(heartbeat.cursor)).toEqual([]);
});

it.each([null, '', 'malformed', '1:1:.9999999999999.signature'])(
  'requires a full refetch for the cursor %j',
  async (invalidCursor) => {
    expect(await listMissedChanges(invalidCursor)).toBeNull();
  },
);

it('requires a full refetch after a disconnect message', async () => {
  await disconnectSubscribers(server.database, [admin.user.id]);

  expect(await listMissedChanges(cursor)).toBeNull();
});

it('requires a full refetch after the user gains a location', async () => {
  await createLocation(admin);

  expect(await listMissedChanges(cursor)).toBeNull();
});

it('requires a full refetch after more than 1,000 changes', async () => {
  await server.database.runTransaction(SYSTEM_ACTOR, async (client) => {
    for (let index = 0; index <= 1000; index += 1) {
      await publishPartChange(client, `part-${index}`);
    }
  });

  expect(await listMissedChanges(cursor)).toBeNull();
});

it('requires a full refetch after 12 hours', async () => {
  server.clock.advanceMinutes(12 * 60 + 1);

  expect(await listMissedChanges(cursor)).toBeNull();
});
