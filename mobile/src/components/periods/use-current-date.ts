import { useAllLocations } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getCalendarDate } from '@/lib/dates';

/** Today's `YYYY-MM-DD` date at `locationId`. Without one, the latest date of all locations. */
export function useCurrentDate(locationId: string | undefined): string {
  const now = useCurrentTime();
  return useAllLocations()
    .filter(({ id }) => locationId === undefined || id === locationId)
    .map(({ timeZone }) => getCalendarDate(now, timeZone))
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}
