import { beforeEach, describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  buildBookingInput,
  buildOwnBookingInput,
  createBooking,
  createBookingRequest,
  getSlotStart,
  requestBookingStatus,
} from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let booking;
let laterStart;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  booking = await createBookingRequest(owner, admin);
  laterStart = getSlotStart(admin, '14:00');
});

function requestAcceptance(options = {}) {
  return admin.post(`/bookings/${booking.id}/status`).send({ status: 'confirmed', ...options });
}

async function sendRequest(overrides = {}) {
  return owner.post('/me/bookings').send(await buildOwnBookingInput(owner, admin, overrides));
}

describe('shouldOverbook', () => {
  it('lets staff create a booking in a full slot', async () => {
    await createBooking(admin);

    expect((await createBooking(admin, { shouldOverbook: true })).status).toBe('confirmed');
  });

  it('lets staff accept a request for a full slot', async () => {
    await createBooking(admin);

    expect((await requestAcceptance({ shouldOverbook: true })).status).toBe(200);
  });

  it("is refused in an owner's request", async () => {
    await createBooking(admin, { start: laterStart });

    expect((await sendRequest({ start: laterStart, shouldOverbook: true })).body.code).toBe(
      'VALIDATION_FAILED',
    );
  });

  it('is refused when an owner reschedules', async () => {
    await createBooking(admin, { start: laterStart });

    const response = await owner
      .patch(`/me/bookings/${booking.id}`)
      .send({ start: laterStart, shouldOverbook: true });

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});

describe('a request that staff reschedule', () => {
  beforeEach(async () => {
    await readBody(admin.patch(`/bookings/${booking.id}`).send({ start: laterStart }));
  });

  it('holds its bay', async () => {
    const input = buildBookingInput(admin, { start: laterStart });

    expect((await admin.post('/bookings').send(input)).body.code).toBe('SLOT_FULL');
  });

  it('is confirmed to the owner with the vehicle, location and time', async () => {
    const [{ text }] = await listAllItems(owner, '/me/notifications');

    expect(text).toMatch(/Honda Civic at Dupont Street is now confirmed for .* at 2:00\sPM/);
  });
});

describe('a request for a closure date', () => {
  beforeEach(async () => {
    await readBody(
      admin.patch(`/locations/${admin.locationId}`).send({ closureDates: [BOOKING_DATE] }),
    );
  });

  it('is not accepted by default', async () => {
    expect((await requestAcceptance()).body.code).toBe('BOOKING_OUTSIDE_HOURS');
  });

  it('is accepted with shouldIgnoreHours', async () => {
    expect((await requestAcceptance({ shouldIgnoreHours: true })).status).toBe(200);
  });
});

describe('a second request of one vehicle', () => {
  it('is refused for the same time', async () => {
    expect((await sendRequest()).body.code).toBe('DUPLICATE_BOOKING');
  });

  it('cannot be rescheduled to the time of the first', async () => {
    const { id } = await createBookingRequest(owner, admin, { start: laterStart });

    const response = await owner.patch(`/me/bookings/${id}`).send({ start: booking.start });

    expect(response.body.code).toBe('DUPLICATE_BOOKING');
  });

  it('is created after the first was declined', async () => {
    await readBody(requestBookingStatus(admin, booking, 'declined'));

    expect((await sendRequest()).status).toBe(201);
  });
});

describe('a calendar link', () => {
  let url;

  beforeEach(async () => {
    ({ url } = await readBody(owner.get(`/me/bookings/${booking.id}/calendar-link`)));
  });

  it('returns an event with the start in UTC', async () => {
    const { text } = await owner.get(url).expect(200);

    expect(text).toContain(`DTSTART:${booking.start.replace(/[-:]|\.000/g, '')}`);
  });

  it('has the town and postcode in LOCATION', async () => {
    await admin.patch(`/locations/${admin.locationId}`).send({ postcode: 'M5R 1V7' }).expect(200);

    const { text } = await owner.get(url).expect(200);

    expect(text).toContain(String.raw`LOCATION:Dupont Street\, 214 Dupont St\, Toronto M5R 1V7`);
  });

  it('does not open another booking', async () => {
    const { id } = await createBookingRequest(owner, admin, { start: laterStart });

    expect((await owner.get(url.replace(booking.id, id))).status).toBe(404);
  });
});
