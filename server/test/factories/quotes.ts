import { createApiClient, readBody } from '../support/api-client.js';
import { getSlotStart } from './bookings.js';
import { buildCustomerInput, buildVehicleInput } from './customers.js';
import { approveLines } from './estimates.js';
import { getTrackingToken, reloadJob } from './jobs.js';

export function buildQuoteInput(staff, { customer = {}, ...overrides } = {}) {
  return {
    locationId: staff.locationId,
    newCustomer: buildCustomerInput(customer),
    vehicleDescription: '2016 Golf TDI',
    complaint: 'Price for front brakes',
    ...overrides,
  };
}

export function createQuote(staff, overrides = {}) {
  return readBody(staff.post('/quotes').send(buildQuoteInput(staff, overrides)));
}

/** Has two approved labour hours and one approved part. */
export async function createAcceptedQuote(staff, overrides = {}) {
  const quote = await createQuote(staff, overrides);
  await approveLines(staff, quote);
  return quote;
}

export function buildQuoteBookingInput(staff, overrides = {}) {
  return {
    start: getSlotStart(staff),
    newVehicle: buildVehicleInput({ odometer: undefined }),
    ...overrides,
  };
}

export function bookQuote(staff, quote) {
  return readBody(staff.post(`/quotes/${quote.id}/booking`).send(buildQuoteBookingInput(staff)));
}

export function requestTrackedBooking(staff, quote, overrides = {}) {
  return createApiClient(staff.server)
    .post(`/tracking/${getTrackingToken(quote)}/booking`)
    .send(buildQuoteBookingInput(staff, overrides));
}

export function markQuoteLost(staff, quote) {
  return readBody(staff.post(`/quotes/${quote.id}/loss`).send({ reason: 'Cheaper elsewhere' }));
}

export async function getQuoteStatus(staff, quote) {
  return (await reloadJob(staff, quote)).quote.status;
}
