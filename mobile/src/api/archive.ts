import type { ArchiveState } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** Archives or restores the customer `id`, or its vehicle `vehicleId`. */
export function useSetArchiveState(
  id: string,
  vehicleId?: string,
): ApiMutation<ArchiveState, void> {
  return useApiMutation(['customer'], (api, body) =>
    vehicleId
      ? api.PUT('/customers/{id}/vehicles/{vehicleId}/archive', {
          body,
          params: { path: { id, vehicleId } },
        })
      : api.PUT('/customers/{id}/archive', { body, params: { path: { id } } }),
  );
}

/** Deletes the customer `id`, or its vehicle `vehicleId`. */
export function useDeleteCustomerOrVehicle(
  id: string,
  vehicleId?: string,
): ApiMutation<void, void> {
  return useApiMutation(['customer'], (api) =>
    vehicleId
      ? api.DELETE('/customers/{id}/vehicles/{vehicleId}', { params: { path: { id, vehicleId } } })
      : api.DELETE('/customers/{id}', { params: { path: { id } } }),
  );
}
