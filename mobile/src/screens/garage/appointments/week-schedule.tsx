import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useDayLoads } from '@/api/bookings';
import { Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { addCalendarDays } from '@/lib/dates';
import { WeekColumn } from './week-column';

export const DAYS_PER_WEEK = 7;

/** Returns the Monday on or before the `YYYY-MM-DD` `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getISODay(parseISO(date)));
}

interface WeekScheduleProps {
  weekStart: string;
  today: string;
  onOpenDay: (date: string) => void;
}

/** One column per day, with its load and its bookings. */
export function WeekSchedule({ weekStart, today, onOpenDay }: WeekScheduleProps): ReactElement {
  const query = useDayLoads({
    locationId: useSelectedLocation()?.id,
    from: weekStart,
    dayCount: DAYS_PER_WEEK,
  });
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(weekStart, index),
  );
  return (
    <QueryState query={query} shape="cards">
      {({ items: loads }) => (
        <ScrollContent>
          <Row gap="sm" align="stretch" style={{ flexGrow: 1 }}>
            {dates.map((date) => (
              <WeekColumn
                key={date}
                date={date}
                isToday={date === today}
                load={loads.find((load) => load.date === date)}
                onOpen={() => onOpenDay(date)}
              />
            ))}
          </Row>
        </ScrollContent>
      )}
    </QueryState>
  );
}
