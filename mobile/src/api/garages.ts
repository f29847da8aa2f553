import { createDetailKey } from './query-keys';
import type { Garage, GarageInput } from './schema.generated';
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
