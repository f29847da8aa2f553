import { expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['malformed JSON', '/auth/login', '{', 'VALIDATION_FAILED'],
  ['an empty body', '/auth/login', '', 'VALIDATION_FAILED'],
  [
    'a body above 256 KB',
    '/auth/login',
    JSON.stringify(['x'.repeat(262_144)]),
    'PAYLOAD_TOO_LARGE',
  ],
  ['a malformed URL', '/jobs/%E0%A4%A/stage', '{}', 'VALIDATION_FAILED'],
  ['an unknown route', '/unknown', '{}', 'NOT_FOUND'],
])('answers %s with an error code', async (_description, path, body, expectedCode) => {
  const response = await createApiClient(server).post(path).type('json').send(body);

  expect(response.body.code).toBe(expectedCode);
});

it('repeats the X-Request-Id header as the requestId of an error', async () => {
  const response = await createApiClient(server).get('/me').expect(401).expect('X-Request-Id', /./);

  expect(response.body.requestId).toBe(response.headers['x-request-id']);
});

it('gives each request a different ID', async () => {
  const client = createApiClient(server);

  const firstResponse = await client.get('/health').expect(200);
  const secondResponse = await client.get('/health').expect(200);

  expect(firstResponse.headers['x-request-id']).not.toBe(secondResponse.headers['x-request-id']);
});
