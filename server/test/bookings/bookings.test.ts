import { addHours, subHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildOwnBookingInput,
  createBooking,
  createBookingRequest,
  getSlotStart,
  requestBookingStatus,
} from '../factories/bookings.js';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { buildJobInput } from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let booking;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  booking = await createBookingRequest(owner, admin);
});

async function listNotificationKinds(client) {
  return (await listAllItems(client, '/me/notifications')).map((notification) => notification.kind);
}

function acceptBooking() {
  return readBody(requestBookingStatus(admin, booking, 'confirmed'));
}

describe('a request', () => {
  async function sendRequest(overrides) {
    return owner.post('/me/bookings').send(await buildOwnBookingInput(owner, admin, overrides));
  }

  it('notifies staff', async () => {
    expect(await listNotificationKinds(admin)).toEqual(['booking_requested']);
  });

  it.each(['08:00', '10:30', '17:00'])('is refused at %s, which is not a slot', async (time) => {
    expect((await sendRequest({ start: getSlotStart(admin, time) })).body.code).toBe(
      'SLOT_UNAVAILABLE',
    );
  });

  it("is refused for another garage's service", async () => {
    const service = await createService(await createGarage(server));

    expect((await sendRequest({ serviceId: service.id })).status).toBe(404);
  });

  it('is refused for an archived service', async () => {
    const service = await createService(admin);
    await readBody(admin.patch(`/services/${service.id}`).send({ isArchived: true }));

    expect((await sendRequest({ serviceId: service.id })).status).toBe(404);
  });

  it("names the owner's vehicle", async () => {
    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      { id: booking.ownerVehicleId },
    ]);
  });

  it('cannot be checked in', async () => {
    expect((await requestBookingStatus(admin, booking, 'checked_in')).body.code).toBe(
      'INVALID_BOOKING_CHANGE',
    );
  });
});

describe('expiry', () => {
  function runExpiryTask(elapsedHourCount) {
    server.clock.setTime(addHours(booking.start, elapsedHourCount));
    return runScheduledTask(server, 'expire_booking_requests');
  }

  it.each([
    ['requested', 23, 'requested'],
    ['requested', 24, 'declined'],
    ['confirmed', 24, 'confirmed'],
  ])(
    'leaves a %s booking, %i hours after its start, as %s',
    async (status, hourCount, expectedStatus) => {
      await readBody(requestBookingStatus(admin, booking, status));

      await runExpiryTask(hourCount);

      expect((await admin.get(`/bookings/${booking.id}`)).body.status).toBe(expectedStatus);
    },
  );

  it('notifies the owner once', async () => {
    await Promise.all([24, 24, 24].map(runExpiryTask));

    expect(await listNotificationKinds(owner)).toEqual(['booking_expired']);
  });
});

describe('accepting', () => {
  it('notifies the owner once, also when it is repeated', async () => {
    await acceptBooking();
    await acceptBooking();

    expect(await listNotificationKinds(owner)).toEqual(['booking_confirmed']);
  });

  it('confirms exactly one of 50 concurrent requests for one bay', async () => {
    const requests = await Promise.all(
      Array.from({ length: 50 }, async (_, index) => {
        const vehicle = await createOwnVehicle(owner, { plate: `BAY${index}` });
        return createBookingRequest(owner, admin, { vehicleId: vehicle.id });
      }),
    );

    const responses = await Promise.all(
      requests.map((request) => requestBookingStatus(admin, request, 'confirmed')),
    );

    const statuses = responses
      .map((response) => response.status)
      .toSorted((first, second) => first - second);
    expect(statuses).toEqual([200, ...Array(49).fill(409)]);
  });
});

