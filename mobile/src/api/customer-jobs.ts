import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { createDetailKey, createListKey } from './query-keys';
import type {
  CustomerJob,
  CustomerJobSummary,
  Estimate,
  EstimateResponse,
  SharedJob,
  ShareLink,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

/** Identifies a customer's job: by `id` for its signed-in owner, or by a tracking `token`. */
export type JobAccess = { id: string } | { token: string };

export function useOwnJobs(filter: ListFilter<'listOwnJobs'>): PagedQuery<CustomerJobSummary> {
  return usePagedQuery(createListKey('job', 'own', filter), (api, cursor) =>
    api.GET('/me/jobs', { params: { query: { ...filter, cursor } } }),
  );
}

/** Returns a function that fetches every job of the owner's vehicle, bypassing the cache. */
export function useFetchOwnVehicleJobs(vehicleId: string): () => Promise<CustomerJobSummary[]> {
  const { api } = useAppRuntime();
  return async function fetchJobs(cursor?: string): Promise<CustomerJobSummary[]> {
    const page = await readData(api.GET('/me/jobs', { params: { query: { cursor } } }));
    const jobs = page.items.filter((job) => job.ownerVehicleId === vehicleId);
    return page.nextCursor ? [...jobs, ...(await fetchJobs(page.nextCursor))] : jobs;
  };
}

export function useCustomerJob(access: JobAccess): ApiQuery<CustomerJob> {
  // `token` does not contain the job ID, so every job event invalidates its query.
  const queryKey =
    'id' in access
      ? createDetailKey('job', access.id, 'own')
      : createListKey('job', 'tracked', access);
  return useApiQuery(queryKey, (api) =>
    'id' in access
      ? api.GET('/me/jobs/{id}', { params: { path: access } })
      : api.GET('/tracking/{token}', { params: { path: access } }),
  );
}

export function useRespondToEstimate(
  access: JobAccess,
  id: string,
): ApiMutation<EstimateResponse, Estimate> {
  return useApiMutation(['job'], (api, body, header) =>
    'id' in access
      ? api.POST('/me/estimates/{id}/response', { body, params: { path: { id }, header } })
      : api.POST('/tracking/{token}/estimates/{id}/response', {
          body,
          params: { path: { ...access, id }, header },
        }),
  );
}

export function useCreateShareLink(access: JobAccess): ApiMutation<void, ShareLink> {
  return useApiMutation([], (api) =>
    'id' in access
      ? api.POST('/me/jobs/{id}/share-link', { params: { path: access } })
      : api.POST('/tracking/{token}/share-link', { params: { path: access } }),
  );
}

export function useSharedJob(token: string): ApiQuery<SharedJob> {
  return useApiQuery(createListKey('job', 'shared', { token }), (api) =>
    api.GET('/shared-jobs/{token}', { params: { path: { token } } }),
  );
}
