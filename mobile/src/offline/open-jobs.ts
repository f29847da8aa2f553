import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type ApiClient, readData } from '@/api/client';
import { useChecklist } from '@/api/inspections';
import { createDetailKey, createListKey } from '@/api/query-keys';
import type { Inspection, Job, JobSummary } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import { type AppRuntime, useAppRuntime } from '@/context/app-runtime';
import { hasJobNumber, matchesJobSearch } from './job-search';

/** A kind of record that is cached for every open job. */
interface JobResource<Data> {
  /** The name in its detail key. */
  name: string;
  getJobId(data: Data): string;
  fetchPage(
    api: ApiClient,
    query: { cursor?: string; limit: number },
  ): Promise<{ items: Data[]; nextCursor: string | null }>;
  fetchRecord(api: ApiClient, id: string): Promise<Data>;
}

const JOB_RESOURCE: JobResource<Job> = {
  name: 'detail',
  getJobId: (job) => job.id,
  fetchPage: (api, query) => readData(api.GET('/jobs/open', { params: { query } })),
  fetchRecord: (api, id) => readData(api.GET('/jobs/{id}', { params: { path: { id } } })),
};

const INSPECTION_RESOURCE: JobResource<Inspection> = {
  name: 'inspection',
  getJobId: (inspection) => inspection.jobId,
  fetchPage: (api, query) => readData(api.GET('/inspections/open', { params: { query } })),
  fetchRecord: (api, id) =>
    readData(api.GET('/jobs/{id}/inspection', { params: { path: { id } } })),
};

function listCachedRecords<Data extends { isOpen: boolean }>(
  queryClient: QueryClient,
  { name }: JobResource<Data>,
): Data[] {
  return queryClient
    .getQueriesData<Data>({ queryKey: ['job'], predicate: ({ queryKey }) => queryKey[2] === name })
    .flatMap(([, record]) => (record?.isOpen ? [record] : []));
}

async function fetchOpenRecords<Data>(
  api: ApiClient,
  resource: JobResource<Data>,
  cursor?: string,
): Promise<Data[]> {
  const { items, nextCursor } = await resource.fetchPage(api, { cursor, limit: 50 });
  return nextCursor ? [...items, ...(await fetchOpenRecords(api, resource, nextCursor))] : items;
}

/** Returns the number of records. Skips a query that was updated after `startTime`. */
async function downloadOpenRecords<Data extends { isOpen: boolean }>(
  { api, queryClient }: AppRuntime,
  resource: JobResource<Data>,
  signal: AbortSignal,
): Promise<number> {
  const startTime = Date.now();
  const records = await fetchOpenRecords(api, resource);
  // A sign-out aborts the query, and its records must not reach the next user's cache.
  if (signal.aborted) {
    return 0;
  }
  const recordsByJobId = new Map(records.map((record) => [resource.getJobId(record), record]));
  for (const record of [...listCachedRecords(queryClient, resource), ...records]) {
    const jobId = resource.getJobId(record);
    const queryKey = createDetailKey('job', jobId, resource.name);
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > startTime) {
      continue;
    }
    if (recordsByJobId.has(jobId)) {
      queryClient.setQueryData(queryKey, recordsByJobId.get(jobId));
    } else {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
  }
  return records.length;
}

async function downloadRecord<Data>(
  { api, queryClient }: AppRuntime,
  resource: JobResource<Data>,
  jobId: string,
): Promise<void> {
  const queryKey = createDetailKey('job', jobId, resource.name);
  // `prefetchQuery` would reuse a pending request, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey, type: 'inactive' });
  await queryClient.prefetchQuery({ queryKey, queryFn: () => resource.fetchRecord(api, jobId) });
}

function useResourceSync<Data extends { isOpen: boolean }>(resource: JobResource<Data>): void {
  const runtime = useAppRuntime();
  useQuery({
    queryKey: createListKey('open_job_sync', resource.name),
    queryFn: ({ signal }) => downloadOpenRecords(runtime, resource, signal),
    notifyOnChangeProps: [],
  });
  useEffect(
    () =>
      runtime.liveEventStore.subscribe((event) => {
        if (event?.resource === 'job') {
          void downloadRecord(runtime, resource, event.id);
        }
      }),
    [runtime, resource],
  );
}

/**
 * Keeps the checklist cached, and every open job of the user's locations with its inspection: all at
 * each connection, then each change.
 */
export function useOpenJobSync(): void {
  useResourceSync(JOB_RESOURCE);
  useResourceSync(INSPECTION_RESOURCE);
  useChecklist();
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
  return listCachedRecords(queryClient, JOB_RESOURCE)
    .filter((job) => matchesFilter(job, filter))
    .sort(
      (first, second) =>
        Number(hasJobNumber(second, filter.search)) - Number(hasJobNumber(first, filter.search)) ||
        compareNewestFirst(first, second),
    );
}
