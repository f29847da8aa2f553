import type { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/api-error';
import { CACHE_LIFETIME_MS } from '@/api/query-client';
import type { Job, JobSummary } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import { hasJobNumber, matchesJobSearch } from './job-search';

/** `name` is the name in the records' detail keys. Omits a record to which access was lost. */
export function listCachedOpenRecords<Data extends { isOpen: boolean }>(
  queryClient: QueryClient,
  name: 'detail' | 'inspection',
): Data[] {
  return queryClient
    .getQueriesData<Data>({
      queryKey: ['job'],
      predicate: ({ queryKey, state }) =>
        queryKey[2] === name && !hasErrorCode(state.error, 'NOT_FOUND'),
    })
    .flatMap(([, record]) => (record?.isOpen ? [record] : []));
}

/** Replaces `gcTime` for job queries, because that would also remove the records of open jobs. */
export function removeExpiredJobQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({
    queryKey: ['job'],
    predicate: (query) =>
      query.getObserversCount() === 0 &&
      query.state.dataUpdatedAt < Date.now() - CACHE_LIFETIME_MS &&
      !queryClient.getQueryData<{ isOpen?: boolean }>(query.queryKey)?.isOpen,
  });
}

export function matchesFilter(
  job: JobSummary,
  { search = '', ...filter }: ListFilter<'listJobs'>,
): boolean {
  const fieldNames = ['locationId', 'customerId', 'mechanicId', 'stage'] as const;
  return (
    filter.isOpen !== String(!job.isOpen) &&
    fieldNames.every((name) => filter[name] === undefined || filter[name] === job[name]) &&
    matchesJobSearch(job, search)
  );
}

export function compareNewestFirst(first: JobSummary, second: JobSummary): number {
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** Returns the cached open jobs that match `filter`, for offline use. */
export function searchCachedOpenJobs(
  queryClient: QueryClient,
  filter: ListFilter<'listJobs'>,
): Job[] {
  return listCachedOpenRecords<Job>(queryClient, 'detail')
    .filter((job) => matchesFilter(job, filter))
    .sort(
      (first, second) =>
        Number(hasJobNumber(second, filter.search)) - Number(hasJobNumber(first, filter.search)) ||
        compareNewestFirst(first, second),
    );
}
