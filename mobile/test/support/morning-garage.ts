import { getSlotStart } from '../../../server/test/factories/bookings';
import { createGarage } from '../../../server/test/factories/garages';
import { getCalendarDate } from '@/lib/dates';
import { server } from './render-app';

/**
 * Creates a garage in the time zone where the current hour is 06, so that all of today's slots are
 * in the future, and no day, week or month ends during a test. The admin's `getTodayStart(time)`
 * returns the instant of a slot.
 */
export async function createMorningGarage(overrides = {}) {
  const hoursBehindUtc = ((new Date().getUTCHours() + 6) % 24) - 12;
  const timeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  const admin = await createGarage(server, { ...overrides, location: { timeZone } });
  const today = getCalendarDate(new Date(), timeZone);
  return Object.assign(admin, { getTodayStart: (time) => getSlotStart(admin, time, today) });
}
