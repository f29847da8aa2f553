import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useBookingRequests, useDayBookings } from '@/api/bookings';
import { WeekStrip } from '@/components/bookings/week-strip';
import { LocationSwitcher } from '@/components/garage/location-switcher';
import { Banner } from '@/components/ui/banner';
import { DateTimeDialog } from '@/components/ui/date-time-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatLongDate, getCalendarDate } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { isScheduled, listOpeningIntervals } from './appointment-rules';
import { DayCalendar } from './day-calendar';
import { RequestBar } from './request-bar';

function DaySchedule({ date }: { date: string }): ReactElement {
  const { locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  const query = useDayBookings(selectedLocation?.id, date);
  const bookings = query.data?.filter(isScheduled) ?? [];
  const openingIntervals = (selectedLocation ? [selectedLocation] : locations).flatMap((location) =>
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
          <Banner
            icon="calendar"
            color={colors.textMuted}
            message="Nothing booked on this day. Tap + to add a booking."
          />
        )}
        <DayCalendar bookings={bookings} openingIntervals={openingIntervals} />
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

export function AppointmentsScreen(): ReactElement {
  const navigation = useNavigation();
  const { locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  const today = getCalendarDate(
    useCurrentTime(),
    (selectedLocation ?? locations[0])?.timeZone ?? 'UTC',
  );
  const [date, setDate] = useState(today);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: requests = [] } = useBookingRequests(selectedLocation?.id);
  const request =
    requests.find(({ start, timeZone }) => getCalendarDate(start, timeZone) === date) ??
    requests[0];

  const header = (
    <ScreenHeader
      title="Appointments"
      subtitle={<LocationSwitcher />}
      actions={
        <>
          <IconButton icon="calendar" label="Pick a date" onPress={() => setIsDialogOpen(true)} />
          <IconButton
            icon="plus"
            label="New booking"
            onPress={() => navigation.navigate('NewAppointment', { date })}
          />
        </>
      }
    >
      <WeekStrip value={date} onChange={setDate} today={today} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <DaySchedule date={date} />
      {request && (
        <RequestBar key={request.id} booking={request} hasOtherRequests={requests.length > 1} />
      )}
      {isDialogOpen && (
        <DateTimeDialog
          label="Pick a date"
          mode="date"
          value={date}
          onChange={setDate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
