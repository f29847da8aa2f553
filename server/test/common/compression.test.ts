import { expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function requestOffsets(encoding) {
  return createApiClient(server)
    .get('/time-zone-offsets')
    .set('Accept-Encoding', encoding)
    .expect(200);
}

it('compresses a response for a client that accepts gzip', async () => {
  const { headers } = await requestOffsets('gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

it('does not compress a response for a client that accepts no encoding', async () => {
  const { headers } = await requestOffsets('identity');

  expect(headers).not.toHaveProperty('content-encoding');
});
