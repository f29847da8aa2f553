import { type DateRange, getDateRange, type Period } from '@/components/periods/period-rules';
import { useCurrentDate } from '@/components/periods/use-current-date';
import { useSelectedLocation } from '@/hooks/use-selected-location';

interface ReportScope {
  /** Undefined means all locations. */
  locationId: string | undefined;
  today: string;
  range: DateRange;
}

/** Resolves `period` in the time zone of the selected location. */
export function useReportScope(period: Period): ReportScope {
  const locationId = useSelectedLocation()?.id;
  const today = useCurrentDate(locationId);
  return { locationId, today, range: getDateRange(period, today) };
}
