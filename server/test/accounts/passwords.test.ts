import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  captureResetCode,
  NEW_PASSWORD,
  requestAccountDeletion,
  requestResetCode,
  requestSignIn,
} from '../factories/account-lifecycle.js';
import { PASSWORD, signUpUser } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let owner;
let email;

beforeEach(async () => {
  owner = await signUpUser(server);
  ({ email } = owner.user);
});

function requestReset(code, overrides = {}) {
  return createApiClient(server)
    .post('/auth/password-reset')
    .send({ email, code, newPassword: NEW_PASSWORD, ...overrides });
}

function requestChange(currentPassword = PASSWORD) {
  return owner.post('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

async function repeatRequest(requestCount, sendRequest) {
  const responses = [];
  for (let index = 0; index < requestCount; index += 1) {
    const { status, body } = await sendRequest();
    responses.push({ status, body: { ...body, requestId: undefined } });
  }
  return responses;
}

describe('requesting a reset code', () => {
  it('answers a registered and an unknown email identically, also past the limit', async () => {
    const unknownEmail = `${randomUUID()}@example.com`;
    const expectedResponses = await repeatRequest(6, () => requestResetCode(server, email));

    expect(await repeatRequest(6, () => requestResetCode(server, unknownEmail))).toEqual(
      expectedResponses,
    );
  });

  it('sends nothing to an unknown email', async () => {
    await readBody(requestResetCode(server, 'unknown@example.com'));

    expect(await listSentMessages(server, 'unknown@example.com')).toEqual([]);
  });
});

describe('resetting the password', () => {
  let code;
  let wrongCode;

  beforeEach(async () => {
    code = await captureResetCode(server, email);
    wrongCode = code === '000000' ? '000001' : '000000';
  });

  it('stores the new password', async () => {
    await readBody(requestReset(code, { email: ` ${email.toUpperCase()}` }));

    expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends the existing sessions', async () => {
    await readBody(requestReset(code));

    expect((await owner.get('/me')).status).toBe(401);
  });

  it('closes the open sockets', async () => {
    const { socket } = await subscribeToChanges(server, { sessionToken: owner.token });

    await Promise.all([once(socket, 'close'), readBody(requestReset(code))]);

    expect(socket.readyState).toBe(socket.CLOSED);
  });

  it('does not store the code', async () => {
    const rows = await server.database.queryRows('SELECT * FROM password_reset_codes');

    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const responses = await Promise.all([requestReset(code), requestReset(code)]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it.each([
    ['15 minutes', async () => server.clock.advanceMinutes(15)],
    ['5 wrong attempts', () => repeatRequest(5, () => requestReset(wrongCode))],
    ['a password change', () => readBody(requestChange())],
    ['the deletion of the account', () => readBody(requestAccountDeletion(owner))],
  ])('rejects the code after %s', async (_name, invalidateCode) => {
    await invalidateCode();

    expect((await requestReset(code)).body.code).toBe('CODE_EXPIRED');
  });

  it('answers wrong codes for a registered and an unknown email identically', async () => {
    const unknownEmail = `${randomUUID()}@example.com`;
    await readBody(requestResetCode(server, unknownEmail));
    await drainTaskQueue(server);
    const expectedResponses = await repeatRequest(6, () => requestReset(wrongCode));

    expect(await repeatRequest(6, () => requestReset(wrongCode, { email: unknownEmail }))).toEqual(
      expectedResponses,
    );
  });
});

describe('changing the password', () => {
  it('stores the new password', async () => {
    await readBody(requestChange());

    expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it("keeps the caller's session", async () => {
    await readBody(requestChange());

    expect((await owner.get('/me')).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const { token } = await readBody(requestSignIn(server, email));

    await readBody(requestChange());

    expect((await createApiClient(server, token).get('/me')).status).toBe(401);
  });

  it('reports a wrong current password at its field', async () => {
    expect(await requestChange('wrong')).toMatchObject({
      status: 400,
      body: { code: 'WRONG_PASSWORD', fieldErrors: { currentPassword: expect.any(String) } },
    });
  });

  it('answers 429 after 10 wrong passwords', async () => {
    await repeatRequest(10, () => requestChange('wrong'));

    expect((await requestChange()).status).toBe(429);
  });
});
