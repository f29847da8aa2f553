import type { LineGroup, LineGroupInput, LineGroupUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useCreateLineGroup(jobId: string): ApiMutation<LineGroupInput, LineGroup> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/line-groups', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useUpdateLineGroup(id: string): ApiMutation<LineGroupUpdate, LineGroup> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/line-groups/{id}', { body, params: { path: { id } } }),
  );
}

export function useDeleteLineGroup(id: string): ApiMutation<void, void> {
  return useApiMutation(['job', 'part'], (api) =>
    api.DELETE('/line-groups/{id}', { params: { path: { id } } }),
  );
}
