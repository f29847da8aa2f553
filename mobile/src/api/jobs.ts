import { createDetailKey, createListKey } from './query-keys';
import type {
  Job,
  JobCounts,
  JobInput,
  JobSummary,
  JobUpdate,
  StageMoveInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useJobs(filter: ListFilter<'listJobs'>): PagedQuery<JobSummary> {
  return usePagedQuery(createListKey('job', 'jobs', filter), (api, cursor) =>
    api.GET('/jobs', { params: { query: { ...filter, cursor } } }),
  );
}

export function useJobCounts(query: ListFilter<'countOpenJobs'>): ApiQuery<JobCounts> {
  return useApiQuery(createListKey('job', 'counts', query), (api) =>
    api.GET('/jobs/counts', { params: { query } }),
  );
}

export function useJob(id: string): ApiQuery<Job> {
  return useApiQuery(createDetailKey('job', id), (api) =>
    api.GET('/jobs/{id}', { params: { path: { id } } }),
  );
}

export function useCreateJob(): ApiMutation<JobInput, Job> {
  return useApiMutation(['job', 'customer'], (api, body, header) =>
    api.POST('/jobs', { body, params: { header } }),
  );
}

export function useUpdateJob(id: string): ApiMutation<JobUpdate, Job> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/jobs/{id}', { body, params: { path: { id } } }),
  );
}

export function useMoveJobStage(id: string): ApiMutation<StageMoveInput, Job> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/stage', { body, params: { path: { id }, header } }),
  );
}
