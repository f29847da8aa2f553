import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { DayLoad, Location } from '@/api/schema.generated';
import { listDatePeriods } from '@/components/locations/opening-hours-rules';
import { Row } from '@/components/ui/layout';
import { colors, spacing } from '@/constants/theme';
import { addCalendarDays, formatCalendarDate, formatLongDate } from '@/lib/dates';
import { ChoiceTile } from './choice-tile';
import { DayLoadBar, formatDayLoad } from './day-load';

const TILE_WIDTH = 50;
const PRECEDING_DAY_COUNT = 7;
const TOTAL_DAY_COUNT = 28;

/** All dates are `YYYY-MM-DD`, in the location's time zone. */
interface WeekStripProps {
  value: string;
  onChange: (date: string) => void;
  today: string;
  minimumDate?: string;
  /** A date is closed if none of these opens on it. Undefined marks no date as closed. */
  schedules?: Pick<Location, 'hours' | 'closureDates'>[];
  areClosedDatesDisabled?: boolean;
  /** Adds a load bar to each tile. */
  loads?: DayLoad[];
}

/** The dates that a `WeekStrip` shows around `date`. */
export function getStripRange(date: string): { from: string; dayCount: number } {
  return { from: addCalendarDays(date, -PRECEDING_DAY_COUNT), dayCount: TOTAL_DAY_COUNT };
}

/** Day tiles that scroll horizontally around `value`. It extends over its parent's 16-point gutter. */
export function WeekStrip({
  value,
  onChange,
  today,
  minimumDate = '',
  schedules,
  areClosedDatesDisabled,
  loads,
}: WeekStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const { from, dayCount } = getStripRange(value);
  const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(from, index)).filter(
    (date) => date >= minimumDate,
  );
  const selectedTileCenter =
    spacing.lg + dates.indexOf(value) * (TILE_WIDTH + spacing.sm) + TILE_WIDTH / 2;

  useEffect(() => {
    const x = Math.max(0, selectedTileCenter - viewportWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [value, selectedTileCenter, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Day" gap="sm" style={styles.content}>
        {dates.map((date) => {
          const isClosed = schedules?.every(
            (schedule) => listDatePeriods(schedule, date).length === 0,
          );
          const load = loads?.find((dayLoad) => dayLoad.date === date);
          const labelParts = [
            date === today && 'Today',
            formatLongDate(date),
            isClosed && 'closed',
            load && formatDayLoad(load),
          ];
          return (
            <ChoiceTile
              key={date}
              caption={formatCalendarDate(date, { weekday: 'short' })}
              label={String(Number(date.slice(-2)))}
              accessibilityLabel={labelParts.filter(Boolean).join(', ')}
              isSelected={date === value}
              isHighlighted={date === today}
              isUnavailable={isClosed}
              isDisabled={isClosed && areClosedDatesDisabled}
              onPress={() => onChange(date)}
              style={styles.tile}
            >
              {loads && (
                <DayLoadBar
                  load={load}
                  color={date === value ? colors.textOnAccent : undefined}
                  style={styles.loadBar}
                />
              )}
            </ChoiceTile>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  loadBar: { marginHorizontal: spacing.sm, marginTop: spacing.xs },
  tile: { width: TILE_WIDTH },
});
