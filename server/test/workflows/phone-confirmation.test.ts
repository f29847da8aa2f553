import { expect, it } from 'vitest';
import { createOwner, generatePhone, requestPhoneCode, signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function arrangePendingCode() {
  const client = await signUpUser(server);
  const code = await requestPhoneCode(client);
  return { client, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(client, code) {
  return client.post('/me/phone/confirmation').send({ code });
}

it('confirms the phone with the code from the SMS', async () => {
  const { client, code } = await arrangePendingCode();

  expect((await submitCode(client, code)).body.isPhoneConfirmed).toBe(true);
});

it('rejects a wrong code', async () => {
  const { client, wrongCode } = await arrangePendingCode();

  expect((await submitCode(client, wrongCode)).body.code).toBe('INVALID_CODE');
});

it('rejects the correct code after five wrong attempts', async () => {
  const { client, code, wrongCode } = await arrangePendingCode();
  await Promise.all(Array.from({ length: 5 }, () => submitCode(client, wrongCode).expect(400)));

  expect((await submitCode(client, code)).body.code).toBe('CODE_EXPIRED');
});

it('rejects the code after ten minutes', async () => {
  const { client, code } = await arrangePendingCode();
  server.clock.advanceMinutes(10);

  expect((await submitCode(client, code)).body.code).toBe('CODE_EXPIRED');
});

it('rejects a code that was sent to the previous number', async () => {
  const { client, code } = await arrangePendingCode();
  await readBody(client.patch('/me').send({ phone: generatePhone() }));

  expect((await submitCode(client, code)).body.code).toBe('CODE_EXPIRED');
});

it('allows five codes per number per hour', async () => {
  const client = await signUpUser(server);
  await Promise.all(Array.from({ length: 5 }, () => readBody(client.post('/me/phone/code'))));
  const otherClient = await signUpUser(server, { phone: client.user.phone });

  expect((await otherClient.post('/me/phone/code')).body.code).toBe('CODE_REQUEST_LIMIT');
});

it('allows five codes per account per hour, also after a change of number', async () => {
  const client = await signUpUser(server);
  await Promise.all(Array.from({ length: 5 }, () => readBody(client.post('/me/phone/code'))));
  await client.patch('/me').send({ phone: generatePhone() }).expect(200);

  expect((await client.post('/me/phone/code')).body.code).toBe('CODE_REQUEST_LIMIT');
});

it('marks a changed number as unconfirmed', async () => {
  const owner = await createOwner(server);

  const response = await owner.patch('/me').send({ phone: generatePhone() });

  expect(response.body.isPhoneConfirmed).toBe(false);
});

it('keeps the confirmation when the profile is saved with the same number', async () => {
  const owner = await createOwner(server);

  const response = await owner.patch('/me').send({ name: 'Alex M', phone: owner.user.phone });

  expect(response.body.isPhoneConfirmed).toBe(true);
});

it('moves the confirmation to the account that confirmed the number last', async () => {
  const previousHolder = await createOwner(server);

  await createOwner(server, { phone: previousHolder.user.phone });

  expect((await previousHolder.get('/me')).body.isPhoneConfirmed).toBe(false);
});
