import type { LineItem } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useAddJobService(
  id: string,
  serviceId: string,
): ApiMutation<void, { items: LineItem[] }> {
  return useApiMutation(['job'], (api, _input, header) =>
    api.POST('/jobs/{id}/services', { body: { serviceId }, params: { path: { id }, header } }),
  );
}
