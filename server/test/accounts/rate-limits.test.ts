import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildSignUpInput, signUpUser } from '../factories/users.js';
import { createApiClient } from '../support/api-client.js';
import { startServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let secondServer;

beforeAll(async () => {
  secondServer = await startServer(server.databaseUrl);
});

afterAll(() => secondServer.app.close());

it.each([
  ['/auth/login', 10, ({ email }) => ({ email, password: 'wrong' })],
  ['/auth/signup', 30, () => buildSignUpInput()],
  ['/auth/password-reset/code', 5, ({ email }) => ({ email })],
  ['/me/phone/code', 5, () => undefined],
  ['/me/deletion', 10, () => ({ password: 'wrong' })],
])(
  'limits %s to %i requests across two server instances',
  async (path, maxRequestCount, buildBody) => {
    const { token, user } = await signUpUser(server);

    const responses = await Promise.all(
      Array.from({ length: maxRequestCount + 2 }, (_, index) =>
        createApiClient(index % 2 === 0 ? server : secondServer, token)
          .post(path)
          .set('X-Forwarded-For', '2001:db8::1')
          .send(buildBody(user)),
      ),
    );

    const expectedResponse = {
      body: { message: expect.stringContaining(`Limit exceeded: ${maxRequestCount} `) },
    };
    expect(responses.filter(({ status }) => status === 429)).toMatchObject([
      expectedResponse,
      expectedResponse,
    ]);
  },
);
