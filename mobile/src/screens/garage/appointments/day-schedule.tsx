import type { ReactElement } from 'react';
import { useDayBookings } from '@/api/bookings';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { AppointmentRow } from './appointment-row';
import { isOverbooked, isScheduled, listOpeningIntervals } from './appointment-rules';
import { DayCalendar } from './day-calendar';
import { EmptyDayRow } from './empty-day-row';

export function DaySchedule({
  date,
  currentMinute,
}: {
  date: string;
  currentMinute?: number;
}): ReactElement {
  const now = useCurrentTime();
  const locations = useVisibleLocations();
  const query = useDayBookings(useSelectedLocation()?.id, date);
  const bookings = query.data?.filter(isScheduled) ?? [];
  const requests = bookings.filter((booking) => booking.status === 'requested');
  const openingIntervals = locations.flatMap((location) => listOpeningIntervals(location, date));
  const content =
    bookings.length === 0 && openingIntervals.length === 0 ? (
      <StateMessage
        icon="moon"
        color={colors.textMuted}
        title="Closed on this day"
        message="Choose another day above."
      />
    ) : (
      <>
        {locations.some((location) => isOverbooked(location, bookings)) && (
          <Banner
            icon="alert-triangle"
            color={colors.warning}
            message="More vehicles than bays for part of this day."
          />
        )}
        {requests.length > 0 && (
          <ListCard>
            {requests.map((booking) => (
              <AppointmentRow key={booking.id} booking={booking} now={now} />
            ))}
          </ListCard>
        )}
        {bookings.length === 0 && (
          <ListCard>
            <EmptyDayRow title="Nothing booked" date={date} />
          </ListCard>
        )}
        <DayCalendar
          date={date}
          bookings={bookings}
          bayCount={locations.reduce((sum, { bays }) => sum + bays, 0)}
          openingIntervals={openingIntervals}
          currentMinute={currentMinute}
        />
      </>
    );
  return (
    <QueryState query={query}>
      {() =>
        query.isPlaceholderData ? <LoadingSkeleton /> : <ScrollContent>{content}</ScrollContent>
      }
    </QueryState>
  );
}
