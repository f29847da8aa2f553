import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { createListKey } from '@/api/query-keys';
import type { CustomerSummary } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import { matchesSearch } from '@/lib/search-text';

/** Returns the customers of all cached lists that match `search` and `isArchived`. */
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
  return [...customersById.values()]
    .filter((customer) => isArchived !== 'true' || customer.isArchived)
    .filter(({ name, transliteratedName, phone, alternatePhone, plates, vins }) =>
      matchesSearch([name, transliteratedName, phone, alternatePhone, ...plates, ...vins], search),
    );
}
