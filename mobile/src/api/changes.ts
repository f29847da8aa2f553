import { createDetailKey, createListKey } from './query-keys';
import type { ChangeAuthor, ChangeEntry } from './schema.generated';
import { type ListFilter, type PagedQuery, usePagedQuery } from './use-api-query';

export function useJobChanges(id: string): PagedQuery<ChangeEntry> {
  return usePagedQuery(createDetailKey('job', id, 'changes'), (api, cursor) =>
    api.GET('/jobs/{id}/changes', { params: { path: { id }, query: { cursor } } }),
  );
}

/** No live event invalidates the log, so `staleTime` 0 refetches it for each visit and filter. */
export function useChanges(filter: ListFilter<'listChanges'>): PagedQuery<ChangeEntry> {
  return usePagedQuery(
    createListKey('change', 'log', filter),
    (api, cursor) => api.GET('/changes', { params: { query: { ...filter, cursor } } }),
    { staleTime: 0 },
  );
}

/** The newest changes of customers. Its key makes each customer event refetch it. */
export function useCustomerChanges(): PagedQuery<ChangeEntry> {
  return usePagedQuery(createListKey('customer', 'changes'), (api, cursor) =>
    api.GET('/changes', { params: { query: { kind: 'customer', cursor } } }),
  );
}

export function useChangeAuthors(): PagedQuery<ChangeAuthor> {
  return usePagedQuery(createListKey('staff', 'authors'), (api) => api.GET('/changes/authors'));
}
