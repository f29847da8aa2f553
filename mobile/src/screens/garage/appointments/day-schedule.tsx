import type { ReactElement } from 'react';
import { useDayBookings } from '@/api/bookings';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { ListCard } from '@/components/ui/card';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatLongDate } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { isScheduled, listOpeningIntervals } from './appointment-rules';
import { DayCalendar } from './day-calendar';
import { EmptyDayRow } from './empty-day-row';

export function DaySchedule({
  date,
  currentMinute,
}: {
  date: string;
  currentMinute?: number;
}): ReactElement {
  const selectedLocation = useSelectedLocation();
  const query = useDayBookings(selectedLocation?.id, date);
  const bookings = query.data?.filter(isScheduled) ?? [];
  const openingIntervals = useVisibleLocations().flatMap((location) =>
    listOpeningIntervals(location, date),
  );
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
        <Text variant="label" role="heading">
          {joinDetails(
            formatLongDate(date),
            selectedLocation && formatCount(selectedLocation.bays, 'bay'),
          )}
        </Text>
        {bookings.length === 0 && (
          <ListCard>
            <EmptyDayRow title="Nothing booked" date={date} />
          </ListCard>
        )}
        <DayCalendar
          bookings={bookings}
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