describe('rescheduling', () => {
  it('by the owner makes the booking a request again', async () => {
    await acceptBooking();

    const response = await owner
      .patch(`/me/bookings/${booking.id}`)
      .send({ start: getSlotStart(admin, '14:00') });

    expect(response.body).toMatchObject({ status: 'requested', end: getSlotStart(admin, '15:00') });
  });

  it('by the owner keeps the length of an extended booking', async () => {
    await readBody(
      admin.patch(`/bookings/${booking.id}`).send({ end: getSlotStart(admin, '12:00') }),
    );

    const response = await owner
      .patch(`/me/bookings/${booking.id}`)
      .send({ start: getSlotStart(admin, '14:00') });

    expect(response.body.end).toBe(getSlotStart(admin, '16:00'));
  });

  it('to the same start keeps the confirmation', async () => {
    const { start } = await acceptBooking();

    expect((await owner.patch(`/me/bookings/${booking.id}`).send({ start })).body.status).toBe(
      'confirmed',
    );
  });

  it('by staff keeps the status and duration', async () => {
    const walkIn = await createBooking(admin, { end: getSlotStart(admin, '12:00') });

    const response = await admin
      .patch(`/bookings/${walkIn.id}`)
      .send({ start: getSlotStart(admin, '11:00') });

    expect(response.body).toMatchObject({ status: 'confirmed', end: getSlotStart(admin, '13:00') });
  });

  it('cannot extend a booking into a full slot', async () => {
    await acceptBooking();
    await createBooking(admin, { start: getSlotStart(admin, '11:00') });

    const response = await admin
      .patch(`/bookings/${booking.id}`)
      .send({ end: getSlotStart(admin, '12:00') });

    expect(response.body.code).toBe('SLOT_FULL');
  });
});

it('does not notify the owner of a check-in', async () => {
  await readBody(requestBookingStatus(admin, await acceptBooking(), 'checked_in'));

  expect(await listAllItems(owner, '/me/notifications')).toMatchObject([
    { kind: 'booking_confirmed' },
  ]);
});

it('does not let the owner cancel after check-in', async () => {
  await readBody(requestBookingStatus(admin, await acceptBooking(), 'checked_in'));

  const response = await owner
    .post(`/me/bookings/${booking.id}/status`)
    .send({ status: 'cancelled' });

  expect(response.body.code).toBe('INVALID_BOOKING_CHANGE');
});

it("records no odometer reading for a walk-in's new vehicle", async () => {
  const { customerId } = await createBooking(admin);

  expect(await listAllItems(admin, `/customers/${customerId}/vehicles`)).toMatchObject([
    { odometer: null },
  ]);
});

it('lists a booking as past once it has a job', async () => {
  const { id: bookingId, customerId, vehicleId } = await acceptBooking();

  await readBody(
    admin.post('/jobs').send(buildJobInput(admin, { bookingId, customerId, vehicleId })),
  );

  expect(await listAllItems(owner, '/me/bookings', { period: 'past' })).toMatchObject([
    { id: bookingId },
  ]);
});

it('yields one job per booking', async () => {
  const { id: bookingId, customerId, vehicleId } = await acceptBooking();
  const input = buildJobInput(admin, { bookingId, customerId, vehicleId });

  const responses = await Promise.all([1, 2].map(() => admin.post('/jobs').send(input)));

  expect(new Set(responses.map(({ body }) => body.number ?? body.code))).toEqual(
    new Set(['JC-000001', 'BOOKING_HAS_JOB']),
  );
});

it.each([
  ['confirmed', 25, 0],
  ['confirmed', 23, 1],
  ['cancelled', 23, 0],
])(
  'reminds the customer of a %s booking %i hours ahead %i times',
  async (status, hourCount, expectedCount) => {
    const walkIn = await createBooking(admin);
    await readBody(requestBookingStatus(admin, walkIn, status));
    server.clock.setTime(subHours(walkIn.start, hourCount));

    await Promise.all([1, 2, 3].map(() => runScheduledTask(server, 'send_booking_reminders')));

    const messages = await listSentMessages(server, walkIn.customerPhone);
    expect(messages.filter(({ text }) => text.includes('at 10:00 AM is coming up'))).toHaveLength(
      expectedCount,
    );
  },
);

it('refuses to accept a request that the owner has moved from expectedStart', async () => {
  await readBody(
    owner.patch(`/me/bookings/${booking.id}`).send({ start: getSlotStart(admin, '14:00') }),
  );

  const response = await admin
    .post(`/bookings/${booking.id}/status`)
    .send({ status: 'confirmed', expectedStart: booking.start });

  expect(response.body.code).toBe('BOOKING_RESCHEDULED');
});
