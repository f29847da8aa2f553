import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking, requestBookingStatus } from '../factories/bookings.js';
import { buildCustomerInput } from '../factories/customers.js';
import { createDueService, listFollowUps } from '../factories/follow-ups.js';
import { createGarage } from '../factories/garages.js';
import { createGuestRequest, GUEST_VEHICLE } from '../factories/guest-bookings.js';
import { getTrackingToken } from '../factories/jobs.js';
import {
  bookQuote,
  createAcceptedQuote,
  markQuoteLost,
  requestTrackedBooking,
} from '../factories/quotes.js';
import { createApiClient, listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function acceptGuestRequest({ id }, customerOverrides = {}) {
  const match = { newCustomer: buildCustomerInput(customerOverrides), newVehicle: GUEST_VEHICLE };
  return readBody(admin.post(`/bookings/${id}/status`).send({ status: 'confirmed', match }));
}

describe("the erasure of a guest's details", () => {
  let booking;

  beforeEach(async () => {
    booking = await createGuestRequest(admin);
  });

  /** Restores the clock, so that neither the session nor the link is expired afterwards. */
  async function runErasure(dayCount) {
    server.clock.setTime(addDays(booking.end, dayCount));
    await runScheduledTask(server, 'erase_expired_guests');
    server.clock.setTime(new Date());
  }

  it('keeps a request whose link is valid', async () => {
    await runErasure(89);

    expect(await listAllItems(admin, '/bookings')).toMatchObject([{ customerName: 'Dana Reyes' }]);
  });

  it('deletes a request that has no match', async () => {
    await runErasure(91);

    expect(await listAllItems(admin, '/bookings')).toEqual([]);
  });

  it('deletes the notifications that name the guest', async () => {
    await runErasure(91);

    expect(await listAllItems(admin, '/me/notifications')).toEqual([]);
  });

  it('erases the link of a matched booking', async () => {
    await acceptGuestRequest(booking);

    await runErasure(91);

    const response = await createApiClient(server).get(`/guest-bookings/${booking.token}`);
    expect(response.status).toBe(404);
  });

  it('keeps a matched booking', async () => {
    const { customerId } = await acceptGuestRequest(booking);

    await runErasure(91);

    expect(await listAllItems(admin, '/bookings')).toMatchObject([{ customerId }]);
  });
});

it("sends no SMS to a guest's phone when the matched customer refuses SMS", async () => {
  const booking = await createGuestRequest(admin);

  await acceptGuestRequest(booking, { isSmsRefused: true });

  const messages = await listSentMessages(server, booking.customerPhone);
  expect(messages.filter(({ text }) => text.includes('is confirmed'))).toEqual([]);
});

describe('a quote whose booking is checked in without a job', () => {
  let quote;

  beforeEach(async () => {
    quote = await createAcceptedQuote(admin);
    const { booking } = await bookQuote(admin, quote);
    await readBody(requestBookingStatus(admin, booking, 'checked_in'));
  });

  it('can be marked lost', async () => {
    expect(await markQuoteLost(admin, quote)).toMatchObject({ quote: { status: 'lost' } });
  });

  it('suggests no order once it is lost', async () => {
    await markQuoteLost(admin, quote);

    expect(await readBody(admin.get('/order-suggestions'))).toMatchObject({ groups: [] });
  });
});

it("limits the bookings from a quote's link to 10 an hour", async () => {
  const quote = await createAcceptedQuote(admin);
  for (let index = 0; index < 10; index += 1) {
    await readBody(requestTrackedBooking(admin, quote));
    await readBody(createApiClient(server).delete(`/tracking/${getTrackingToken(quote)}/booking`));
  }

  const response = await requestTrackedBooking(admin, quote);

  expect([response.status, response.body.code]).toEqual([429, 'BOOKING_LIMIT']);
});

it('keeps a follow-up closed between the check-in of a booking and its job', async () => {
  const { customerId, vehicleId } = (await createDueService(admin)).job;
  const booking = await createBooking(admin, { customerId, vehicleId });

  await readBody(requestBookingStatus(admin, booking, 'checked_in'));

  expect(await listFollowUps(admin)).toHaveLength(0);
});
