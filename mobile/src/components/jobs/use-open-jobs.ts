import { useJobs } from '@/api/jobs';
import type { JobSummary } from '@/api/schema.generated';
import { useAllPages } from '@/api/use-all-pages';
import { type PagedQuery, replaceQueryData } from '@/api/use-api-query';
import { sortByPromisedTime } from './job-rules';

const PAGE_SIZE = 100;

/** Every open job at `locationId`, by promised time. Undefined selects all locations. */
export function useOpenJobs(locationId: string | undefined): PagedQuery<JobSummary> {
  const query = useAllPages(useJobs({ locationId, isOpen: 'true' }, PAGE_SIZE));
  // Placeholder data belongs to the previous location.
  const jobs = query.isPlaceholderData ? undefined : query.data;
  return replaceQueryData(query, jobs && sortByPromisedTime(jobs));
}
