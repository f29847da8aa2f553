import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { correctCustomerPhone, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob, getTrackingToken, reloadJob } from '../factories/jobs.js';
import { sendOwnerMessage, sendStaffMessage } from '../factories/messages.js';
import { confirmPhone, createOwner, generatePhone } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { interruptRequest } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let previousOwner;
let newOwner;
let job;

beforeEach(async () => {
  [admin, previousOwner, newOwner] = await Promise.all([
    createGarage(server),
    createOwner(server),
    createOwner(server),
  ]);
  job = await createOwnerJob(admin, previousOwner);
});

function correctPhone() {
  return correctCustomerPhone(admin, job, newOwner.user.phone);
}

it.each(['/me/jobs', '/me/vehicles', '/me/notifications'])(
  'empties %s of the previous account',
  async (path) => {
    await correctPhone();

    expect(await listAllItems(previousOwner, path)).toEqual([]);
  },
);

it('restores the vehicle that the previous account added itself', async () => {
  const owner = await createOwner(server);
  const vehicle = await createOwnVehicle(owner);

  await correctCustomerPhone(admin, await createOwnerJob(admin, owner, { odometerIn: 70_000 }));

  expect(await listAllItems(owner, '/me/vehicles')).toEqual([vehicle]);
});

it('refuses the previous tracking link', async () => {
  await correctPhone();

  expect((await previousOwner.get(`/tracking/${getTrackingToken(job)}`)).status).toBe(404);
});

it('shows the job to the account of the new number', async () => {
  await correctPhone();

  expect(await listAllItems(newOwner, '/me/jobs')).toMatchObject([{ id: job.id }]);
});

it('refuses a message that the previous account sends during the correction', async () => {
  const request = previousOwner.post(`/me/jobs/${job.id}/messages`).send({ text: 'Not my car' });

  const response = await interruptRequest(server, request, correctPhone, 'rate_limits');

  expect(response.status).toBe(404);
});

describe('the earlier messages', () => {
  beforeEach(async () => {
    await sendOwnerMessage(previousOwner, job);
    await sendStaffMessage(admin, job);
  });

  it('are hidden from the new account, unlike later ones', async () => {
    await correctPhone();
    const { id } = await sendStaffMessage(admin, job);

    expect(await listAllItems(newOwner, `/me/jobs/${job.id}/messages`)).toMatchObject([{ id }]);
  });

  it('are hidden from the new tracking link', async () => {
    await correctPhone();
    const token = getTrackingToken(await reloadJob(admin, job));

    expect(await listAllItems(newOwner, `/tracking/${token}/messages`)).toEqual([]);
  });

  it('stay visible to staff', async () => {
    await correctPhone();

    expect(await listAllItems(admin, `/jobs/${job.id}/messages`)).toMatchObject([
      { isStaffOnly: true },
      { isStaffOnly: true },
    ]);
  });

  it('count as unread only for staff', async () => {
    await correctPhone();

    expect((await reloadJob(admin, job)).unreadMessageCount).toEqual({ staff: 1, customer: 0 });
  });

  it('stay visible when the linked account has confirmed the new number', async () => {
    await readBody(previousOwner.patch('/me').send({ phone: generatePhone() }));
    await confirmPhone(previousOwner);

    await correctCustomerPhone(admin, job, previousOwner.user.phone);

    expect(await listAllItems(previousOwner, `/me/jobs/${job.id}/messages`)).toHaveLength(2);
  });
});

describe("the previous account's booking for its own vehicle", () => {
  let booking;

  beforeEach(async () => {
    const vehicle = await createOwnVehicle(previousOwner, { plate: 'OWN1' });
    booking = await createBookingRequest(previousOwner, admin, { vehicleId: vehicle.id });
    await correctPhone();
  });

  it('stays in that account', async () => {
    expect(await listAllItems(previousOwner, '/me/bookings')).toMatchObject([{ id: booking.id }]);
  });

  it.each(['/me/bookings', '/me/vehicles'])(
    'is absent from %s of the new account',
    async (path) => {
      expect((await newOwner.get(path)).text).not.toContain('OWN1');
    },
  );
});
