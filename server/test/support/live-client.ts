import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function openSocket(server, credentials) {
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
