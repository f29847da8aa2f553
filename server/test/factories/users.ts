import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiClient, readBody } from '../support/api-client.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';

export const PASSWORD = 'correct-horse';

const MAX_POLL_COUNT = WAIT_OPTIONS.timeout / WAIT_OPTIONS.interval;

/**
 * An area code and the last six digits. The random start separates test files that share a
 * database. It stays below area code 900, whose premium numbers receive no SMS.
 */
let phoneCounter = randomInt(500_000_000, 890_000_000);

export function generatePhone() {
  phoneCounter += 1;
  const digits = String(phoneCounter);
  return `+1${digits.slice(0, 3)}5${digits.slice(3)}`;
}

export function buildSignUpInput(overrides = {}) {
  return {
    name: 'Alex Morgan',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    phone: generatePhone(),
    role: 'owner',
    ...overrides,
  };
}

/** Returns an API client with the new account as its `user`. */
export async function signUpUser(server, overrides = {}) {
  const { token, user } = await readBody(
    createApiClient(server).post('/auth/signup').send(buildSignUpInput(overrides)),
  );
  return Object.assign(createApiClient(server, token), { user });
}

export function listOutboxMessages(server, recipient) {
  return readBody(createApiClient(server).get('/dev/outbox').query({ recipient }).accept('json'));
}

/** Runs `action`, and returns the match of `pattern` in the next such message to `recipient`. */
export async function captureCode(server, recipient, pattern, action) {
  async function listCodes() {
    const messages = await listOutboxMessages(server, recipient);
    return messages.flatMap((message) => message.text.match(pattern)?.[0] ?? []);
  }
  const previousCodes = await listCodes();
  await action();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const codes = await listCodes();
    if (codes.length > previousCodes.length) {
      return codes.at(-1);
    }
    await setTimeout(WAIT_OPTIONS.interval);
  }
  throw new Error(`No message matching ${pattern} was sent to ${recipient}`);
}

export async function requestPhoneCode(client) {
  const { phone } = await readBody(client.get('/me'));
  return captureCode(client.server, phone, /^\d{6}/, () => readBody(client.post('/me/phone/code')));
}

export async function confirmPhone(client) {
  const code = await requestPhoneCode(client);
  client.user = await readBody(client.post('/me/phone/confirmation').send({ code }));
}

export async function changePhone(client, phone) {
  await readBody(client.patch('/me').send({ phone }));
  await confirmPhone(client);
}

/** An owner whose phone is confirmed. */
export async function createOwner(server, overrides = {}) {
  const owner = await signUpUser(server, overrides);
  await confirmPhone(owner);
  return owner;
}
