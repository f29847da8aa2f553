import { createDetailKey, createListKey } from './query-keys';
import type { Checklist, Inspection, InspectionResult, LineItem } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, type QueryOptions, useApiQuery } from './use-api-query';

export function useChecklist(): ApiQuery<Checklist> {
  return useApiQuery(createListKey('checklist', 'items'), (api) => api.GET('/checklist'));
}

export function useReplaceChecklist(): ApiMutation<Checklist, Checklist> {
  return useApiMutation(['garage'], (api, body) => api.PUT('/checklist', { body }));
}

export function useInspection(id: string, options?: QueryOptions): ApiQuery<Inspection> {
  return useApiQuery(
    createDetailKey('job', id, 'inspection'),
    (api) => api.GET('/jobs/{id}/inspection', { params: { path: { id } } }),
    options,
  );
}

/** Unlike the queued command, it resolves only after the server has stored the result. */
export function useRecordResult(id: string): ApiMutation<InspectionResult, Inspection> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/inspection/results', { body, params: { path: { id }, header } }),
  );
}

export function useShareInspection(id: string): ApiMutation<void, Inspection> {
  return useApiMutation(['job'], (api) =>
    api.POST('/jobs/{id}/inspection/share', { params: { path: { id } } }),
  );
}

export function useQuoteFinding(id: string, name: string): ApiMutation<void, LineItem> {
  return useApiMutation(['job'], (api, _input, header) =>
    api.POST('/jobs/{id}/inspection/line-items', {
      body: { name },
      params: { path: { id }, header },
    }),
  );
}
