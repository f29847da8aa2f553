import { localizeSpelling } from '../common/spelling.js';
import { formatMessageVehicle } from '../customers/vehicles/vehicle-rules.js';
import { formatMessageTime } from '../notifications/message-time-rules.js';
import type { SmsPart } from '../notifications/sms-rules.js';
import type { OwnBooking } from './bookings.schemas.js';

const DESCRIPTION_BY_EVENT = {
  requested: 'is requested',
  confirmed: 'is confirmed',
  declined: 'was declined',
  expired: 'was not answered in time',
  cancelled: 'was cancelled',
  no_show: 'was marked as missed',
  rescheduled: 'replaces the earlier time',
  extended: 'now ends',
  reminder: 'is coming up',
};

export type BookingEvent = keyof typeof DESCRIPTION_BY_EVENT;

interface DescribedBooking extends Pick<
  OwnBooking,
  'status' | 'start' | 'end' | 'timeZone' | 'locationName'
> {
  countryCode: string;
  vehicle: Pick<OwnBooking['vehicle'], 'plate' | 'make' | 'model'>;
  isModelAmbiguous: boolean;
}

/** The sentence that follows "Your" or "A", as SMS parts and as whole text. */
export function describeBookingEvent(
  booking: DescribedBooking,
  event: BookingEvent,
): { parts: SmsPart[]; text: string } {
  const { vehicle, isModelAmbiguous, locationName, status } = booking;
  const description =
    event === 'rescheduled' && status === 'confirmed'
      ? 'is confirmed for this new time'
      : localizeSpelling(DESCRIPTION_BY_EVENT[event], booking.countryCode);
  const endText = event === 'extended' ? ` ${formatMessageTime(booking.end, booking)}` : '';
  const parts = [
    'booking for the ',
    { name: formatMessageVehicle(vehicle, isModelAmbiguous) },
    ' at ',
    { name: locationName },
    ` on ${formatMessageTime(booking.start, booking)} ${description}${endText}.`,
  ];
  return {
    parts,
    text: parts.map((part) => (typeof part === 'string' ? part : part.name)).join(''),
  };
}
