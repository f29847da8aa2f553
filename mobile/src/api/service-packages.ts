import type { LineItem } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useAddJobService(
  id: string,
): ApiMutation<{ serviceId: string; groupId?: string }, { items: LineItem[] }> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/services', { body, params: { path: { id }, header } }),
  );
}
