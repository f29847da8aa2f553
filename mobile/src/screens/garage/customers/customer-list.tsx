import { type ReactElement, useState } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerRow } from '@/components/customers/customer-row';
import { useImportAction } from '@/components/garage/use-import-action';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useSearch } from '@/hooks/use-search';

const ARCHIVE_OPTIONS = [
  { value: false, label: 'Current' },
  { value: true, label: 'Archived' },
];

export function CustomerList(): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const hasArchivedCustomers = Boolean(useCustomers({ isArchived: 'true' }).data?.length);
  const isArchived = hasArchivedCustomers && isArchiveSelected ? 'true' : undefined;
  const query = useCustomers({ search, isArchived });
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
      isFiltered={searchText !== '' || hasArchivedCustomers}
      toolbar={
        <>
          <SearchField
            placeholder="Name, phone or plate"
            value={searchText}
            onChange={setSearchText}
          />
          {hasArchivedCustomers && (
            <Chips
              label="Show"
              options={ARCHIVE_OPTIONS}
              value={isArchiveSelected}
              onChange={setIsArchiveSelected}
            />
          )}
        </>
      }
      emptyState={search ? NO_MATCHES : emptyListState}
      renderItem={(customer) => <CustomerRow customer={customer} />}
    />
  );
}
