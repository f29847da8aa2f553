import { expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ minAppVersion: '1.9.0' });

function sendRequest(path, appVersion) {
  return createApiClient(server).get(path).set('App-Version', appVersion);
}

it.each(['/health', '/me', '/removed-route'])('rejects an older app at %s', async (path) => {
  const response = await sendRequest(path, '1.8.12').expect(426);

  expect(response.body).toMatchObject({
    code: 'APP_UPDATE_REQUIRED',
    message: 'App-Version 1.8.12 is below MIN_APP_VERSION 1.9.0',
  });
});

it.each(['1.9.0', '1.10.0', '2.0.0', '0.1-beta'])('accepts App-Version %s', async (appVersion) => {
  expect((await sendRequest('/health', appVersion)).status).toBe(200);
});

it('accepts a request without App-Version', async () => {
  expect((await createApiClient(server).get('/health')).status).toBe(200);
});

it('sends the CORS header with the rejection', async () => {
  const response = await sendRequest('/me', '1.0.0').set('Origin', server.url).expect(426);

  expect(response.headers['access-control-allow-origin']).toBe(server.url);
});
