import { randomBytes } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { InvalidPushTokenError, SendError } from '../../src/common/senders/send-error.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;
let hexToken;

beforeEach(async () => {
  admin = await createGarage(server);
  owner = await createOwner(server);
  job = await createOwnerJob(admin, owner);
  hexToken = randomBytes(32).toString('hex');
});

function registerDevice(pushToken, platform) {
  return readBody(owner.put('/me/push-token').send({ pushToken, platform }));
}

async function sendMessageToOwner() {
  await readBody(admin.post(`/jobs/${job.id}/messages`).send({ text: 'The part arrived.' }));
  await drainTaskQueue(server);
}

it('sends to the registered platform', async () => {
  await registerDevice(hexToken, 'android');

  await sendMessageToOwner();

  expect(await listSentMessages(server, hexToken)).toMatchObject([{ platform: 'android' }]);
});

it.each([
  ['ios', ''],
  ['android', 'dQw4:APA91b'],
])('infers %s for a token registered without a platform', async (platform, prefix) => {
  await registerDevice(prefix + hexToken);

  await sendMessageToOwner();

  expect(await listSentMessages(server, prefix + hexToken)).toMatchObject([{ platform }]);
});

it('rejects an unknown platform', async () => {
  const response = await owner.put('/me/push-token').send({ pushToken: hexToken, platform: 'web' });

  expect(response.status).toBe(400);
});

it('sets the badge to the count of unread notifications', async () => {
  await readBody(owner.post('/me/notifications/read').send({}));
  await registerDevice(hexToken, 'ios');

  await sendMessageToOwner();
  await readBody(requestStageMove(admin, job, 'inspection'));

  expect(await listSentMessages(server, hexToken)).toMatchObject([{ badge: 1 }, { badge: 2 }]);
});

it('stops sending to a token that the gateway rejects permanently', async () => {
  await registerDevice(hexToken, 'ios');
  const sendPush = vi
    .spyOn(server.outbox.fakeSenders.pushSender, 'send')
    .mockRejectedValueOnce(new InvalidPushTokenError('status 410'));

  await sendMessageToOwner();
  await sendMessageToOwner();

  expect(sendPush).toHaveBeenCalledTimes(1);
});

it('keeps the token after a temporary failure', async () => {
  await registerDevice(hexToken, 'ios');
  vi.spyOn(server.outbox.fakeSenders.pushSender, 'send').mockRejectedValueOnce(
    new SendError('status 503'),
  );

  await sendMessageToOwner();
  await sendMessageToOwner();

  expect(await listSentMessages(server, hexToken)).not.toEqual([]);
});
