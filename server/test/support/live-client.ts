import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { disconnectSubscribers } from '../../src/common/live-events/live-events.repository.js';
import { SubscriptionRegistry } from '../../src/live/subscription-registry.js';

/** Messages arrive in commit order, so every earlier one precedes this disconnect message. */
async function waitForPublishedMessages({ app, database }) {
  const topics = [randomUUID()];
  const dispatchPromise = new Promise((resolve) => {
    app.get(SubscriptionRegistry).addSocket({ once: () => undefined, close: resolve }, topics);
  });
  await disconnectSubscribers(database, topics);
  await dispatchPromise;
}

/** A socket of a server in this process receives no message of the test's setup. */
export async function openSocket(server, credentials) {
  if (server.app) {
    await waitForPublishedMessages(server);
  }
  const socket = new WebSocket(`${server.url}/live`);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify(credentials));
  return socket;
}

/** Returns the socket and a list that receives each change event. */
export async function subscribeToChanges(server, credentials) {
  const socket = await openSocket(server, credentials);
  const changes = [];
  socket.on('message', (message: Buffer) => {
    const { event, data } = JSON.parse(message.toString());
    if (event === 'change') {
      changes.push(data);
    }
  });
  await once(socket, 'message');
  return { socket, changes };
}
