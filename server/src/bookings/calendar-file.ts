import { StreamableFile } from '@nestjs/common';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { BookingStatus } from './booking-rules.js';
import type { BookingRow } from './bookings.repository.js';

export const CALENDAR_MEDIA_TYPE = 'text/calendar';

const EVENT_STATUSES: Record<BookingStatus, ICalEventStatus> = {
  requested: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  checked_in: ICalEventStatus.CONFIRMED,
  declined: ICalEventStatus.CANCELLED,
  cancelled: ICalEventStatus.CANCELLED,
  no_show: ICalEventStatus.CANCELLED,
};

/** An iCalendar file with one event, whose UID stays the same when `booking` is rescheduled. */
export function createCalendarResponse(booking: BookingRow): StreamableFile {
  const { id, start, end, garageName, vehicle, locationPhone, note } = booking;
  const calendar = new ICalCalendar({ prodId: { company: 'Baylight', product: 'Bookings' } });
  calendar.createEvent({
    id,
    start,
    end,
    status: EVENT_STATUSES[booking.status],
    summary: `${vehicle.make} ${vehicle.model}: ${booking.serviceName ?? 'Visit'} at ${garageName}`,
    location: `${booking.locationName}, ${booking.directionsAddress}`,
    description: [vehicle.plate, note, locationPhone].filter(Boolean).join('\n'),
  });
  return new StreamableFile(Buffer.from(calendar.toString()), {
    type: `${CALENDAR_MEDIA_TYPE}; charset=utf-8`,
    disposition: 'inline; filename="booking.ics"',
  });
}
