import { useQueryClient } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { searchCachedOpenJobs } from '@/offline/open-jobs';
import { applyPendingMoves } from '@/offline/pending-changes';
import { applyPendingMovesToList } from '@/offline/pending-job-lists';
import { usePendingCommands } from '@/offline/use-command-queue';
import { createDetailKey, createListKey } from './query-keys';
import type { Job, JobInput, JobSummary, JobUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  isServerUnreachable,
  type ListFilter,
  type PagedQuery,
  type QueryOptions,
  replaceQueryData,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

/** Includes queued stage moves. Without a connection it searches the cached open jobs. */
export function useJobs(filter: ListFilter<'listJobs'>, pageSize?: number): PagedQuery<JobSummary> {
  const queryClient = useQueryClient();
  const commands = usePendingCommands();
  const query = usePagedQuery(createListKey('job', 'jobs', filter), (api, cursor) =>
    api.GET('/jobs', { params: { query: { ...filter, cursor, limit: pageSize } } }),
  );
  const isUnreachable = isServerUnreachable(query);
  const hasClosedJobs = !query.isPlaceholderData && query.data?.some((job) => !job.isOpen);
  const cachedJobs =
    isUnreachable && !hasClosedJobs ? searchCachedOpenJobs(queryClient, filter) : [];
  if (query.isPlaceholderData && !isUnreachable) {
    return query;
  }
  // Placeholder data belongs to the previous filter.
  const listedJobs = query.isPlaceholderData ? undefined : query.data;
  const jobs = cachedJobs.length > 0 ? cachedJobs : listedJobs;
  return replaceQueryData(query, applyPendingMovesToList(queryClient, jobs, filter, commands));
}

/** Undefined until the query has data. */
export function useHasJobs(options: QueryOptions): boolean | undefined {
  const { data } = useApiQuery(
    createListKey('job', 'first'),
    (api) => api.GET('/jobs', { params: { query: { limit: 1 } } }),
    options,
  );
  return data && data.items.length > 0;
}

/** Includes queued stage moves. */
export function useJob(id: string): ApiQuery<Job> {
  const commands = usePendingCommands();
  const query = useApiQuery(createDetailKey('job', id), (api) =>
    api.GET('/jobs/{id}', { params: { path: { id } } }),
  );
  return replaceQueryData(query, query.data && applyPendingMoves(query.data, commands));
}

export function useCreateJob(): ApiMutation<JobInput, Job> {
  const { queryClient, sessionStore } = useAppRuntime();
  const createJob = useApiMutation<JobInput, Job>(
    ['job', 'customer', 'booking'],
    (api, body, header) => api.POST('/jobs', { body, params: { header } }),
  );
  return async (input) => {
    const { session } = sessionStore.getState();
    const job = await createJob(input);
    // After a sign-out, `job` must not reach the next user's cache.
    if (sessionStore.getState().session !== session) {
      return job;
    }
    // The new card opens without a loading state. A synced card may already be newer.
    queryClient.setQueryData<Job>(createDetailKey('job', job.id), (cachedJob) => cachedJob ?? job);
    return job;
  };
}

export function useUpdateJob(id: string): ApiMutation<JobUpdate, Job> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/jobs/{id}', { body, params: { path: { id } } }),
  );
}

/** `useUpdateJob` for the customer, vehicle or odometer, which other resources also show. */
export function useEditJob(id: string): ApiMutation<JobUpdate, Job> {
  return useApiMutation(['job', 'customer', 'booking', 'message'], (api, body) =>
    api.PATCH('/jobs/{id}', { body, params: { path: { id } } }),
  );
}
