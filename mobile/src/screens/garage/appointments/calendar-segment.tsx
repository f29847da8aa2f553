import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WeekStrip } from '@/components/bookings/week-strip';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { Button } from '@/components/ui/button';
import { DateTimeDialog } from '@/components/ui/date-time-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatLongDate, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { getMinuteOfDay } from './calendar-layout';
import { DaySchedule } from './day-schedule';
import { useRequestsLink } from './use-requests-link';

interface CalendarSegmentProps {
  /** A `YYYY-MM-DD` date. Undefined selects the current date. */
  selectedDate: string | undefined;
  onDateChange: (date: string) => void;
}

export function CalendarSegment({
  selectedDate,
  onDateChange,
}: CalendarSegmentProps): ReactElement {
  const selectedLocation = useSelectedLocation();
  const locations = useVisibleLocations();
  const requestsLink = useRequestsLink();
  const now = useCurrentTime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const timeZone = locations[0]?.timeZone ?? 'UTC';
  const today = getCalendarDate(now, timeZone);
  const date = selectedDate ?? today;

  return (
    <>
      <Column gap="sm" style={styles.toolbar}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="label" role="heading">
              {formatLongDate(date)}
            </Text>
            {selectedLocation && (
              <Text variant="caption">{formatCount(selectedLocation.bays, 'bay')}</Text>
            )}
          </Column>
          {requestsLink && <Button variant="link" isCompact {...requestsLink} />}
          <IconButton icon="calendar" label="Pick a date" onPress={() => setIsDialogOpen(true)} />
        </Row>
        <WeekStrip value={date} onChange={onDateChange} today={today} schedules={locations} />
      </Column>
      <DaySchedule
        date={date}
        currentMinute={date === today ? getMinuteOfDay(now, timeZone) : undefined}
      />
      {isDialogOpen && (
        <DateTimeDialog
          label="Pick a date"
          mode="date"
          value={date}
          onChange={onDateChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
