import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/calendar.js';
import {
  BOOKING_DATE,
  createBooking,
  createBookingRequest,
  getSlotStart,
  requestBookingStatus,
} from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  const hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    opensAt: '09:00',
    closesAt: '12:00',
  }));
  admin = await createGarage(server, { location: { hours } });
});

function getSlots(query = {}) {
  return readBody(
    admin.get(`/locations/${admin.locationId}/slots`).query({ date: BOOKING_DATE, ...query }),
  );
}

async function listOpenTimes(query?) {
  const { items } = await getSlots(query);
  return items.map(({ start }) =>
    new Date(start).toLocaleTimeString('en-GB', {
      timeZone: 'America/Toronto',
      timeStyle: 'short',
    }),
  );
}

it.each([
  ['confirmed', ['09:00', '11:00']],
  ['checked_in', ['09:00', '11:00']],
  ['cancelled', ['09:00', '10:00', '11:00']],
])('with a %s booking at 10:00 offers %j', async (status, expectedTimes) => {
  await readBody(requestBookingStatus(admin, await createBooking(admin), status));

  expect(await listOpenTimes()).toEqual(expectedTimes);
});

it('offers a slot that is only requested', async () => {
  await createBookingRequest(admin, admin);

  expect(await listOpenTimes()).toContain('10:00');
});

it('offers none of the slots of an extended booking', async () => {
  const booking = await createBooking(admin);

  await readBody(
    admin.patch(`/bookings/${booking.id}`).send({ end: getSlotStart(admin, '12:00') }),
  );

  expect(await listOpenTimes()).toEqual(['09:00']);
});

it('offers the slot of the booking that is being rescheduled', async () => {
  const booking = await createBooking(admin);

  expect(await listOpenTimes({ excludedBookingId: booking.id })).toContain('10:00');
});

describe('a two-hour booking that is being rescheduled', () => {
  let excludedBookingId;

  beforeEach(async () => {
    const interval = { start: getSlotStart(admin, '09:00'), end: getSlotStart(admin, '11:00') };
    excludedBookingId = (await createBooking(admin, interval)).id;
  });

  it('is offered no start that ends after closing', async () => {
    expect(await listOpenTimes({ excludedBookingId })).toEqual(['09:00', '10:00']);
  });

  it('is offered no start that overlaps a full slot', async () => {
    await createBooking(admin, { start: getSlotStart(admin, '11:00') });

    expect(await listOpenTimes({ excludedBookingId })).toEqual(['09:00']);
  });
});

it('offers no slot in the past', async () => {
  server.clock.setTime(getSlotStart(admin, '10:01'));

  expect(await listOpenTimes()).toEqual(['11:00']);
});

it('names the next open date when a day has no slot', async () => {
  server.clock.setTime(getSlotStart(admin, '12:00'));

  expect((await getSlots()).nextOpenDate).toBe(addCalendarDays(BOOKING_DATE, 1));
});
