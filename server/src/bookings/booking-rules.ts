import { subHours } from 'date-fns';

const REMINDER_LEAD_HOURS = 24;
const REQUEST_EXPIRY_HOURS = 24;

export const BOOKING_STATUSES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'checked_in',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Includes `checked_in`, so that a check-in does not reopen the slot. */
export const BAY_HOLDING_STATUSES: BookingStatus[] = ['confirmed', 'checked_in'];

export const ACTIVE_STATUSES: BookingStatus[] = ['requested', ...BAY_HOLDING_STATUSES];

const NEXT_STATUSES: Record<BookingStatus, BookingStatus[]> = {
  requested: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['checked_in', 'no_show', 'cancelled'],
  checked_in: [],
  declined: [],
  cancelled: [],
  no_show: [],
};

export function isStatusChangeAllowed(
  currentStatus: BookingStatus,
  newStatus: BookingStatus,
): boolean {
  return NEXT_STATUSES[currentStatus].includes(newStatus);
}

/** A booking can be rescheduled or cancelled until check-in. */
export function isBeforeCheckIn(status: BookingStatus): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** Returns null unless `status` is `confirmed` and the reminder time is after `now`. */
export function calculateReminderTime(
  { status, start }: { status: BookingStatus; start: string },
  now: Date,
): Date | null {
  const remindAt = subHours(start, REMINDER_LEAD_HOURS);
  return status === 'confirmed' && remindAt > now ? remindAt : null;
}

/** A `requested` booking is expired if its `start` is at or before the returned instant. */
export function calculateExpiryCutoff(now: Date): Date {
  return subHours(now, REQUEST_EXPIRY_HOURS);
}
