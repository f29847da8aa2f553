import type { LineItem, LineItemInput, LineItemUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useCreateLineItem(jobId: string): ApiMutation<LineItemInput, LineItem> {
  return useApiMutation(['job', 'part'], (api, body, header) =>
    api.POST('/jobs/{id}/line-items', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useUpdateLineItem(id: string): ApiMutation<LineItemUpdate, LineItem> {
  return useApiMutation(['job', 'part'], (api, body) =>
    api.PATCH('/line-items/{id}', { body, params: { path: { id } } }),
  );
}

/** An empty update returns the declined lines of the line's group to the draft. */
export function useRestoreDeclinedLine(): ApiMutation<string, LineItem> {
  return useApiMutation(['job'], (api, id) =>
    api.PATCH('/line-items/{id}', { body: {}, params: { path: { id } } }),
  );
}

export function useDeleteLineItem(id: string): ApiMutation<void, void> {
  return useApiMutation(['job', 'part'], (api) =>
    api.DELETE('/line-items/{id}', { params: { path: { id } } }),
  );
}

export function useDeductLineStock(
  id: string,
): ApiMutation<Pick<LineItemUpdate, 'confirmNegativeStock'>, LineItem> {
  return useApiMutation(['job', 'part'], (api, body) =>
    api.POST('/line-items/{id}/stock-moves', { body, params: { path: { id } } }),
  );
}

export function useReturnLineStock(id: string): ApiMutation<void, LineItem> {
  return useApiMutation(['job', 'part'], (api) =>
    api.DELETE('/line-items/{id}/stock-moves', { params: { path: { id } } }),
  );
}
