import { beforeEach, expect, it } from 'vitest';
import { BOOKING_DATE, createBooking, getSlotStart } from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server, { location: { bays: 1 } });
  await createBooking(admin, { start: getSlotStart(admin, '10:00') });
});

it.each([
  ['10:00', true],
  ['11:00', false],
])('gives a day with a second booking at %s isOverbooked %s', async (time, isOverbooked) => {
  await createBooking(admin, { start: getSlotStart(admin, time), shouldOverbook: true });

  const loads = await listAllItems(admin, '/day-loads', { from: BOOKING_DATE, dayCount: 1 });

  expect(loads).toMatchObject([{ bookedMinutes: 120, isOverbooked }]);
});

it('does not count a confirmed overbooking as a schedule conflict', async () => {
  await createBooking(admin, { start: getSlotStart(admin, '10:00'), shouldOverbook: true });

  const location = await readBody(
    admin.patch(`/locations/${admin.locationId}`).send({ name: 'Main Street' }),
  );

  expect(location.conflictCount).toBe(0);
});
