import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useBookingRequests, useDayBookings } from '@/api/bookings';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatLongDate, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { isOnCurrentDay, isScheduled } from '../appointments/appointment-rules';
import { EmptyDayRow } from '../appointments/empty-day-row';
import { AppointmentRow } from './appointment-row';

function PendingRequestsCard(): ReactElement | null {
  const navigation = useNavigation();
  const { data: requests = [], hasNextPage } = useBookingRequests(useSelectedLocation()?.id);
  if (requests.length === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={`${hasNextPage ? 'Over ' : ''}${formatCount(requests.length, 'booking request')}`}
        subtitle="Waiting for your answer"
        leading={<IconTile {...BOOKING_STATUSES.requested} />}
        onPress={() => navigation.navigate('AppointmentRequests')}
      />
    </ListCard>
  );
}

/** The bookings of those selected locations whose current date is `date`. */
function AppointmentList({ date, now }: { date: string; now: Date }): ReactElement {
  const query = useDayBookings(useSelectedLocation()?.id, date);
  return (
    <QueryState query={query} isInline>
      {(dayBookings) => {
        const bookings = dayBookings.filter(
          (booking) => isScheduled(booking) && isOnCurrentDay(booking, now),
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
  const navigation = useNavigation();
  const now = useCurrentTime();

  // Locations in different time zones can be on different dates.
  const localDates = useVisibleLocations().map(({ timeZone }) => getCalendarDate(now, timeZone));
  const dates = [...new Set(localDates)].sort();
  return (
    <Section
      title="Appointments"
      action={{ label: 'Calendar', onPress: () => navigation.navigate('Appointments') }}
    >
      <PendingRequestsCard />
      {dates.map((date) => (
        <Fragment key={date}>
          {dates.length > 1 && <Text variant="caption">{formatLongDate(date)}</Text>}
          <AppointmentList date={date} now={now} />
        </Fragment>
      ))}
    </Section>
  );
}
