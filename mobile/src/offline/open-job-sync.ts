import {
  type QueryClient,
  replaceEqualDeep,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type ApiClient, type ApiResponse, readData } from '@/api/client';
import { useChecklist } from '@/api/inspections';
import { createDetailKey, createListKey } from '@/api/query-keys';
import type { Inspection, Job } from '@/api/schema.generated';
import { type AppRuntime, useAppRuntime } from '@/context/app-runtime';
import { listCachedOpenRecords, removeExpiredJobQueries } from './open-jobs';

const PAGE_SIZE = 50;
const MAX_IDS_PER_REQUEST = 100;

/** A kind of record that is cached for every open job. */
interface JobResource<Data> {
  /** The name in its detail key. */
  name: 'detail' | 'inspection';
  getJobId(data: Data): string;
  requestPage(
    api: ApiClient,
    query: { cursor?: string; limit: number },
  ): ApiResponse<{ items: Data[]; nextCursor: string | null }>;
}

export const JOB_RESOURCE: JobResource<Job> = {
  name: 'detail',
  getJobId: (job) => job.id,
  requestPage: (api, query) => api.GET('/jobs/open', { params: { query } }),
};

const INSPECTION_RESOURCE: JobResource<Inspection> = {
  name: 'inspection',
  getJobId: (inspection) => inspection.jobId,
  requestPage: (api, query) => api.GET('/inspections/open', { params: { query } }),
};

/**
 * Stores `records`, and removes the entries of the other `jobIds`. An entry that was updated after
 * `requestTime` is kept. Returns the IDs of the kept entries that differ from their record.
 */
function storeRecords<Data>(
  queryClient: QueryClient,
  resource: JobResource<Data>,
  { records, jobIds, requestTime }: { records: Data[]; jobIds: string[]; requestTime: number },
): string[] {
  const recordsByJobId = new Map(records.map((record) => [resource.getJobId(record), record]));
  const conflictingJobIds: string[] = [];
  for (const jobId of new Set([...jobIds, ...recordsByJobId.keys()])) {
    const queryKey = createDetailKey('job', jobId, resource.name);
    const record = recordsByJobId.get(jobId);
    const state = queryClient.getQueryState(queryKey);
    if (state && state.dataUpdatedAt > requestTime && state.dataUpdatedAt <= Date.now()) {
      if (replaceEqualDeep(state.data, record) !== state.data) {
        conflictingJobIds.push(jobId);
      }
    } else if (record) {
      queryClient.setQueryData(queryKey, record);
    } else {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
  }
  return conflictingJobIds;
}

/** The query downloads the records of all open jobs. Its data is their number. */
export function createDownloadOptions<Data extends { isOpen: boolean }>(
  { api, queryClient }: AppRuntime,
  resource: JobResource<Data>,
): Pick<UseQueryOptions<number>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: createListKey('open_job_sync', resource.name),
    async queryFn({ signal }) {
      const requestTime = Date.now();
      const records: Data[] = [];
      let cursor: string | undefined;
      do {
        const page = await readData(resource.requestPage(api, { cursor, limit: PAGE_SIZE }));
        // A sign-out aborts the query, and its records must not reach the next user's cache.
        if (signal.aborted) {
          return 0;
        }
        records.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      const jobIds = listCachedOpenRecords<Data>(queryClient, resource.name).map(resource.getJobId);
      storeRecords(queryClient, resource, { records, jobIds, requestTime });
      removeExpiredJobQueries(queryClient);
      return records.length;
    },
  };
}

/** An ID leaves `pendingJobIds` only when its card is stored, so a failure or abort loses none. */
async function downloadChangedCards(
  { api, queryClient }: AppRuntime,
  pendingJobIds: Set<string>,
  signal: AbortSignal,
): Promise<null> {
  while (pendingJobIds.size > 0) {
    const jobIds = [...pendingJobIds].slice(0, MAX_IDS_PER_REQUEST);
    const request = { jobIds, requestTime: Date.now() };
    const { jobs, inspections } = await readData(
      api.GET('/job-cards', { params: { query: { ids: jobIds.join() } } }),
    );
    if (signal.aborted) {
      break;
    }
    // Either of two concurrent responses may be the newer one, so a conflicting ID stays pending.
    const conflictingJobIds = [
      ...storeRecords(queryClient, JOB_RESOURCE, { ...request, records: jobs }),
      ...storeRecords(queryClient, INSPECTION_RESOURCE, { ...request, records: inspections }),
    ];
    jobIds
      .filter((id) => !conflictingJobIds.includes(id))
      .forEach((id) => pendingJobIds.delete(id));
  }
  return null;
}

/** Returns the open jobs whose card shows a customer, vehicle, invoice or mechanic of `recordIds`. */
function listReferencingJobIds(queryClient: QueryClient, recordIds: string[]): string[] {
  return listCachedOpenRecords<Job>(queryClient, 'detail')
    .filter(({ customerId, vehicleId, invoice, mechanicId, groupMechanicIds }) =>
      [customerId, vehicleId, invoice?.id, mechanicId, ...groupMechanicIds].some(
        (id) => id && recordIds.includes(id),
      ),
    )
    .map((job) => job.id);
}

function useChangedCardSync(): void {
  const runtime = useAppRuntime();
  const [pendingJobIds] = useState(() => new Set<string>());
  const { refetch } = useQuery({
    queryKey: createListKey('open_job_sync', 'changes'),
    queryFn: ({ signal }) => downloadChangedCards(runtime, pendingJobIds, signal),
    // With data, a failed query is retried, and `refetch` aborts a request that predates the change.
    initialData: null,
    notifyOnChangeProps: [],
  });
  useEffect(
    () =>
      runtime.liveEventStore.subscribe((event) => {
        const ids = event?.ids ?? [];
        const jobIds =
          event?.resource === 'job' ? ids : listReferencingJobIds(runtime.queryClient, ids);
        if (jobIds.length > 0) {
          jobIds.forEach((id) => pendingJobIds.add(id));
          void refetch();
        }
      }),
    [runtime, pendingJobIds, refetch],
  );
}

/**
 * Keeps the checklist cached, and every open job of the user's locations with its inspection: all at
 * each full refetch, then each change.
 */
export function useOpenJobSync(): void {
  const runtime = useAppRuntime();
  useQuery({ ...createDownloadOptions(runtime, JOB_RESOURCE), notifyOnChangeProps: [] });
  useQuery({
    ...createDownloadOptions(runtime, INSPECTION_RESOURCE),
    // No screen shows this query's error, and only a query with data is retried.
    initialData: 0,
    notifyOnChangeProps: [],
  });
  useChangedCardSync();
  useChecklist();
}
