import { createDetailKey } from './query-keys';
import type { TimeEntry, TimeEntryInput, TimeEntryUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-api-query';

export function useTimeEntries(id: string): PagedQuery<TimeEntry> {
  return usePagedQuery(createDetailKey('job', id, 'time_entries'), (api, cursor) =>
    api.GET('/jobs/{id}/time-entries', { params: { path: { id }, query: { cursor } } }),
  );
}

export function useCreateTimeEntry(jobId: string): ApiMutation<TimeEntryInput, TimeEntry> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/time-entries', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useUpdateTimeEntry(id: string): ApiMutation<TimeEntryUpdate, TimeEntry> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/time-entries/{id}', { body, params: { path: { id } } }),
  );
}

export function useDeleteTimeEntry(id: string): ApiMutation<void, void> {
  return useApiMutation(['job'], (api) =>
    api.DELETE('/time-entries/{id}', { params: { path: { id } } }),
  );
}
