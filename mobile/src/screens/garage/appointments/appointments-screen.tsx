import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useBookingRequests } from '@/api/bookings';
import { WeekStrip } from '@/components/bookings/week-strip';
import { LocationSwitcher } from '@/components/garage/location-switcher';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { DateTimeDialog } from '@/components/ui/date-time-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { getCalendarDate } from '@/lib/dates';
import { getMinuteOfDay } from './calendar-layout';
import { DaySchedule } from './day-schedule';
import { RequestBar } from './request-bar';

export function AppointmentsScreen(): ReactElement {
  const navigation = useNavigation();
  const selectedLocation = useSelectedLocation();
  const now = useCurrentTime();
  const timeZone = useVisibleLocations()[0]?.timeZone ?? 'UTC';
  const today = getCalendarDate(now, timeZone);
  const [date, setDate] = useState(today);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: requests = [] } = useBookingRequests(selectedLocation?.id);
  const request =
    requests.find((booking) => getCalendarDate(booking.start, booking.timeZone) === date) ??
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
      <DaySchedule
        date={date}
        currentMinute={date === today ? getMinuteOfDay(now, timeZone) : undefined}
      />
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
