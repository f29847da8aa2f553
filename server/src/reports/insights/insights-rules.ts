import { getISODay, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { Decimal } from 'decimal.js';
import { addCalendarDays } from '../../common/calendar.js';
import type { Metric } from './insights.schemas.js';

/** Inclusive `YYYY-MM-DD` dates, which each location reads in its own time zone. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** Returns the period of `weekCount` weeks from Monday, the last of which ends early on `today`. */
export function createPeriod(today: string, weekCount: number): Period {
  const dayCount = (weekCount - 1) * daysInWeek + getISODay(parseISO(today));
  return { firstDate: addCalendarDays(today, 1 - dayCount), lastDate: today };
}

/** Ends on the weekday of `today`, so that a partial week is compared with a partial week. */
export function createPreviousPeriod(today: string, weekCount: number): Period {
  return createPeriod(addCalendarDays(today, -weekCount * daysInWeek), weekCount);
}

export function createMetric(value: number | null, previousValue: number | null): Metric {
  if (value === null || !previousValue) {
    return { value, changePct: null };
  }
  const changePct = new Decimal(value)
    .minus(previousValue)
    .dividedBy(Math.abs(previousValue))
    .times(100);
  return { value, changePct: changePct.round().toNumber() };
}
