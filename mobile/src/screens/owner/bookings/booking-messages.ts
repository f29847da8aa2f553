import type { GuestBooking } from '@/api/schema.generated';
import { formatDateAtTime } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';

/** The fields that an owner's and a guest's booking share. */
export type CustomerBooking = Omit<GuestBooking, 'name'>;

export function formatRequestLabel(start: string, timeZone: string): string {
  return `Request ${formatDateAtTime(start, timeZone)}`;
}

const EXPLANATION_BY_STATUS: Record<CustomerBooking['status'], string> = {
  requested: 'We’ll let you know as soon as the garage answers.',
  confirmed: 'The garage is expecting you.',
  checked_in: 'The garage checked your vehicle in.',
  declined: 'The garage couldn’t take this booking. Try another time.',
  cancelled: localizeSpelling('This booking was cancelled.'),
  no_show: 'The garage marked this visit as missed.',
};

export function isBookingChangeable({ status, isLocationBookable }: CustomerBooking): boolean {
  return isLocationBookable && (status === 'requested' || status === 'confirmed');
}

export function isBookingOverdue(booking: CustomerBooking, now: Date): boolean {
  return isBookingChangeable(booking) && new Date(booking.end) <= now;
}

export function getStatusExplanation(booking: CustomerBooking, now: Date): string {
  if (!booking.isLocationBookable) {
    return 'This location no longer takes bookings on Baylight.';
  }
  return isBookingOverdue(booking, now)
    ? 'This time has passed. Reschedule if you still need the visit.'
    : EXPLANATION_BY_STATUS[booking.status];
}
