import { createDetailKey } from './query-keys';
import type { Garage, GarageInput, GarageUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

/** Disabled while `id` is empty. */
export function useGarage(id = ''): ApiQuery<Garage> {
  return useApiQuery(
    createDetailKey('garage', id),
    (api) => api.GET('/garages/{id}', { params: { path: { id } } }),
    { enabled: id !== '' },
  );
}

export function useCreateGarage(): ApiMutation<GarageInput, Garage> {
  return useApiMutation(['profile'], (api, body, header) =>
    api.POST('/garages', { body, params: { header } }),
  );
}

/** Also refetches jobs, because the totals of a draft follow the garage's tax settings. */
export function useUpdateGarage(id: string): ApiMutation<GarageUpdate, Garage> {
  return useApiMutation(['garage', 'job'], (api, body) =>
    api.PATCH('/garages/{id}', { body, params: { path: { id } } }),
  );
}
