import { containsInstant, type Interval } from './slot-rules.js';

export function countOccupiedBays(bookings: Interval[], instant: string): number {
  return bookings.filter((booking) => containsInstant(booking, instant)).length;
}

/** The number of bays that `bookings` leave free during the whole of `interval`. */
export function countFreeBays(bayCount: number, bookings: Interval[], interval: Interval): number {
  const overlaps = bookings.filter(
    ({ start, end }) => start < interval.end && interval.start < end,
  );
  // Occupancy increases only at the `start` of a booking.
  const occupancies = overlaps.map(({ start }) => countOccupiedBays(overlaps, start));
  return Math.max(0, bayCount - Math.max(0, ...occupancies));
}
