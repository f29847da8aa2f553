export const BOOKING_STATUSES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'checked_in',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A checked-in booking still holds its bay, or else checking in would reopen the slot. */
export const BAY_HOLDING_STATUSES: BookingStatus[] = ['confirmed', 'checked_in'];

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
