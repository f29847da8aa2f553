import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking } from '../factories/bookings.js';
import {
  correctCustomerPhone,
  createCustomer,
  createCustomerVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import {
  createJob,
  createOwnerJob,
  editJob,
  getTrackedJob,
  getTrackingToken,
  reloadJob,
  requestStageMove,
} from '../factories/jobs.js';
import { sendOwnerMessage } from '../factories/messages.js';
import { requestReview } from '../factories/reviews.js';
import { createShareToken } from '../factories/share-links.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let previousOwner;
let newOwner;
let newCustomer;
let job;

beforeEach(async () => {
  [admin, previousOwner, newOwner] = await Promise.all([
    createGarage(server),
    createOwner(server),
    createOwner(server),
  ]);
  job = await createOwnerJob(admin, previousOwner);
  newCustomer = await createCustomer(admin, { phone: newOwner.user.phone });
});

function changeCustomer(editedJob = job) {
  return editJob(admin, editedJob, { customerId: newCustomer.id });
}

async function listVehicles(customerId) {
  return (await readBody(admin.get(`/customers/${customerId}`))).vehicles;
}

describe('the previous customer', () => {
  it.each([
    '/me/jobs',
    '/me/vehicles',
    '/me/notifications',
    '/me/reminders',
    '/me/service-records',
  ])('has an empty %s', async (path) => {
    await deliverJob(admin, job);

    await changeCustomer();

    expect(await listAllItems(previousOwner, path)).toEqual([]);
  });

  it('loses the tracking link', async () => {
    await changeCustomer();

    expect((await previousOwner.get(`/tracking/${getTrackingToken(job)}`)).status).toBe(404);
  });

  it('loses the share link', async () => {
    const token = await createShareToken(server, job);

    await changeCustomer();

    expect((await previousOwner.get(`/shared-jobs/${token}`)).status).toBe(404);
  });

  it('keeps the other jobs of the vehicle', async () => {
    await changeCustomer(await createRepeatJob(admin, job));

    expect(await listAllItems(previousOwner, '/me/jobs')).toMatchObject([{ id: job.id }]);
  });

  it("gets the vehicle's previous reading back", async () => {
    await changeCustomer(await deliverJob(admin, await createRepeatJob(admin, job, 90_000)));

    expect(await listAllItems(previousOwner, '/me/vehicles')).toMatchObject([{ odometer: 50_000 }]);
  });

  it("gets the vehicle's previous reminder back", async () => {
    await deliverJob(admin, job);

    await changeCustomer(await deliverJob(admin, await createRepeatJob(admin, job, 90_000)));

    expect(await listAllItems(previousOwner, '/me/reminders')).toMatchObject([
      { dueOdometer: 60_000, status: 'upcoming' },
    ]);
  });
});

describe('the new customer', () => {
  it.each([
    '/me/jobs',
    '/me/vehicles',
    '/me/notifications',
    '/me/reminders',
    '/me/service-records',
  ])('has only the edited job in %s', async (path) => {
    await deliverJob(admin, job);

    await changeCustomer(await deliverJob(admin, await createRepeatJob(admin, job)));

    expect(await listAllItems(newOwner, path)).toHaveLength(1);
  });

  it('receives the new link by SMS', async () => {
    const customer = await createCustomer(admin);

    const { trackingUrl } = await editJob(admin, job, { customerId: customer.id });

    expect(await listSentMessages(server, customer.phone)).toMatchObject([
      { text: expect.stringContaining(trackingUrl) },
    ]);
  });

  it('does not see the earlier messages', async () => {
    await sendOwnerMessage(previousOwner, job);

    await changeCustomer();

    expect(await listAllItems(newOwner, `/me/jobs/${job.id}/messages`)).toEqual([]);
  });

  it('does not see the earlier stage notes', async () => {
    await readBody(requestStageMove(admin, job, 'inspection', { note: 'Hello Alex' }));

    const { timeline } = await getTrackedJob(newOwner, await changeCustomer());

    expect(timeline).toMatchObject([{ note: null }, { note: null }]);
  });

  it('keeps their own row for the same plate', async () => {
    const vehicle = await createCustomerVehicle(admin, newCustomer.id, { plate: 'CKTR-482' });

    expect(await changeCustomer()).toMatchObject({ vehicleId: vehicle.id });
  });

  it('gets a reminder that the previous customer dismissed', async () => {
    await deliverJob(admin, job);
    const [reminder] = await listAllItems(previousOwner, '/me/reminders');
    await readBody(
      previousOwner.patch(`/me/reminders/${reminder.id}`).send({ status: 'dismissed' }),
    );

    await changeCustomer();

    expect(await listAllItems(newOwner, '/me/reminders')).toMatchObject([{ status: 'upcoming' }]);
  });

  it('adds a review beside the anonymized previous one', async () => {
    await readBody(requestReview(server, await deliverJob(admin, job), { stars: 1 }));

    await readBody(requestReview(server, await changeCustomer()));

    expect(await listAllItems(newOwner, `/locations/${admin.locationId}/reviews`)).toMatchObject([
      { stars: 5, reviewerFirstName: 'Noor' },
      { stars: 1, reviewerFirstName: 'Anonymous' },
    ]);
  });
});

describe("the job's booking", () => {
  let booking;

  beforeEach(async () => {
    booking = await createBooking(admin);
    const { id: bookingId, customerId, vehicleId } = booking;
    job = await createJob(admin, { bookingId, customerId, vehicleId });
  });

  it('stays with its customer, and is confirmed again', async () => {
    await changeCustomer();

    expect(await readBody(admin.get(`/bookings/${booking.id}`))).toMatchObject({
      customerId: booking.customerId,
      status: 'confirmed',
      jobId: null,
    });
  });

  it('follows a change of the vehicle', async () => {
    const { id: vehicleId } = await createCustomerVehicle(admin, job.customerId, { plate: 'VAN1' });

    await editJob(admin, job, { vehicleId });

    expect(await readBody(admin.get(`/bookings/${booking.id}`))).toMatchObject({
      vehicleId,
      jobId: job.id,
    });
  });
});

describe('an odometer correction', () => {
  it("replaces the vehicle's reading", async () => {
    await editJob(admin, job, { odometerIn: 5000 });

    expect(await listVehicles(job.customerId)).toMatchObject([{ odometer: 5000 }]);
  });

  it('keeps a later reading', async () => {
    await createRepeatJob(admin, job, 70_000);

    await editJob(admin, job, { odometerIn: 55_000 });

    expect(await listVehicles(job.customerId)).toMatchObject([{ odometer: 70_000 }]);
  });

  it('relabels the reading with odometerUnit', async () => {
    await editJob(admin, job, { odometerUnit: 'mi' });

    expect(await listVehicles(job.customerId)).toMatchObject([{ odometer: 80_467 }]);
  });

  it.each([
    [{}, 80_000, 90_000],
    [{ nextService: { dueOdometer: 85_000 } }, 80_000, 85_000],
    [{ nextService: { dueOdometer: 55_000 } }, 80_000, 90_000],
    [{ odometer: 80_020 }, 80_020, 90_020],
  ])(
    'after the delivery %j gives the reading %i, due at %i',
    async (delivery, odometer, dueOdometer) => {
      await deliverJob(admin, job, delivery);

      await editJob(admin, job, { odometerIn: 80_000 });

      expect(await readBody(admin.get(`/jobs/${job.id}/service-plan`))).toMatchObject({
        odometer,
        nextService: { dueOdometer },
      });
    },
  );
});

it('keeps the link when only the vehicle changes', async () => {
  const { id: vehicleId } = await createCustomerVehicle(admin, job.customerId, { plate: 'VAN1' });

  expect(await editJob(admin, job, { vehicleId })).toMatchObject({
    vehicleId,
    trackingUrl: job.trackingUrl,
  });
});

it("refuses another customer's vehicle", async () => {
  const { id: vehicleId } = await createCustomerVehicle(admin, newCustomer.id);

  expect((await admin.patch(`/jobs/${job.id}`).send({ vehicleId })).status).toBe(404);
});

it("refuses another garage's customer", async () => {
  const { id: customerId } = await createCustomer(await createGarage(server));

  expect((await admin.patch(`/jobs/${job.id}`).send({ customerId })).status).toBe(404);
});

it('refuses an invoiced job', async () => {
  await createInvoice(admin, { job });

  const response = await admin.patch(`/jobs/${job.id}`).send({ odometerIn: 1 });

  expect(response.body.code).toBe('JOB_INVOICED');
});

it('accepts a job whose invoice is void', async () => {
  await readBody(requestVoid(admin, await createInvoice(admin, { job })));

  expect(await changeCustomer()).toMatchObject({ customerId: newCustomer.id });
});

it('sends the new link after a phone correction', async () => {
  const { phone } = await correctCustomerPhone(admin, job);

  const { trackingUrl } = await reloadJob(admin, job);
  expect(await listSentMessages(server, phone)).toMatchObject([
    { text: expect.stringContaining(trackingUrl) },
  ]);
});
