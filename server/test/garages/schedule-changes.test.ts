import { beforeEach, describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  buildBookingInput,
  buildOwnBookingInput,
  createBooking,
  getSlotStart,
  requestBookingStatus,
} from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let locationPath;

beforeEach(async () => {
  admin = await createGarage(server, { location: { bays: 2 } });
  locationPath = `/locations/${admin.locationId}`;
});

function updateLocation(update) {
  return readBody(admin.patch(locationPath).send(update));
}

function buildHours(opensAt, closesAt) {
  return [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt, closesAt }));
}

describe('a closure date', () => {
  beforeEach(async () => {
    await updateLocation({ closureDates: [BOOKING_DATE] });
  });

  it('has no slots', async () => {
    expect(await listAllItems(admin, `${locationPath}/slots`, { date: BOOKING_DATE })).toEqual([]);
  });

  it('rejects a booking', async () => {
    const response = await admin.post('/bookings').send(buildBookingInput(admin));

    expect(response.body.code).toBe('SLOT_UNAVAILABLE');
  });

  it('is listed in the directory', async () => {
    expect((await readBody(admin.get(locationPath))).closureDates).toEqual([BOOKING_DATE]);
  });
});

describe('an existing booking from 10:00 to 11:00', () => {
  let booking;

  beforeEach(async () => {
    booking = await createBooking(admin);
  });

  function updateBooking(update) {
    return readBody(admin.patch(`/bookings/${booking.id}`).send(update));
  }

  it.each([
    ['a closure', { closureDates: [BOOKING_DATE] }, ['closure_date']],
    ['a later opening', { hours: buildHours('10:30', '17:00') }, ['outside_hours']],
    ['an earlier closing', { hours: buildHours('09:00', '10:30') }, ['outside_hours']],
    ['hours that fit exactly', { hours: buildHours('10:00', '11:00') }, []],
    ['one remaining bay', { bays: 1 }, []],
  ])('is classified after %s', async (_description, update, expectedReasons) => {
    await updateLocation(update);

    const conflicts = await listAllItems(admin, `${locationPath}/schedule-conflicts`);

    expect(conflicts.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it('conflicts with a simultaneous booking when one bay remains', async () => {
    await createBooking(admin);

    expect((await updateLocation({ bays: 1 })).conflictCount).toBe(2);
  });

  it.each(['cancelled', 'checked_in'])('can be %s on a closure date', async (status) => {
    await updateLocation({ closureDates: [BOOKING_DATE] });

    expect(await readBody(requestBookingStatus(admin, booking, status))).toMatchObject({ status });
  });

  it('can be moved to a slot that is longer than itself', async () => {
    await updateLocation({ slotMinutes: 90 });
    const start = getSlotStart(admin, '12:00');

    expect(await updateBooking({ start })).toMatchObject({ start });
  });

  it('can be extended when no slot starts at its time', async () => {
    await updateLocation({ slotMinutes: 90 });
    const end = getSlotStart(admin, '13:00');

    expect(await updateBooking({ end })).toMatchObject({ end });
  });
});

describe('a closed garage', () => {
  let owner;

  beforeEach(async () => {
    owner = await signUpUser(server);
    await server.database.executeStatement('UPDATE garages SET closed_at = now() WHERE id = $1', [
      admin.garage.id,
    ]);
  });

  it('is absent from the directory', async () => {
    const locations = await listAllItems(owner, '/locations');

    expect(locations.map(({ id }) => id)).not.toContain(admin.locationId);
  });

  it.each(['', `/slots?date=${BOOKING_DATE}`])('answers 404 for its location%s', async (suffix) => {
    expect((await owner.get(locationPath + suffix)).status).toBe(404);
  });

  it('rejects a booking request', async () => {
    const input = await buildOwnBookingInput(owner, admin);

    expect((await owner.post('/me/bookings').send(input)).status).toBe(404);
  });
});
