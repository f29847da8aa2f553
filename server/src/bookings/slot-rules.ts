import { addMinutes, getISODay, parseISO } from 'date-fns';
import { getInstant } from '../common/calendar.js';
import type { Location } from '../locations/locations.schemas.js';

type Schedule = Pick<Location, 'hours' | 'slotMinutes' | 'timeZone'>;

/** UTC instants from `toISOString`, which compare correctly as text. */
export interface Interval {
  start: string;
  end: string;
}

interface Slot extends Interval {
  /** The end of the opening period, which limits how far a booking can be extended. */
  periodEnd: string;
}

/** Every slot of a calendar date, in order, regardless of bookings and the current time. */
export function listDaySlots({ hours, slotMinutes, timeZone }: Schedule, date: string): Slot[] {
  const slots: Slot[] = [];
  for (const period of hours.filter(({ weekday }) => weekday === getISODay(parseISO(date)))) {
    const periodEnd = getInstant(date, period.closesAt, timeZone);
    let start = getInstant(date, period.opensAt, timeZone);
    while (addMinutes(start, slotMinutes) <= periodEnd) {
      const end = addMinutes(start, slotMinutes);
      slots.push({
        start: start.toISOString(),
        end: end.toISOString(),
        periodEnd: periodEnd.toISOString(),
      });
      start = end;
    }
  }
  return slots.sort((first, second) => first.start.localeCompare(second.start));
}

/** The number of bays that `bookings` leave free during the whole of `interval`. */
export function countFreeBays(bayCount: number, bookings: Interval[], interval: Interval): number {
  const overlaps = bookings.filter(
    ({ start, end }) => start < interval.end && interval.start < end,
  );
  // Occupancy can only peak at the start of a booking.
  const occupancies = overlaps.map(
    (booking) =>
      overlaps.filter(({ start, end }) => start <= booking.start && booking.start < end).length,
  );
  return Math.max(0, bayCount - Math.max(0, ...occupancies));
}
