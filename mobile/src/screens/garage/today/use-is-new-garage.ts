import { useHasBookings } from '@/api/bookings';
import { useJobs } from '@/api/jobs';

/** True while the garage has never had a job or a booking. Undefined until both lists have data. */
export function useIsNewGarage(): boolean | undefined {
  const { data: jobs } = useJobs({}, 1);
  const hasBookings = useHasBookings();
  return jobs && hasBookings !== undefined ? jobs.length === 0 && !hasBookings : undefined;
}
