import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Records each request. A null `status` makes the gateway never respond. */
export async function startHttpGateway({ status = 200, responseText = '', headers = {} } = {}) {
  const requests = [];
  async function recordRequest(request, response) {
    const { method, url } = request;
    requests.push({ method, url, headers: request.headers, body: await text(request) });
    if (status) {
      response.writeHead(status, headers).end(responseText);
    }
  }
  const server = createServer((request, response) => void recordRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const host = `127.0.0.1:${server.address().port}`;
  const variables = {
    SMTP_URL: `smtp://${host}`,
    MAIL_FROM: 'mail@example.com',
    SMS_GATEWAY_URL: `http://${host}`,
    PUSH_GATEWAY_URL: `http://${host}`,
  };
  return { server, host, variables, requests };
}
