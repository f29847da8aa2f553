import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { getCalendarDate } from '@/lib/dates';

/** The distinct dates at `now` of the selected locations, whose time zones can differ. Ascending. */
export function useLocalDates(now: Date): string[] {
  const dates = useVisibleLocations().map(({ timeZone }) => getCalendarDate(now, timeZone));
  return [...new Set(dates)].sort();
}
