import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Booking } from '@/api/schema.generated';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing, typography } from '@/constants/theme';
import { formatTimeOfDay } from '@/lib/dates';
import { CalendarEvent } from './calendar-event';
import {
  assignColumns,
  countColumns,
  getMinuteInterval,
  listCoveringHours,
  type MinuteInterval,
  trimOvernightHours,
} from './calendar-layout';

const MIN_HOUR_HEIGHT = 72;
const MIN_EVENT_HEIGHT = 48;
const MIN_COLUMN_WIDTH = 96;

interface DayCalendarProps {
  date: string;
  bookings: Booking[];
  bayCount: number;
  openingIntervals: MinuteInterval[];
  /** Minutes after midnight. Undefined unless the calendar shows the current day. */
  currentMinute?: number;
}

/** An hour grid that scales to its shortest booking, and scrolls horizontally when columns do not fit. */
export function DayCalendar({
  date,
  bookings,
  bayCount,
  openingIntervals,
  currentMinute,
}: DayCalendarProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const events = assignColumns(
    bookings.map((booking) => ({
      booking,
      ...trimOvernightHours(getMinuteInterval(booking, date), openingIntervals),
    })),
  );
  const hours = listCoveringHours([...openingIntervals, ...events]);
  const firstMinute = (hours[0] ?? 0) * 60;
  const requiredMinuteHeights = events.map(
    ({ startMinute, endMinute }) => MIN_EVENT_HEIGHT / (endMinute - startMinute),
  );
  const minuteHeight =
    Math.max(1, fontScale) * Math.max(MIN_HOUR_HEIGHT / 60, ...requiredMinuteHeights);
  const hourStyle = { height: minuteHeight * 60 };
  const columnCount = countColumns(events, bayCount);
  const minWidth = MIN_COLUMN_WIDTH * columnCount;

  return (
    <Row gap="sm" align="flex-start" style={styles.calendar}>
      <View aria-hidden style={styles.hourLabels}>
        {hours.map((hour) => (
          <Text key={hour} variant="caption" style={hourStyle}>
            {formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`)}
          </Text>
        ))}
      </View>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grid}>
        <View style={[styles.grid, { minWidth }]}>
          {hours.map((hour) => (
            <Row key={hour} gap="none" align="stretch" style={hourStyle}>
              {Array.from({ length: columnCount }, (_, index) => (
                <View key={index} style={styles.cell} />
              ))}
            </Row>
          ))}
          {currentMinute !== undefined && hours.includes(Math.floor(currentMinute / 60)) && (
            <View
              style={[
                styles.currentTimeLine,
                { top: (currentMinute - firstMinute) * minuteHeight },
              ]}
            />
          )}
          {events.map(({ booking, startMinute, endMinute, columnIndex }) => (
            <View
              key={booking.id}
              style={{
                position: 'absolute',
                // Opaque, so that the grid and the current-time line do not show through the tint.
                backgroundColor: colors.background,
                top: (startMinute - firstMinute) * minuteHeight,
                height: (endMinute - startMinute) * minuteHeight,
                left: `${(100 * columnIndex) / columnCount}%`,
                width: `${100 / columnCount}%`,
              }}
            >
              <CalendarEvent booking={booking} height={(endMinute - startMinute) * minuteHeight} />
            </View>
          ))}
        </View>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingTop: spacing.sm },
  hourLabels: { alignItems: 'flex-end', marginTop: -typography.caption.lineHeight / 2 },
  grid: { flexGrow: 1 },
  cell: { flex: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  currentTimeLine: {
    position: 'absolute',
    width: '100%',
    height: 2,
    backgroundColor: colors.accent,
  },
});
