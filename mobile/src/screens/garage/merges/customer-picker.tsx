import type { ReactElement, ReactNode } from 'react';
import { useCustomers } from '@/api/customers';
import type { CustomerSummary } from '@/api/schema.generated';
import { replaceQueryData } from '@/api/use-api-query';
import { CustomerRow } from '@/components/customers/customer-row';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';

interface CustomerPickerProps {
  excludedCustomerId: string;
  header: ReactNode;
  /** Shown when the garage has no other customer. */
  emptyMessage: string;
  onSelect: (customer: CustomerSummary) => void;
}

export function CustomerPicker({
  excludedCustomerId,
  header,
  emptyMessage,
  onSelect,
}: CustomerPickerProps): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const query = useCustomers({ search });
  const customers = query.data?.filter(({ id }) => id !== excludedCustomerId);
  return (
    <PagedList
      query={replaceQueryData(query, customers)}
      isDivided
      toolbar={
        <SearchField
          placeholder="Name, phone or plate"
          value={searchText}
          onChange={setSearchText}
        />
      }
      header={header}
      emptyState={
        search ? NO_MATCHES : { icon: 'users', title: 'No other customers', message: emptyMessage }
      }
      renderItem={(customer) => (
        <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
      )}
    />
  );
}
