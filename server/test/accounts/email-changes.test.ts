import { beforeEach, describe, expect, it } from 'vitest';
import {
  captureResetCode,
  NEW_PASSWORD,
  requestEmailCode,
  requestSignIn,
  startEmailChange,
} from '../factories/account-lifecycle.js';
import { PASSWORD, signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let account;

beforeEach(async () => {
  account = await signUpUser(server);
});

function requestConfirmation(code, client = account) {
  return client.post('/me/email/confirmation').send({ code });
}

it('requires the password', async () => {
  const response = await requestEmailCode(account, 'new@example.com', 'wrong');

  expect(response.body.code).toBe('WRONG_PASSWORD');
});

it("refuses another account's email in any letter case", async () => {
  const { user } = await signUpUser(server);

  const response = await requestEmailCode(account, user.email.toUpperCase());

  expect(response.body.code).toBe('EMAIL_TAKEN');
});

it('allows 5 codes per account per hour', async () => {
  for (let index = 0; index < 5; index += 1) {
    await readBody(requestEmailCode(account, `limit-${index}@example.com`));
  }

  expect((await requestEmailCode(account, 'limit@example.com')).status).toBe(429);
});

describe('a requested change', () => {
  let change;

  beforeEach(async () => {
    change = await startEmailChange(account);
  });

  it('keeps the email until the confirmation', async () => {
    expect((await readBody(account.get('/me'))).email).toBe(account.user.email);
  });

  it('lets the new email sign in', async () => {
    await readBody(requestConfirmation(change.code));

    expect((await readBody(requestSignIn(server, change.email))).user.id).toBe(account.user.id);
  });

  it('refuses a sign-in with the previous email', async () => {
    await readBody(requestConfirmation(change.code));

    expect((await requestSignIn(server, account.user.email)).status).toBe(401);
  });

  it('notifies the previous email once for two concurrent confirmations', async () => {
    await Promise.all([requestConfirmation(change.code), requestConfirmation(change.code)]);

    expect(await listSentMessages(server, account.user.email)).toMatchObject([
      { text: expect.stringContaining('was changed') },
    ]);
  });

  it('invalidates a reset code of the previous email', async () => {
    const { email } = account.user;
    const code = await captureResetCode(server, email);
    await readBody(requestConfirmation(change.code));

    const response = await account
      .post('/auth/password-reset')
      .send({ email, code, newPassword: NEW_PASSWORD });

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('refuses the code after a request for another email', async () => {
    await startEmailChange(account);

    expect((await requestConfirmation(change.code)).body.code).toBe('INVALID_CODE');
  });

  it('refuses the code from another account', async () => {
    const response = await requestConfirmation(change.code, await signUpUser(server));

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('expires after 15 minutes', async () => {
    server.clock.advanceMinutes(15);

    expect((await requestConfirmation(change.code)).body.code).toBe('CODE_EXPIRED');
  });

  it('expires with a password change', async () => {
    await readBody(
      account.post('/me/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
    );

    expect((await requestConfirmation(change.code)).body.code).toBe('CODE_EXPIRED');
  });

  it('refuses an email that signed up after the request', async () => {
    await signUpUser(server, { email: change.email });

    expect((await requestConfirmation(change.code)).body.code).toBe('EMAIL_TAKEN');
  });
});
