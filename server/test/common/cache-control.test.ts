import { expect, it } from 'vitest';
import { signUpUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['/me', 200],
  ['/unknown', 404],
])('forbids caching the response to %s', async (path, status) => {
  const user = await signUpUser(server);

  const { headers } = await user.get(path).expect(status);

  expect(headers['cache-control']).toBe('no-store');
});
