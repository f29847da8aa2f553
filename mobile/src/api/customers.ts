import { useQueryClient } from '@tanstack/react-query';
import { searchCachedCustomers } from '@/offline/cached-customers';
import { createDetailKey, createListKey } from './query-keys';
import type {
  Customer,
  CustomerInput,
  CustomerSummary,
  CustomerUpdate,
  Vehicle,
  VehicleInput,
  VehicleMatch,
  VehicleModel,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  isServerUnreachable,
  type ListFilter,
  type PagedQuery,
  type QueryOptions,
  replaceQueryData,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

/** Without a connection it searches the cached customers. */
export function useCustomers(
  filter: ListFilter<'listCustomers'>,
  options?: QueryOptions,
): PagedQuery<CustomerSummary> {
  const queryClient = useQueryClient();
  const query = usePagedQuery(
    createListKey('customer', 'customers', filter),
    (api, cursor) => api.GET('/customers', { params: { query: { ...filter, cursor } } }),
    options,
  );
  const cachedCustomers =
    filter.search && isServerUnreachable(query) ? searchCachedCustomers(queryClient, filter) : [];
  return cachedCustomers.length > 0 ? replaceQueryData(query, cachedCustomers) : query;
}

export function useVehicleSearch(
  filter: ListFilter<'searchVehicles'>,
  options?: QueryOptions,
): PagedQuery<VehicleMatch> {
  return usePagedQuery(
    createListKey('customer', 'vehicles', filter),
    (api, cursor) => api.GET('/vehicles', { params: { query: { ...filter, cursor } } }),
    options,
  );
}

/** The makes and models of the garage's vehicles, the most frequent first. */
export function useVehicleModels(): PagedQuery<VehicleModel> {
  return usePagedQuery(createListKey('customer', 'models'), (api) => api.GET('/vehicles/models'));
}

export function useCustomer(id: string): ApiQuery<Customer> {
  return useApiQuery(createDetailKey('customer', id), (api) =>
    api.GET('/customers/{id}', { params: { path: { id } } }),
  );
}

export function useCreateCustomer(): ApiMutation<CustomerInput, Customer> {
  return useApiMutation(['customer'], (api, body, header) =>
    api.POST('/customers', { body, params: { header } }),
  );
}

export function useUpdateCustomer(id: string): ApiMutation<CustomerUpdate, Customer> {
  return useApiMutation(['customer', 'job', 'booking', 'message'], (api, body) =>
    api.PATCH('/customers/{id}', { body, params: { path: { id } } }),
  );
}

/** Creates a vehicle of the customer `id`, or updates the one with `vehicleId`. */
export function useSaveCustomerVehicle(
  id: string,
  vehicleId?: string,
): ApiMutation<VehicleInput, Vehicle> {
  return useApiMutation(['customer', 'job'], (api, body, header) =>
    vehicleId
      ? api.PATCH('/customers/{id}/vehicles/{vehicleId}', {
          body,
          params: { path: { id, vehicleId } },
        })
      : api.POST('/customers/{id}/vehicles', { body, params: { path: { id }, header } }),
  );
}
