import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { HttpPushSender, HttpSmsSender } from './http-senders.js';

/** A null `status` makes the gateway never respond. */
async function startGateway(status) {
  const requests = [];
  async function recordRequest(request, response) {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    if (status) {
      response.writeHead(status).end();
    }
  }
  const server = createServer((request, response) => void recordRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

it('posts an SMS with the bearer token', async () => {
  const { url, requests } = await startGateway(202);

  await new HttpSmsSender({ url, bearerToken: 'secret' }).send('+14165550142', 'Ready');

  expect(requests).toEqual([
    { authorization: 'Bearer secret', body: { recipientPhone: '+14165550142', text: 'Ready' } },
  ]);
});

it('posts a push message', async () => {
  const { url, requests } = await startGateway(200);

  await new HttpPushSender({ url }).send('device-1', 'Civic', 'Ready', 'job-1');

  expect(requests).toEqual([
    { body: { token: 'device-1', title: 'Civic', body: 'Ready', refId: 'job-1' } },
  ]);
});

it('rejects on an error status', async () => {
  const { url } = await startGateway(500);

  await expect(new HttpSmsSender({ url }).send('+14165550142', 'Ready')).rejects.toThrow('500');
});

it('rejects after the timeout', async () => {
  const { url } = await startGateway(null);

  await expect(
    new HttpSmsSender({ url, timeoutMs: 500 }).send('+14165550142', 'Ready'),
  ).rejects.toThrow('timeout');
});
