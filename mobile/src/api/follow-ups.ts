import { createListKey } from './query-keys';
import type {
  FollowUp,
  FollowUpCount,
  FollowUpDraft,
  FollowUpStatusInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useFollowUps(filter: ListFilter<'listFollowUps'>): PagedQuery<FollowUp> {
  return usePagedQuery(createListKey('follow_up', 'entries', filter), (api, cursor) =>
    api.GET('/follow-ups', { params: { query: { ...filter, cursor } } }),
  );
}

export function useFollowUpCount(locationId?: string): ApiQuery<FollowUpCount> {
  return useApiQuery(createListKey('follow_up', 'count', { locationId }), (api) =>
    api.GET('/follow-ups/count', { params: { query: { locationId } } }),
  );
}

export function useSetFollowUpStatus(): ApiMutation<FollowUpStatusInput & { id: string }, unknown> {
  return useApiMutation(['follow_up'], (api, { id, ...body }) =>
    api.PUT('/follow-ups/{id}/status', { body, params: { path: { id } } }),
  );
}

/** Bypasses the cache, so that a draft never names an outdated balance. */
export function useLoadFollowUpDraft(): ApiMutation<string, FollowUpDraft> {
  return useApiMutation([], (api, id) =>
    api.GET('/follow-ups/{id}/draft', { params: { path: { id } } }),
  );
}

export function useSendFollowUpText(id: string): ApiMutation<{ text: string }, unknown> {
  return useApiMutation(['follow_up'], (api, body, header) =>
    api.POST('/follow-ups/{id}/texts', { body, params: { path: { id }, header } }),
  );
}
