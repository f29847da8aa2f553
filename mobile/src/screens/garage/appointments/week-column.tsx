import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDayBookings } from '@/api/bookings';
import type { DayLoad } from '@/api/schema.generated';
import { DayLoadBar, formatDayLoad } from '@/components/bookings/day-load';
import { Column } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatCalendarDate, formatLongDate } from '@/lib/dates';
import { formatTimesOnDate } from './appointment-messages';
import { isScheduled } from './appointment-rules';
import { CalendarEvent } from './calendar-event';

interface WeekColumnProps {
  date: string;
  isToday: boolean;
  /** Undefined on a closed day. */
  load: DayLoad | undefined;
  onOpen: () => void;
}

export function WeekColumn({ date, isToday, load, onOpen }: WeekColumnProps): ReactElement {
  const query = useDayBookings(useSelectedLocation()?.id, date);
  const loadLabel = load ? formatDayLoad(load) : 'Closed';
  return (
    <Column
      gap="xs"
      isFlexible
      style={[styles.column, load && styles.openColumn, isToday && styles.currentColumn]}
    >
      <Touchable
        aria-label={`${formatLongDate(date)}, ${loadLabel}`}
        onPress={onOpen}
        style={styles.header}
      >
        <Text variant="label" color={isToday ? colors.accent : undefined}>
          {`${formatCalendarDate(date, { weekday: 'short' })} ${Number(date.slice(-2))}`}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {loadLabel}
        </Text>
        <DayLoadBar load={load} />
      </Touchable>
      <QueryState query={query} isInline>
        {(bookings) => (
          <>
            {bookings.filter(isScheduled).map((booking) => (
              <CalendarEvent
                key={booking.id}
                booking={booking}
                timeLabel={formatTimesOnDate(booking, date)}
              />
            ))}
          </>
        )}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  openColumn: { backgroundColor: colors.surface },
  currentColumn: { borderColor: colors.accent },
  header: { gap: spacing.xs, padding: spacing.sm },
});
