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
  extended: 'now ends',
  reminder: 'is coming up',
};

export type BookingEvent = keyof typeof DESCRIPTION_BY_EVENT | 'rescheduled';

interface DescribedBooking extends Pick<
  OwnBooking,
  'status' | 'start' | 'end' | 'timeZone' | 'locationName'
> {
  countryCode: string;
  vehicle: Pick<OwnBooking['vehicle'], 'plate' | 'make' | 'model'>;
  isModelAmbiguous: boolean;
}

function formatPredicate(booking: DescribedBooking, event: BookingEvent): string {
  const startText = formatMessageTime(booking.start, booking);
  if (event === 'rescheduled') {
    return `is now ${booking.status === 'confirmed' ? 'confirmed' : 'requested'} for ${startText}`;
  }
  const description = localizeSpelling(DESCRIPTION_BY_EVENT[event], booking.countryCode);
  const endText = event === 'extended' ? ` ${formatMessageTime(booking.end, booking)}` : '';
  return `on ${startText} ${description}${endText}`;
}

/** The sentence that follows "Your" or "A", as SMS parts and as whole text. */
export function describeBookingEvent(
  booking: DescribedBooking,
  event: BookingEvent,
): { parts: SmsPart[]; text: string } {
  const { vehicle, isModelAmbiguous, locationName } = booking;
  const parts = [
    'booking for the ',
    { name: formatMessageVehicle(vehicle, isModelAmbiguous) },
    ' at ',
    { name: locationName },
    ` ${formatPredicate(booking, event)}.`,
  ];
  return {
    parts,
    text: parts.map((part) => (typeof part === 'string' ? part : part.name)).join(''),
  };
}
