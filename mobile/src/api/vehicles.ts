import { createDetailKey, createListKey } from './query-keys';
import type { LiveResource, Vehicle, VehicleInput, VehicleUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  applyListFallback,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

const VEHICLE_RESOURCES: LiveResource[] = [
  'vehicle',
  'reminder',
  'service_record',
  'job',
  'booking',
];

export function useOwnVehicles(): PagedQuery<Vehicle> {
  return usePagedQuery(createListKey('vehicle', 'own'), (api, cursor) =>
    api.GET('/me/vehicles', { params: { query: { cursor } } }),
  );
}

/** Falls back to the cached list item, so the detail and the list are consistent offline. */
export function useOwnVehicle(id: string): ApiQuery<Vehicle> {
  const listQuery = useOwnVehicles();
  const listedVehicle = listQuery.data?.find((vehicle) => vehicle.id === id);
  const query = useApiQuery(createDetailKey('vehicle', id), (api) =>
    api.GET('/me/vehicles/{id}', { params: { path: { id } } }),
  );
  return applyListFallback(query, listQuery, listedVehicle);
}

export function useCreateOwnVehicle(): ApiMutation<VehicleInput, Vehicle> {
  return useApiMutation(['vehicle'], (api, body, header) =>
    api.POST('/me/vehicles', { body, params: { header } }),
  );
}

export function useUpdateOwnVehicle(id: string): ApiMutation<VehicleUpdate, Vehicle> {
  return useApiMutation(VEHICLE_RESOURCES, (api, body) =>
    api.PATCH('/me/vehicles/{id}', { body, params: { path: { id } } }),
  );
}

export function useMergeOwnVehicles(id: string): ApiMutation<string, Vehicle> {
  return useApiMutation(VEHICLE_RESOURCES, (api, duplicateVehicleId, header) =>
    api.POST('/me/vehicles/{id}/merge', {
      body: { duplicateVehicleId },
      params: { path: { id }, header },
    }),
  );
}

export function useDeleteOwnVehicle(id: string): ApiMutation<void, unknown> {
  return useApiMutation(['vehicle', 'reminder', 'job', 'booking'], (api) =>
    api.DELETE('/me/vehicles/{id}', { params: { path: { id } } }),
  );
}
