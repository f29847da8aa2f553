import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { emailDocument } from '../factories/emails.js';
import { createGarage } from '../factories/garages.js';
import { requestBookingCode } from '../factories/guest-bookings.js';
import { createJob } from '../factories/jobs.js';
import { createPartOrder, createSupplier } from '../factories/part-orders.js';
import { createPart } from '../factories/parts.js';
import { signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';
import { listJobDeliveries } from './job-deliveries.js';

const server = useTestServer({
  dailySmsLimit: 1,
  sendLimits: {
    dailySmsCount: 2,
    dailyCodeCount: 2,
    dailyCodeCountPerAddress: 1,
    dailyEmailCount: 2,
    allowedCountryCodes: ['CA'],
  },
});
let lineNumber = 1000;
let admin;

beforeEach(async () => {
  admin = await createEstablishedGarage();
  await drainTaskQueue(server);
  await server.database.executeStatement('DELETE FROM rate_limits');
});

/** Signs up a garage 30 days before the current time. */
async function createEstablishedGarage() {
  server.clock.advanceMinutes(-30 * minutesInDay);
  const staff = await createGarage(server);
  server.clock.advanceMinutes(30 * minutesInDay);
  return staff;
}

function generateCanadianPhone() {
  lineNumber += 1;
  return `+1416555${lineNumber}`;
}

/** Opens a job, and returns the delivery of its first SMS. */
async function sendJobSms(staff, phone = generateCanadianPhone()) {
  const job = await createJob(staff, { customer: { phone } });
  return (await listJobDeliveries(staff, job))[0];
}

async function sendStatement(staff) {
  const { customerId } = await createJob(staff, { customer: { email: 'dana@example.com' } });
  await emailDocument(staff, 'statement', customerId);
  await drainTaskQueue(server);
  return (await readBody(staff.get(`/customers/${customerId}/emails`))).deliveries[0];
}

async function exhaustSmsQuota() {
  await sendJobSms(await createEstablishedGarage());
  await sendJobSms(await createEstablishedGarage());
}

async function exhaustCodeQuota() {
  const owner = await signUpUser(server, { phone: generateCanadianPhone() });
  await readBody(owner.post('/me/phone/code'));
  await readBody(requestBookingCode(admin, generateCanadianPhone()));
}

it("fails an SMS after other garages exhausted the server's quota", async () => {
  await exhaustSmsQuota();

  expect(await sendJobSms(admin)).toMatchObject({ failureReason: 'server_limit', canResend: true });
});

it("restores the server's quota after 24 hours", async () => {
  await exhaustSmsQuota();

  server.clock.advanceMinutes(24 * 60);

  expect(await sendJobSms(admin)).toMatchObject({ status: 'sent' });
});

it("does not count an SMS above a garage's limit towards the server's quota", async () => {
  await sendJobSms(admin);
  await sendJobSms(admin);

  expect(await sendJobSms(await createEstablishedGarage())).toMatchObject({ status: 'sent' });
});

it("does not count a retry towards the server's quota", async () => {
  vi.spyOn(server.outbox.fakeSenders.smsSender, 'send').mockRejectedValueOnce(new Error('Timeout'));
  await sendJobSms(admin);

  expect(await sendJobSms(await createEstablishedGarage())).toMatchObject({ status: 'sent' });
});

it('rejects a code request above the code quota', async () => {
  await exhaustCodeQuota();

  const { status, body } = await requestBookingCode(admin, generateCanadianPhone());

  expect([status, body.code]).toEqual([429, 'SERVER_CODE_LIMIT']);
});

it("does not count a code above an address's limit towards the server's quota", async () => {
  const owner = await signUpUser(server, { phone: generateCanadianPhone() });
  await readBody(owner.post('/me/phone/code'));

  const excessResponse = await owner.post('/me/phone/code');
  const otherAddressResponse = await requestBookingCode(admin, generateCanadianPhone());

  expect([excessResponse.status, otherAddressResponse.status]).toEqual([429, 204]);
});

it("sends a garage's SMS when the code quota is exhausted", async () => {
  await exhaustCodeQuota();

  expect(await sendJobSms(admin)).toMatchObject({ status: 'sent' });
});

it('sends a code when the SMS quota is exhausted', async () => {
  await exhaustSmsQuota();
  const phone = generateCanadianPhone();

  await readBody(requestBookingCode(admin, phone));

  expect(await listSentMessages(server, phone)).toHaveLength(1);
});

it("fails an email after another garage exhausted the server's quota", async () => {
  const otherAdmin = await createEstablishedGarage();
  await sendStatement(otherAdmin);
  await sendStatement(otherAdmin);

  expect(await sendStatement(admin)).toMatchObject({ failureReason: 'server_limit' });
});

describe.each([
  ['SMS', sendJobSms],
  ['email', sendStatement],
])("after a new garage used half of the server's %s quota", (_channel, sendMessage) => {
  beforeEach(async () => {
    await sendMessage(await createGarage(server));
  });

  it("fails another new garage's message", async () => {
    const delivery = await sendMessage(await createGarage(server));

    expect(delivery).toMatchObject({ failureReason: 'server_limit' });
  });

  it("sends an established garage's message, however many new garages were refused", async () => {
    await sendMessage(await createGarage(server));

    expect(await sendMessage(admin)).toMatchObject({ status: 'sent' });
  });
});

it("counts an email to a supplier towards the new garages' quota", async () => {
  const newAdmin = await createGarage(server);
  const item = { partId: (await createPart(newAdmin)).id, qty: 1 };
  await createPartOrder(newAdmin, await createSupplier(newAdmin), item, { shouldEmail: true });
  await drainTaskQueue(server);

  expect(await sendStatement(newAdmin)).toMatchObject({ failureReason: 'server_limit' });
});

it('offers no resend of an SMS to a premium number', async () => {
  expect(await sendJobSms(admin, '+19005550123')).toMatchObject({
    failureReason: 'premium_number',
    canResend: false,
  });
});

describe.each([
  ['premium_number', '+19005550142'],
  ['country_not_allowed', '+61491570156'],
])('a phone refused as %s', (failureReason, phone) => {
  it('receives no SMS from a garage', async () => {
    expect(await sendJobSms(admin, phone)).toMatchObject({ status: 'failed', failureReason });
    expect(await listSentMessages(server, phone)).toEqual([]);
  });

  it('cannot request a booking code', async () => {
    const { status, body } = await requestBookingCode(admin, phone);

    expect([status, body.code]).toEqual([400, 'PHONE_NOT_SUPPORTED']);
  });

  it('cannot request a confirmation code', async () => {
    const owner = await signUpUser(server, { phone });

    const { status, body } = await owner.post('/me/phone/code');

    expect([status, body.code]).toEqual([400, 'PHONE_NOT_SUPPORTED']);
  });
});
