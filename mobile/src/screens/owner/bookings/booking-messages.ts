import type { OwnBooking } from '@/api/schema.generated';
import { formatDateAtTime } from '@/lib/dates';

export function formatRequestLabel(start: string, timeZone: string): string {
  return `Request ${formatDateAtTime(start, timeZone)}`;
}

const EXPLANATION_BY_STATUS: Record<OwnBooking['status'], string> = {
  requested: 'We’ll let you know as soon as the garage answers.',
  confirmed: 'The garage is expecting you.',
  checked_in: 'The garage checked your vehicle in.',
  declined: 'The garage couldn’t take this booking. Try another time.',
  cancelled: 'This booking was cancelled.',
  no_show: 'The garage marked this visit as missed.',
};

export function isBookingChangeable({ status, isLocationBookable }: OwnBooking): boolean {
  return isLocationBookable && (status === 'requested' || status === 'confirmed');
}

export function isBookingOverdue(booking: OwnBooking, now: Date): boolean {
  return isBookingChangeable(booking) && new Date(booking.end) <= now;
}

export function getStatusExplanation(booking: OwnBooking, now: Date): string {
  if (!booking.isLocationBookable) {
    return 'This location no longer takes bookings on Baylight.';
  }
  return isBookingOverdue(booking, now)
    ? 'This time has passed. Reschedule if you still need the visit.'
    : EXPLANATION_BY_STATUS[booking.status];
}
