import type { QuoteState } from '@/api/schema.generated';
import { getCalendarDate } from '@/lib/dates';

/** False for a request or a booking on a later day, which the quote's check-in cancels. */
export function isBookingDue(
  { status, start }: NonNullable<QuoteState['booking']>,
  timeZone: string,
  now: Date,
): boolean {
  return (
    status === 'checked_in' ||
    (status === 'confirmed' && getCalendarDate(start, timeZone) <= getCalendarDate(now, timeZone))
  );
}
