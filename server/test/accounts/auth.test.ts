import { describe, expect, it } from 'vitest';
import { captureResetCode } from '../factories/account-lifecycle.js';
import { buildSignUpInput, PASSWORD, signUpUser } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function requestSignUp(overrides, client = createApiClient(server)) {
  return client.post('/auth/signup').send(buildSignUpInput(overrides));
}

function requestSignIn(email, password, client = createApiClient(server)) {
  return client.post('/auth/login').send({ email, password });
}

describe('sign-up', () => {
  it.each(['+1 (416) 555-0142', '001 416 555 0142'])('stores %s in E.164', async (phone) => {
    const response = await requestSignUp({ phone });

    expect(response.body.user.phone).toBe('+14165550142');
  });

  it('rejects an impossible phone number', async () => {
    const response = await requestSignUp({ phone: '+1416' });

    expect(response.body.code).toBe('INVALID_PHONE');
  });

  it('rejects a password under 8 characters', async () => {
    const response = await requestSignUp({ password: '1234567' });

    expect(response.body.fieldErrors).toHaveProperty('password');
  });

  it('rejects an email that differs from a registered one only in case', async () => {
    const { user } = await signUpUser(server);

    const response = await requestSignUp({ email: user.email.toUpperCase() });

    expect(response.body.code).toBe('EMAIL_TAKEN');
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = await signUpUser(server);

    const row = await server.database.queryRow('SELECT * FROM users WHERE id = $1', [user.id]);

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const { user, token } = await signUpUser(server);

    const row = await server.database.queryRow('SELECT * FROM sessions WHERE user_id = $1', [
      user.id,
    ]);

    expect(JSON.stringify(row)).not.toContain(token);
  });

  it('allows 30 sign-ups per address per minute', async () => {
    const client = createApiClient(server);

    const responses = await Promise.all(
      Array.from({ length: 31 }, () => requestSignUp({}, client)),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });
});

describe('sign-in', () => {
  async function exhaustSignInLimit() {
    const client = await signUpUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () =>
        requestSignIn(client.user.email, 'wrong', client).expect(401),
      ),
    );
    return client;
  }

  it('accepts the email in any case', async () => {
    const { user } = await signUpUser(server);

    const response = await requestSignIn(` ${user.email.toUpperCase()} `, PASSWORD);

    expect(response.body.user.id).toBe(user.id);
  });

  it('answers a wrong password and an unknown email identically', async () => {
    const { user } = await signUpUser(server);

    const wrongPassword = await requestSignIn(user.email, 'wrong-password');
    const unknownEmail = await requestSignIn('unknown@example.com', PASSWORD);

    expect([wrongPassword.status, wrongPassword.body]).toEqual([
      401,
      { ...unknownEmail.body, requestId: expect.any(String) },
    ]);
  });

  it('answers 429 after 10 failed attempts from one address', async () => {
    const client = await exhaustSignInLimit();

    const response = await requestSignIn(client.user.email, PASSWORD, client);

    expect(response.body.code).toBe('SIGN_IN_LIMIT');
  });

  it('accepts attempts again after a password reset from another address', async () => {
    const client = await exhaustSignInLimit();
    const { email } = client.user;
    const reset = { email, code: await captureResetCode(server, email), newPassword: PASSWORD };
    await readBody(createApiClient(server).post('/auth/password-reset').send(reset));

    const response = await requestSignIn(email, PASSWORD, client);

    expect(response.status).toBe(200);
  });

  it('accepts attempts again after 15 minutes', async () => {
    const client = await exhaustSignInLimit();
    server.clock.advanceMinutes(15);

    const response = await requestSignIn(client.user.email, PASSWORD, client);

    expect(response.status).toBe(200);
  });
});

it('refuses a token after sign-out', async () => {
  const client = await signUpUser(server);

  await readBody(client.post('/auth/logout'));

  expect((await client.get('/me')).status).toBe(401);
});
