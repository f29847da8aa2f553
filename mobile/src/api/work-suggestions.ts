import { createDetailKey } from './query-keys';
import type { LineItem, WorkSuggestions } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

export function useWorkSuggestions(id: string): ApiQuery<WorkSuggestions> {
  return useApiQuery(createDetailKey('job', id, 'work-suggestions'), (api) =>
    api.GET('/jobs/{id}/work-suggestions', { params: { path: { id } } }),
  );
}

export function useAddDeclinedLine(id: string, lineId: string): ApiMutation<void, LineItem> {
  return useApiMutation(['job'], (api, _input, header) =>
    api.POST('/jobs/{id}/declined-lines/{lineId}', { params: { path: { id, lineId }, header } }),
  );
}

export function useDismissDeclinedLine(id: string, lineId: string): ApiMutation<void, void> {
  return useApiMutation(['job'], (api) =>
    api.DELETE('/jobs/{id}/declined-lines/{lineId}', { params: { path: { id, lineId } } }),
  );
}
