import { beforeEach, expect, it } from 'vitest';
import { getSlotStart } from '../../factories/bookings.js';
import { createOwnVehicle } from '../../factories/customers.js';
import { createGarage } from '../../factories/garages.js';
import { createJob, getTrackingToken, reloadJob } from '../../factories/jobs.js';
import {
  bookQuote,
  createAcceptedQuote,
  createQuote,
  markQuoteLost,
  requestTrackedBooking,
} from '../../factories/quotes.js';
import { createOwner } from '../../factories/users.js';
import { createApiClient, listAllItems, readBody } from '../../support/api-client.js';
import { listSentMessages, useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;
let quote;

beforeEach(async () => {
  admin = await createGarage(server);
  quote = await createAcceptedQuote(admin);
});

async function checkInQuote(overrides = {}) {
  const { customerId, vehicleId } = await reloadJob(admin, quote);
  return createJob(admin, {
    quoteId: quote.id,
    customerId,
    vehicleId: vehicleId ?? undefined,
    ...overrides,
  });
}

async function listOrderSuggestions() {
  const { groups } = await readBody(admin.get('/order-suggestions'));
  return groups.flatMap(({ items }) => items);
}

function getBooking({ booking }) {
  return readBody(admin.get(`/bookings/${booking.id}`));
}

async function listBookingTexts() {
  const messages = await listSentMessages(server, quote.customerPhone);
  return messages.map(({ text }) => text).filter((text) => text.includes('Your booking'));
}

it('requests the approved labour hours from the link', async () => {
  const state = await readBody(requestTrackedBooking(admin, quote));

  expect(await getBooking(state)).toMatchObject({
    status: 'requested',
    end: getSlotStart(admin, '12:00'),
    quoteId: quote.id,
  });
});

it('requires the vehicle when the quote has only a description', async () => {
  const { body } = await requestTrackedBooking(admin, quote, { newVehicle: undefined }).expect(400);

  expect(body.message).toContain('newVehicle');
});

it("books with one of the owner's vehicles", async () => {
  const owner = await createOwner(server);
  const vehicle = await createOwnVehicle(owner);
  const { id } = await createAcceptedQuote(admin, { customer: { phone: owner.user.phone } });

  await owner
    .post(`/me/quotes/${id}/booking`)
    .send({ start: getSlotStart(admin), vehicleId: vehicle.id })
    .expect(201);

  expect(await listAllItems(owner, '/me/bookings', { period: 'upcoming' })).toMatchObject([
    { ownerVehicleId: vehicle.id },
  ]);
});

it('rejects a booking before acceptance', async () => {
  const { body } = await requestTrackedBooking(admin, await createQuote(admin)).expect(409);

  expect(body.code).toBe('QUOTE_NOT_ACCEPTED');
});

it('rejects a second booking', async () => {
  await bookQuote(admin, quote);

  expect((await requestTrackedBooking(admin, quote).expect(409)).body.code).toBe('QUOTE_BOOKED');
});

it('books again after a cancellation', async () => {
  await bookQuote(admin, quote);
  await createApiClient(server)
    .delete(`/tracking/${getTrackingToken(quote)}/booking`)
    .expect(204);

  expect(await readBody(requestTrackedBooking(admin, quote))).toMatchObject({
    status: 'requested',
  });
});

it('cancels the booking of a lost quote', async () => {
  const state = await bookQuote(admin, quote);

  await markQuoteLost(admin, quote);

  expect(await getBooking(state)).toMatchObject({ status: 'cancelled' });
});

it('suggests no order before the booking is confirmed', async () => {
  await requestTrackedBooking(admin, quote).expect(201);

  expect(await listOrderSuggestions()).toEqual([]);
});

it('suggests the parts of a booked quote', async () => {
  await bookQuote(admin, quote);

  expect(await listOrderSuggestions()).toMatchObject([{ jobNumber: 'Q-000001' }]);
});

it('converts the quote to a job at the check-in of its booking', async () => {
  const { booking } = await bookQuote(admin, quote);
  await createJob(admin);

  expect(await checkInQuote({ quoteId: undefined, bookingId: booking.id })).toMatchObject({
    id: quote.id,
    number: 'JC-000002',
    stage: 'received',
    isOpen: true,
    quote: null,
    bookingId: booking.id,
    approvedTotal: 144,
    total: 144,
  });
});

it('checks in an expired quote without a booking', async () => {
  server.clock.advanceMinutes(32 * 24 * 60);

  expect(await checkInQuote()).toMatchObject({ number: 'JC-000001', approvedTotal: 144 });
});

it('cancels a booking for a later day at an early check-in', async () => {
  const state = await bookQuote(admin, quote);

  await checkInQuote();

  expect(await getBooking(state)).toMatchObject({ status: 'cancelled' });
});

it('texts no cancellation at an early check-in', async () => {
  await bookQuote(admin, quote);

  await checkInQuote();

  expect(await listBookingTexts()).toEqual([expect.stringContaining('is confirmed')]);
});

it("links to the quote in the booking's confirmation", async () => {
  await bookQuote(admin, quote);

  expect(await listBookingTexts()).toEqual([expect.stringContaining(quote.trackingUrl)]);
});

it('rejects a second check-in', async () => {
  await checkInQuote();

  await expect(checkInQuote()).rejects.toThrow('QUOTE_CHECKED_IN');
});

it('keeps the quoted total when the garage has an automatic fee', async () => {
  const automaticFees = [{ description: 'Shop supplies', amount: 10 }];
  await admin.patch(`/garages/${admin.garage.id}`).send({ automaticFees }).expect(200);
  quote = await createAcceptedQuote(admin);

  expect((await checkInQuote()).approvedTotal).toBe(156);
});

it('adds the acceptance to the sales report at check-in', async () => {
  await checkInQuote();

  expect(await readBody(admin.get('/reports/sales?from=2000-01-01'))).toMatchObject({
    quotedTotal: 144,
  });
});
