import { once } from 'node:events';
import { minutesInDay } from 'date-fns/constants';
import { beforeEach, expect, it } from 'vitest';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../../src/common/config.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { openSocket, subscribeToChanges } from '../support/live-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer({ sessionIdleTimeoutDays: SESSION_IDLE_TIMEOUT_DAYS });

const EXPIRY_ERROR = { code: 'UNAUTHENTICATED', isSessionExpired: true };

let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function runExpiryTaskAfter(dayCount) {
  server.clock.advanceMinutes(dayCount * minutesInDay);
  return runScheduledTask(server, 'expire_idle_sessions');
}

function getSessionRow() {
  return server.database.queryRow('SELECT * FROM sessions WHERE user_id = $1', [owner.user.id]);
}

it('refuses a session after 90 days without use', async () => {
  server.clock.advanceMinutes(90 * minutesInDay);

  expect((await owner.get('/me')).body).toMatchObject(EXPIRY_ERROR);
});

it('reports the expiry after the scheduled task', async () => {
  await runExpiryTaskAfter(400);

  expect((await owner.get('/me')).body).toMatchObject(EXPIRY_ERROR);
});

it('counts the idle time from the latest request', async () => {
  await runExpiryTaskAfter(89);
  await readBody(owner.get('/me'));

  await runExpiryTaskAfter(89);

  expect((await owner.get('/me')).status).toBe(200);
});

it('does not write the session within an hour of its recorded use', async () => {
  const previousRow = await getSessionRow();
  server.clock.advanceMinutes(55);

  await readBody(owner.get('/me'));

  expect(await getSessionRow()).toEqual(previousRow);
});

it.each([
  [89, 1],
  [90, 0],
])('after %i idle days, sends %i pushes for a new job', async (dayCount, expectedCount) => {
  const pushToken = `device-${owner.user.id}`;
  await readBody(owner.put('/me/push-token').send({ pushToken }));
  await runExpiryTaskAfter(dayCount);

  await createOwnerJob(await createGarage(server), owner);

  expect(await listSentMessages(server, pushToken)).toHaveLength(expectedCount);
});

it('closes the socket of an expired session', async () => {
  const { socket } = await subscribeToChanges(server, { sessionToken: owner.token });

  await runExpiryTaskAfter(90);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

it('refuses a new socket of an expired session', async () => {
  server.clock.advanceMinutes(90 * minutesInDay);

  const [closeCode] = await once(await openSocket(server, { sessionToken: owner.token }), 'close');

  expect(closeCode).toBe(4401);
});
