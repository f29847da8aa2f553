import { createApiClient, readBody } from '../support/api-client.js';
import { getSlotStart } from './bookings.js';
import { captureCode, generatePhone } from './users.js';

export const GUEST_VEHICLE = { plate: 'GST204', make: 'Mazda', model: 'CX-5', year: 2021 };

export function requestBookingCode(staff, phone, client = createApiClient(staff.server)) {
  return client.post('/guest-bookings/code').send({ locationId: staff.locationId, phone });
}

/** The input of a guest's request at the location of `staff`, with a valid SMS code. */
export async function buildGuestBookingInput(
  staff,
  { phone = generatePhone(), ...overrides } = {},
) {
  const code = await captureCode(staff.server, phone, /^\d{6}/, () =>
    readBody(requestBookingCode(staff, phone)),
  );
  return {
    locationId: staff.locationId,
    start: getSlotStart(staff),
    name: 'Dana Reyes',
    vehicle: GUEST_VEHICLE,
    phone,
    code,
    ...overrides,
  };
}

export function sendGuestRequest(staff, input) {
  return createApiClient(staff.server).post('/guest-bookings').send(input);
}

/** Returns the request as staff see it, with the `token` of the guest's link. */
export async function createGuestRequest(staff, overrides = {}) {
  const input = await buildGuestBookingInput(staff, overrides);
  const { token } = await readBody(sendGuestRequest(staff, input));
  const { items } = await readBody(staff.get('/bookings').query({ status: 'requested' }));
  return { ...items.find(({ customerPhone }) => customerPhone === input.phone), token };
}
