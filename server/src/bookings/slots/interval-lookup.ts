import { getCalendarDate } from '../../common/calendar.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { requireFound } from '../../common/errors/api-error.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { findServiceHours } from '../schedule.repository.js';
import {
  type BookingInterval,
  calculateDuration,
  countOpeningMinutes,
  type Duration,
  getBookingDuration,
  listDayIntervals,
} from './duration-rules.js';
import { isPermittedInterval } from './slot-rules.js';

/** `labourHours` overrides the hours of `serviceId`. Without either, the duration is one slot. */
interface DurationSource {
  serviceId?: string | null;
  labourHours?: number;
}

export interface IntervalRequest extends DurationSource {
  start: string;
  end?: string;
  /** Skips the capacity check. Only a staff request may set it. */
  shouldOverbook?: boolean;
}

export async function resolveDuration(
  client: DatabaseClient,
  location: Location,
  { serviceId, labourHours }: DurationSource,
  booking?: BookingInterval,
): Promise<Duration> {
  if (booking) {
    return getBookingDuration(location, booking);
  }
  if (labourHours !== undefined || !serviceId) {
    return calculateDuration(location, labourHours);
  }
  const service = await findServiceHours(client, location.garageId, serviceId);
  return calculateDuration(location, requireFound(service, 'service', { serviceId }).labourHours);
}

/** Returns undefined if the schedule does not permit the request. Does not check capacity. */
export async function findInterval(
  client: DatabaseClient,
  location: Location,
  { start, end, ...source }: IntervalRequest,
  booking?: BookingInterval,
): Promise<BookingInterval | undefined> {
  if (end) {
    return isPermittedInterval(location, { start, end }, booking)
      ? { start, end, durationMinutes: countOpeningMinutes(location, { start, end }) || null }
      : undefined;
  }
  const duration = await resolveDuration(client, location, source, booking);
  const date = getCalendarDate(start, location.timeZone);
  const interval = listDayIntervals(location, date, duration).find((slot) => slot.start === start);
  return interval && { ...interval, durationMinutes: duration.minuteCount };
}
