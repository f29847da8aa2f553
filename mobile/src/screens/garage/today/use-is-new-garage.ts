import { useHasBookings } from '@/api/bookings';
import { useHasJobs } from '@/api/jobs';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';

/** True while the garage has never had a job or a booking. Undefined until both lists have data. */
export function useIsNewGarage(): boolean | undefined {
  const { data: openJobs = [] } = useOpenJobs(undefined);
  // The query is disabled while a job is open, because every job event would refetch it.
  const hasJobs = useHasJobs({ enabled: openJobs.length === 0 });
  const hasBookings = useHasBookings();
  if (openJobs.length > 0 || hasJobs || hasBookings) {
    return false;
  }
  return hasJobs === undefined || hasBookings === undefined ? undefined : true;
}
