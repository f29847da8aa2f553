import { Fragment, type ReactElement } from 'react';
import { useDayBookings } from '@/api/bookings';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatLongDate, getCalendarDate } from '@/lib/dates';
import { AppointmentRow } from '../appointments/appointment-row';
import { isOnCurrentDay, isScheduled } from '../appointments/appointment-rules';
import { EmptyDayRow } from '../appointments/empty-day-row';
import { useRequestsLink } from '../appointments/use-requests-link';
import { useLocalDates } from './use-local-dates';

/** The bookings of those selected locations whose current date is `date`. */
function AppointmentList({ date, now }: { date: string; now: Date }): ReactElement {
  const query = useDayBookings(useSelectedLocation()?.id, date);
  return (
    <QueryState query={query} isInline>
      {(dayBookings) => {
        const bookings = dayBookings.filter(
          (booking) =>
            isScheduled(booking) &&
            isOnCurrentDay(booking, now) &&
            getCalendarDate(booking.start, booking.timeZone) === date,
        );
        return (
          <ListCard>
            {bookings.map((booking) => (
              <AppointmentRow key={booking.id} booking={booking} now={now} />
            ))}
            {bookings.length === 0 && <EmptyDayRow title="Nothing booked today" />}
          </ListCard>
        );
      }}
    </QueryState>
  );
}

export function AppointmentsSection(): ReactElement {
  const now = useCurrentTime();
  const dates = useLocalDates(now);
  const requestsLink = useRequestsLink();
  return (
    <Section title="Appointments" action={requestsLink}>
      {dates.map((date) => (
        <Fragment key={date}>
          {dates.length > 1 && <Text variant="caption">{formatLongDate(date)}</Text>}
          <AppointmentList date={date} now={now} />
        </Fragment>
      ))}
    </Section>
  );
}
