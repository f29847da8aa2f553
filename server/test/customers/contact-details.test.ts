import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createBooking } from '../factories/bookings.js';
import {
  correctCustomerPhone,
  createCustomer,
  createCustomerVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createJob, createOwnerJob, getTrackingToken, reloadJob } from '../factories/jobs.js';
import { sendStaffMessage } from '../factories/messages.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
});

afterEach(() => vi.restoreAllMocks());

function updateCustomer({ customerId }, update) {
  return readBody(admin.patch(`/customers/${customerId}`).send(update));
}

describe('removing a phone', () => {
  let job;

  beforeEach(async () => {
    job = await createOwnerJob(admin, owner);
    await correctCustomerPhone(admin, job, '');
  });

  it('unlinks the account', async () => {
    expect(await listAllItems(owner, '/me/jobs')).toEqual([]);
  });

  it('revokes the tracking link', async () => {
    expect((await owner.get(`/tracking/${getTrackingToken(job)}`)).status).toBe(404);
  });
});

describe('adding the first phone', () => {
  let job;

  beforeEach(async () => {
    job = await createJob(admin, { customer: { phone: undefined } });
    await sendStaffMessage(admin, job);
    await correctCustomerPhone(admin, job, owner.user.phone);
  });

  it('links the account', async () => {
    expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ id: job.id }]);
  });

  it('keeps the tracking link and its messages', async () => {
    expect(await listAllItems(owner, `/tracking/${getTrackingToken(job)}/messages`)).toHaveLength(
      1,
    );
  });
});

describe('an alternate phone', () => {
  it('can be shared by customers without a phone', async () => {
    const alternatePhone = generatePhone();
    await createCustomer(admin, { phone: null, alternatePhone });
    await createCustomer(admin, { phone: null, alternatePhone });

    expect(await listAllItems(admin, '/customers', { search: alternatePhone })).toHaveLength(2);
  });

  it('links no account', async () => {
    const customer = await createCustomer(admin, { alternatePhone: owner.user.phone });

    expect(customer.linkedUserId).toBeNull();
  });

  it('receives no SMS', async () => {
    const alternatePhone = generatePhone();

    await createJob(admin, { customer: { phone: null, alternatePhone } });

    expect(await listSentMessages(server, alternatePhone)).toEqual([]);
  });

  it('is reported at its own field when it is invalid', async () => {
    const { body } = await admin.post('/customers').send({ name: 'Ann', alternatePhone: '12' });

    expect(Object.keys(body.fieldErrors)).toEqual(['alternatePhone']);
  });
});

it('sends no note to the owner', async () => {
  const job = await createOwnerJob(admin, owner);
  await updateCustomer(job, { note: 'Internal' });
  await createCustomerVehicle(admin, job.customerId, { plate: 'AB12CD', note: 'Internal' });
  const vehiclePath = `/customers/${job.customerId}/vehicles/${job.vehicleId}`;
  await readBody(admin.patch(vehiclePath).send({ year: 2020, note: 'Internal' }));

  const paths = ['/me/vehicles', `/me/jobs/${job.id}`, `/tracking/${getTrackingToken(job)}`];
  const responses = await Promise.all(paths.map((path) => readBody(owner.get(path))));

  expect(JSON.stringify(responses)).not.toContain('Internal');
});

describe.each([
  [{ phone: null }, 'no_phone'],
  [{ isSmsRefused: true }, 'sms_refused'],
  [{}, null],
])('a customer with %o', (customer, expectedReason) => {
  it(`has the unreachableReason ${expectedReason} in every record`, async () => {
    const { id: customerId, unreachableReason } = await createCustomer(admin, customer);
    const job = await createJob(admin, { customerId });
    const booking = await createBooking(admin, { customerId, vehicleId: job.vehicleId });

    expect([unreachableReason, job.unreachableReason, booking.unreachableReason]).toEqual(
      Array(3).fill(expectedReason),
    );
  });

  it(`gets messages with isUndelivered ${expectedReason !== null}`, async () => {
    const message = await sendStaffMessage(admin, await createJob(admin, { customer }));

    expect(message.isUndelivered).toBe(expectedReason !== null);
  });
});

describe('a customer with a landline', () => {
  it('has the unreachableReason landline', async () => {
    const job = await createJob(admin, { customer: { phone: '+441134960000' } });

    expect(job.unreachableReason).toBe('landline');
  });

  it('is still texted', async () => {
    const phone = '+498912345678';

    await createJob(admin, { customer: { phone } });

    expect(await listSentMessages(server, phone)).toHaveLength(1);
  });
});

it('reaches a linked customer who refuses SMS', async () => {
  const job = await createJob(admin, { customer: { phone: owner.user.phone, isSmsRefused: true } });

  expect(job.unreachableReason).toBeNull();
});

it('reports that the last SMS failed', async () => {
  vi.spyOn(server.outbox, 'recordMessage').mockRejectedValue(new Error('Gateway timeout'));
  const job = await createJob(admin);

  await drainTaskQueue(server);

  expect((await reloadJob(admin, job)).unreachableReason).toBe('sms_failed');
});

it('sends an SMS for the first message after an undelivered one', async () => {
  const job = await createJob(admin, { customer: { isSmsRefused: true } });
  await sendStaffMessage(admin, job);
  await updateCustomer(job, { isSmsRefused: false });

  await sendStaffMessage(admin, job);

  expect(await listSentMessages(server, job.customerPhone)).toHaveLength(1);
});

it.each(['message', 'job'])(
  'publishes a %s change when a customer is renamed',
  async (resource) => {
    const job = await createJob(admin, { customer: { phone: null } });
    const { changes } = await subscribeToChanges(server, { sessionToken: admin.token });

    await updateCustomer(job, { name: 'Noor Saleh' });

    await expect.poll(() => changes.map((change) => change.resource)).toContain(resource);
  },
);
