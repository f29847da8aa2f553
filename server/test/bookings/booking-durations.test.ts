import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/calendar.js';
import {
  BOOKING_DATE,
  buildBookingInput,
  createBooking,
  getSlotStart,
} from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { createService } from '../factories/services.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let serviceId;

beforeEach(async () => {
  admin = await createGarage(server);
  serviceId = (await createService(admin, { defaultLabourHours: 3.25 })).id;
});

function getTime(time, dayOffset = 0) {
  return getSlotStart(admin, time, addCalendarDays(BOOKING_DATE, dayOffset));
}

function updateLocation(update) {
  return readBody(admin.patch(`/locations/${admin.locationId}`).send(update));
}

function setHours(...periods) {
  const hours = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
    periods.map(([opensAt, closesAt]) => ({ weekday, opensAt, closesAt })),
  );
  return updateLocation({ hours });
}

function listSlots(query = {}) {
  return listAllItems(admin, `/locations/${admin.locationId}/slots`, {
    date: BOOKING_DATE,
    ...query,
  });
}

function requestUpdate(booking, update) {
  return admin.patch(`/bookings/${booking.id}`).send(update);
}

describe('a service of 3.25 hours', () => {
  it('holds the bay for four slots', async () => {
    await createBooking(admin, { serviceId, start: getTime('09:00') });

    expect(await listSlots({ serviceId })).toMatchObject([
      { start: getTime('13:00'), end: getTime('17:00') },
    ]);
  });

  it('is refused if it would end after closing', async () => {
    const input = buildBookingInput(admin, { serviceId, start: getTime('16:00') });

    expect((await admin.post('/bookings').send(input)).body.code).toBe('SLOT_UNAVAILABLE');
  });

  it('continues after a break', async () => {
    await setHours(['09:00', '12:00'], ['13:00', '17:00']);

    expect((await createBooking(admin, { serviceId })).end).toBe(getTime('15:00'));
  });

  it('excludes the break from its length when it is rescheduled', async () => {
    await setHours(['09:00', '12:00'], ['13:00', '17:00']);
    const booking = await createBooking(admin, { serviceId });

    const { end } = await readBody(requestUpdate(booking, { start: getTime('13:00') }));

    expect(end).toBe(getTime('17:00'));
  });

  it('takes the whole of a shorter day', async () => {
    await setHours(['10:00', '12:00']);

    expect(await listSlots({ serviceId })).toMatchObject([
      { start: getTime('10:00'), end: getTime('12:00') },
    ]);
  });

  it('has its full length when it is rescheduled to a longer day', async () => {
    await setHours(['10:00', '12:00']);
    const booking = await createBooking(admin, { serviceId });
    await setHours(['09:00', '17:00']);

    const { end } = await readBody(requestUpdate(booking, { start: getTime('09:00', 1) }));

    expect(end).toBe(getTime('13:00', 1));
  });

  it.each(['24:00', '00:00'])('can end at a closing time of %s', async (closesAt) => {
    await setHours(['20:00', closesAt]);

    const { end } = await createBooking(admin, { serviceId, start: getTime('20:00') });

    expect(end).toBe(getTime('00:00', 1));
  });
});

describe('a booking that is extended to 11:00 on the next day', () => {
  const nextDate = addCalendarDays(BOOKING_DATE, 1);
  let booking;

  beforeEach(async () => {
    booking = await readBody(
      requestUpdate(await createBooking(admin), { end: getTime('11:00', 1) }),
    );
  });

  it('holds its bay on that day', async () => {
    expect((await listSlots({ date: nextDate }))[0].start).toBe(getTime('11:00', 1));
  });

  it('is listed on that day', async () => {
    expect(await listAllItems(admin, '/bookings', { date: nextDate })).toMatchObject([
      { id: booking.id },
    ]);
  });

  it('adds its opening minutes to the load of each day', async () => {
    expect(
      await listAllItems(admin, '/day-loads', { from: BOOKING_DATE, dayCount: 3 }),
    ).toMatchObject([
      { date: BOOKING_DATE, capacityMinutes: 480, bookedMinutes: 420 },
      { date: nextDate, bookedMinutes: 120 },
      { bookedMinutes: 0 },
    ]);
  });

  it('is not a schedule conflict', async () => {
    expect((await updateLocation({ bays: 1 })).conflictCount).toBe(0);
  });

  it('skips a closure date when it is rescheduled', async () => {
    await updateLocation({ closureDates: [nextDate] });

    const { end } = await readBody(requestUpdate(booking, { start: getTime('11:00') }));

    expect(end).toBe(getTime('12:00', 2));
  });

  it('cannot cover more than 14 dates', async () => {
    expect((await requestUpdate(booking, { end: getTime('11:00', 14) })).body.code).toBe(
      'SLOT_UNAVAILABLE',
    );
  });
});

it.each([
  ['a later', '16:00', 1],
  ['an earlier', '11:00', 0],
])('announces %s end at %s in %i SMS', async (_name, time, expectedCount) => {
  const booking = await createBooking(admin, { serviceId });

  await readBody(requestUpdate(booking, { end: getTime(time) }));

  const messages = await listSentMessages(server, booking.customerPhone);
  expect(messages.filter(({ text }) => text.includes('now ends'))).toHaveLength(expectedCount);
});
