import { readBody } from '../support/api-client.js';
import { buildCustomerInput, buildVehicleInput, createOwnVehicle } from './customers.js';

/** A date a few days ahead, on which every slot of a test location is still in the future. */
export const BOOKING_DATE = new Date(Date.now() + 4 * 86_400_000).toISOString().slice(0, 10);

/** Parses `localTime` with the UTC offset that `timeZone` has at `referenceTime`. */
function parseLocalTime(localTime, timeZone, referenceTime) {
  const zoneName = referenceTime.toLocaleString('en', { timeZone, timeZoneName: 'longOffset' });
  return new Date(`${localTime}${zoneName.split('GMT')[1] || 'Z'}`);
}

/** Returns the instant of the `HH:mm` time on `date` at the garage's first location. */
export function getSlotStart({ garage }, time = '10:00', date = BOOKING_DATE) {
  const { timeZone } = garage.locations[0];
  const localTime = `${date}T${time}`;
  // The offset at noon is wrong for a time before a daylight-saving transition.
  const estimatedTime = parseLocalTime(localTime, timeZone, new Date(`${date}T12:00Z`));
  return parseLocalTime(localTime, timeZone, estimatedTime).toISOString();
}

export function buildBookingInput(staff, overrides = {}) {
  return {
    locationId: staff.locationId,
    newCustomer: buildCustomerInput(),
    newVehicle: buildVehicleInput({ odometer: undefined }),
    start: getSlotStart(staff),
    ...overrides,
  };
}

/** A confirmed walk-in booking, by default at 10:00 on `BOOKING_DATE`. */
export function createBooking(staff, overrides = {}) {
  return readBody(staff.post('/bookings').send(buildBookingInput(staff, overrides)));
}

export async function buildOwnBookingInput(owner, staff, overrides = {}) {
  const { items } = await readBody(owner.get('/me/vehicles'));
  const vehicle = items[0] ?? (await createOwnVehicle(owner));
  return {
    locationId: staff.locationId,
    vehicleId: vehicle.id,
    start: getSlotStart(staff),
    ...overrides,
  };
}

/** An owner's request at the location of `staff`, by default at 10:00 on `BOOKING_DATE`. */
export async function createBookingRequest(owner, staff, overrides = {}) {
  const input = await buildOwnBookingInput(owner, staff, overrides);
  return readBody(owner.post('/me/bookings').send(input));
}

export function requestBookingStatus(staff, booking, status) {
  return staff.post(`/bookings/${booking.id}/status`).send({ status });
}
