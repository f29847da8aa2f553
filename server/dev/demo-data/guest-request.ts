import {
  setBookingCodeHash,
  replaceBookingCode,
} from '../../src/bookings/guests/booking-codes.repository.js';
import { GuestBookingsService } from '../../src/bookings/guests/guest-bookings.service.js';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { Config } from '../../src/common/config.js';
import { Database } from '../../src/common/database/database.js';
import { hashCode } from '../../src/common/tokens.js';
import type { DevApp } from '../create-dev-app.js';

/** Stores the code directly, so that seeding does not wait for its send task. */
export async function seedGuestRequest(
  { app }: DevApp,
  locationId: string,
  start: string,
): Promise<void> {
  const database = app.get(Database);
  const key = { locationId, phone: '+16475550188' };
  const code = '204816';
  const codeId = await replaceBookingCode(database, key, new Date(start));
  await setBookingCodeHash(database, codeId, hashCode(code, app.get(Config).signingSecret));
  const vehicle = { plate: 'CWPL204', make: 'Mazda', model: 'CX-5', year: 2021 };
  const input = { ...key, code, start, vehicle, name: 'Dana Reyes', note: 'Hums above 80 km/h' };
  await app.get(GuestBookingsService).requestBooking(SYSTEM_ACTOR, input, '127.0.0.1');
}
