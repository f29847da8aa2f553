import type { ReactElement } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerRow } from '@/components/customers/customer-row';
import { useImportAction } from '@/components/garage/use-import-action';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useSearch } from '@/hooks/use-search';

export function CustomerList(): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const query = useCustomers({ search });
  const importAction = useImportAction('customers');
  const emptyListState = {
    drawing: <VehicleDrawing width={180} />,
    title: 'No customers yet',
    message: 'Add one here, or while you open a job card.',
    action: importAction,
  };
  return (
    <PagedList
      query={query}
      isDivided
      isFiltered={searchText !== ''}
      toolbar={
        <SearchField
          placeholder="Name, phone or plate"
          value={searchText}
          onChange={setSearchText}
        />
      }
      emptyState={search ? NO_MATCHES : emptyListState}
      renderItem={(customer) => <CustomerRow customer={customer} />}
    />
  );
}
