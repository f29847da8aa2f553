import { createListKey } from './query-keys';
import type {
  Customer,
  LiveResource,
  MergePreview,
  PhoneConflict,
  Vehicle,
  VehicleTransferInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type PagedQuery,
  type QueryOptions,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

const MERGED_RESOURCES: LiveResource[] = ['customer', 'job', 'booking', 'invoice', 'message'];

export function useMergePreview(
  id: string,
  duplicateCustomerId: string,
  options: QueryOptions,
): ApiQuery<MergePreview> {
  const params = { path: { id }, query: { duplicateCustomerId } };
  return useApiQuery(
    createListKey('customer', 'merge_preview', params),
    (api) => api.GET('/customers/{id}/merge-preview', { params }),
    options,
  );
}

export function useMergeCustomers(id: string): ApiMutation<string, Customer> {
  return useApiMutation(MERGED_RESOURCES, (api, duplicateCustomerId, header) =>
    api.POST('/customers/{id}/merge', {
      body: { duplicateCustomerId },
      params: { path: { id }, header },
    }),
  );
}

export function useMergeVehicles(id: string, vehicleId: string): ApiMutation<string, Customer> {
  return useApiMutation(MERGED_RESOURCES, (api, duplicateVehicleId, header) =>
    api.POST('/customers/{id}/vehicles/{vehicleId}/merge', {
      body: { duplicateVehicleId },
      params: { path: { id, vehicleId }, header },
    }),
  );
}

export function useTransferVehicle(
  id: string,
  vehicleId: string,
): ApiMutation<VehicleTransferInput, Vehicle> {
  return useApiMutation(['customer'], (api, body, header) =>
    api.POST('/customers/{id}/vehicles/{vehicleId}/transfer', {
      body,
      params: { path: { id, vehicleId }, header },
    }),
  );
}

export function usePhoneConflicts(customerId?: string): PagedQuery<PhoneConflict> {
  return usePagedQuery(
    createListKey('customer', 'phone_conflicts', { customerId }),
    (api, cursor) => api.GET('/phone-conflicts', { params: { query: { customerId, cursor } } }),
  );
}
