import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { createListKey } from '@/api/query-keys';
import type { CustomerSummary, Job } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import { matchesSearch } from '@/lib/search-text';
import { listCachedOpenRecords } from './open-jobs';

/**
 * Returns the customers of all cached lists that match `search` and `isArchived`. `plates` and `vins`
 * are truncated for a large fleet, so the vehicles of the customer's open jobs also match.
 */
export function searchCachedCustomers(
  queryClient: QueryClient,
  { search = '', isArchived }: ListFilter<'listCustomers'>,
): CustomerSummary[] {
  // Oldest first, so that the newest copy of a customer replaces the others in the map.
  const customers = queryClient
    .getQueryCache()
    .findAll({ queryKey: createListKey('customer', 'customers') })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(
      ({ queryKey }) =>
        queryClient.getQueryData<InfiniteData<{ items: CustomerSummary[] }>>(queryKey)?.pages ?? [],
    )
    .flatMap((page) => page.items);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  const openJobs = listCachedOpenRecords<Job>(queryClient, 'detail');
  return [...customersById.values()]
    .filter((customer) => isArchived !== 'true' || customer.isArchived)
    .filter(({ id, name, transliteratedName, phone, alternatePhone, plates, vins }) => {
      const jobVehicleTexts = openJobs
        .filter((job) => job.customerId === id)
        .flatMap((job) => [job.vehicle.plate, job.vin]);
      const contactTexts = [name, transliteratedName, phone, alternatePhone];
      return matchesSearch([...contactTexts, ...plates, ...vins, ...jobVehicleTexts], search);
    });
}
