import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { matchesSearch } from '@/lib/search-text';
import { useCustomer } from './customers';
import { createDetailKey } from './query-keys';
import type { Customer, Vehicle } from './schema.generated';
import {
  type ApiQuery,
  isServerUnreachable,
  type ListFilter,
  type PagedQuery,
  replaceQueryData,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

interface VehicleLookup {
  customer?: Customer;
  vehicle?: Vehicle;
  /** Has data once the lookup is complete. `vehicle` is then absent only if it does not exist. */
  query: ApiQuery<unknown>;
}

/** True when `vehicles` is only the first of several pages. */
export function hasMoreVehicles({ vehicles, vehicleCount }: Customer): boolean {
  return vehicleCount > vehicles.length;
}

/** Without a connection it searches the first page, which `customer` holds. */
export function useCustomerVehicles(
  customer: Customer,
  filter: ListFilter<'listCustomerVehicles'> & { limit?: number },
  isEnabled = true,
): PagedQuery<Vehicle> {
  const { id } = customer;
  const query = usePagedQuery(
    [...createDetailKey('customer', id, 'vehicles'), filter],
    (api, cursor) =>
      api.GET('/customers/{id}/vehicles', {
        params: { path: { id }, query: { ...filter, cursor } },
      }),
    { enabled: isEnabled },
  );
  if (!isServerUnreachable(query) || (query.data && !query.isPlaceholderData)) {
    return query;
  }
  const cachedVehicles = customer.vehicles
    .filter(({ isArchived }) => !filter.isArchived || String(isArchived) === filter.isArchived)
    .filter(({ plate, vin, make, model }) =>
      matchesSearch([plate, vin, make, model], filter.search ?? ''),
    );
  return replaceQueryData(query, cachedVehicles);
}

function createVehicleKey(customerId: string, vehicleId?: string | null): QueryKey {
  return [...createDetailKey('customer', customerId, 'vehicle'), vehicleId];
}

/** Loads the customer `id` with one vehicle, which can be on any page. */
export function useCustomerVehicle(id: string, vehicleId?: string | null): VehicleLookup {
  const customerQuery = useCustomer(id);
  const customer = customerQuery.data;
  const isLookupRequired = Boolean(vehicleId && customer && hasMoreVehicles(customer));
  const vehicleQuery = useApiQuery(
    createVehicleKey(id, vehicleId),
    (api) =>
      api.GET('/customers/{id}/vehicles', {
        params: { path: { id }, query: { vehicleId: vehicleId ?? undefined } },
      }),
    { enabled: isLookupRequired },
  );
  const embeddedVehicle = customer?.vehicles.find((vehicle) => vehicle.id === vehicleId);
  return isLookupRequired && !embeddedVehicle
    ? { customer, vehicle: vehicleQuery.data?.items[0], query: vehicleQuery }
    : { customer, vehicle: embeddedVehicle, query: customerQuery };
}

/** Returns the vehicle that `useCustomerVehicle` has loaded. */
export function findCachedVehicle(
  queryClient: QueryClient,
  customerId: string,
  vehicleId: string | null,
): Vehicle | undefined {
  const customer = queryClient.getQueryData<Customer>(createDetailKey('customer', customerId));
  return (
    customer?.vehicles.find(({ id }) => id === vehicleId) ??
    queryClient.getQueryData<{ items: Vehicle[] }>(createVehicleKey(customerId, vehicleId))
      ?.items[0]
  );
}
