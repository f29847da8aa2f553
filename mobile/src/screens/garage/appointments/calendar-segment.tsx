import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDayLoads } from '@/api/bookings';
import { formatDayLoad } from '@/components/bookings/day-load';
import { getStripRange, WeekStrip } from '@/components/bookings/week-strip';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { DateTimeDialog } from '@/components/ui/date-time-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { addCalendarDays, formatLongDate, formatShortDate, getCalendarDate } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { getMinuteOfDay } from './calendar-layout';
import { DaySchedule } from './day-schedule';
import { useRequestsLink } from './use-requests-link';
import { DAYS_PER_WEEK, getWeekStart, WeekSchedule } from './week-schedule';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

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
  const isWide = useIsWideWindow();
  const [view, setView] = useState('week');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isWeekView = isWide && view === 'week';
  const timeZone = locations[0]?.timeZone ?? 'UTC';
  const today = getCalendarDate(now, timeZone);
  const date = selectedDate ?? today;
  const weekStart = getWeekStart(date);
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const { data } = useDayLoads(
    { locationId: selectedLocation?.id, ...getStripRange(date) },
    { enabled: !isWeekView, placeholderData: keepPreviousData },
  );
  const loads = data?.items ?? [];
  const dayLoad = isWeekView ? undefined : loads.find((load) => load.date === date);
  const caption = joinDetails(
    selectedLocation && formatCount(selectedLocation.bays, 'bay'),
    dayLoad && formatDayLoad(dayLoad),
  );

  return (
    <>
      <Column gap="sm" style={styles.toolbar}>
        <Row>
          {isWeekView && (
            <Row gap="xs">
              <IconButton
                icon="chevron-left"
                label="Previous week"
                isRepeatable
                onPress={() => onDateChange(addCalendarDays(date, -DAYS_PER_WEEK))}
              />
              <IconButton
                icon="chevron-right"
                label="Next week"
                isRepeatable
                onPress={() => onDateChange(addCalendarDays(date, DAYS_PER_WEEK))}
              />
            </Row>
          )}
          <Column gap="none" isFlexible>
            <Text variant="label" role="heading">
              {isWeekView
                ? `${formatShortDate(weekStart)} – ${formatShortDate(weekEnd)}`
                : formatLongDate(date)}
            </Text>
            {caption !== '' && <Text variant="caption">{caption}</Text>}
          </Column>
          {requestsLink && <Button variant="link" isCompact {...requestsLink} />}
          {isWide && (
            <Chips label="View" options={VIEW_OPTIONS} value={view} onChange={setView} isWrapping />
          )}
          <IconButton icon="calendar" label="Pick a date" onPress={() => setIsDialogOpen(true)} />
        </Row>
        {!isWeekView && (
          <WeekStrip
            value={date}
            onChange={onDateChange}
            today={today}
            schedules={locations}
            loads={loads}
          />
        )}
      </Column>
      {isWeekView ? (
        <WeekSchedule
          weekStart={weekStart}
          today={today}
          onOpenDay={(openedDate) => {
            onDateChange(openedDate);
            setView('day');
          }}
        />
      ) : (
        <DaySchedule
          date={date}
          currentMinute={date === today ? getMinuteOfDay(now, timeZone) : undefined}
        />
      )}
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
