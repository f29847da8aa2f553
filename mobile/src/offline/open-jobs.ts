import { type Query, type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type ApiClient, readData } from '@/api/client';
import { createDetailKey, createListKey } from '@/api/query-keys';
import type { Job } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import { useAppRuntime } from '@/context/app-runtime';

const JOB_DETAIL_QUERIES = {
  queryKey: ['job'],
  predicate: (query: Query) => query.queryKey[2] === 'detail',
};

function listCachedOpenJobs(queryClient: QueryClient): Job[] {
  return queryClient
    .getQueriesData<Job>(JOB_DETAIL_QUERIES)
    .flatMap(([, job]) => (job?.isOpen ? job : []));
}

async function fetchOpenJobs(api: ApiClient, cursor?: string): Promise<Job[]> {
  const { items, nextCursor } = await readData(
    api.GET('/jobs/open', { params: { query: { cursor, limit: 50 } } }),
  );
  return nextCursor ? [...items, ...(await fetchOpenJobs(api, nextCursor))] : items;
}

/** Returns the number of open jobs. An entry that changed during the download is left alone. */
async function downloadOpenJobs(
  api: ApiClient,
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<number> {
  const startTime = Date.now();
  const jobs = await fetchOpenJobs(api);
  // A sign-out aborts the query, and its jobs must not reach the next user's cache.
  if (signal.aborted) {
    return 0;
  }
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  for (const { id } of [...listCachedOpenJobs(queryClient), ...jobs]) {
    const queryKey = createDetailKey('job', id);
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) >= startTime) {
      continue;
    }
    if (jobsById.has(id)) {
      queryClient.setQueryData(queryKey, jobsById.get(id));
    } else {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
  }
  return jobs.length;
}

/** Keeps every open job of the user's locations cached: all at each connection, then each change. */
export function useOpenJobSync(): void {
  const { api, queryClient, liveEventStore } = useAppRuntime();
  useQuery({
    queryKey: createListKey('garage', 'open-jobs'),
    queryFn: ({ signal }) => downloadOpenJobs(api, queryClient, signal),
    notifyOnChangeProps: [],
  });
  useEffect(
    () =>
      liveEventStore.subscribe((event) => {
        if (event?.resource === 'job') {
          void queryClient.prefetchQuery({
            queryKey: createDetailKey('job', event.id),
            queryFn: () => readData(api.GET('/jobs/{id}', { params: { path: { id: event.id } } })),
          });
        }
      }),
    [api, queryClient, liveEventStore],
  );
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s().+-]/g, '')
    .toLowerCase();
}

function matchesFilter(job: Job, { search = '', ...filter }: ListFilter<'listJobs'>): boolean {
  const fieldNames = ['locationId', 'customerId', 'mechanicId', 'stage'] as const;
  const searchText = [job.number, job.vehicle.plate, job.customerName, job.customerPhone].join();
  return (
    fieldNames.every((name) => filter[name] === undefined || filter[name] === job[name]) &&
    normalizeSearchText(searchText).includes(normalizeSearchText(search))
  );
}

/** Answers a job list from the cached open jobs, for use without a connection. */
export function searchCachedOpenJobs(
  queryClient: QueryClient,
  filter: ListFilter<'listJobs'>,
): Job[] {
  return listCachedOpenJobs(queryClient)
    .filter((job) => matchesFilter(job, filter))
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
