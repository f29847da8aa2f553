import type { ReactElement, ReactNode } from 'react';
import { hasMoreVehicles, useCustomerVehicles } from '@/api/customer-vehicles';
import type { Customer, Vehicle } from '@/api/schema.generated';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useSearch } from '@/hooks/use-search';

/** The short page keeps the rest of a form near its picker. */
const PICKER_FILTER = { isArchived: 'false', limit: 5 };
/** A picker with more active vehicles than this has search and paging. */
const PICKER_SEARCH_THRESHOLD = 8;

interface CustomerVehicleListProps {
  customer: Customer;
  /** Omits archived vehicles, and loads short pages. */
  isPicker?: boolean;
  /** Listed even if it is archived, on another page or not a match of the search. */
  selectedVehicle?: Vehicle;
  children: (vehicles: Vehicle[]) => ReactNode;
}

function VehicleSearch({ customer, isPicker, children }: CustomerVehicleListProps): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const query = useCustomerVehicles(customer, { search, ...(isPicker && PICKER_FILTER) });
  return (
    <>
      <SearchField
        placeholder="Plate, VIN, make or model"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryState query={query} isInline>
        {(vehicles) => (
          <>
            {vehicles.length === 0 && search && (
              <Text variant="caption" isCentered>
                {query.isPaused || query.isError
                  ? 'Go online to search all their vehicles.'
                  : `No vehicle matches “${search}”.`}
              </Text>
            )}
            {children(vehicles)}
            {!query.isPaused && <LoadMoreButton query={query} label="Show more vehicles" />}
          </>
        )}
      </QueryState>
    </>
  );
}

/** Renders the vehicles of `customer` with `children`. A long list gets search and paging. */
export function CustomerVehicleList({
  customer,
  isPicker,
  selectedVehicle,
  children,
}: CustomerVehicleListProps): ReactNode {
  const isSelected = ({ id }: Vehicle): boolean => id === selectedVehicle?.id;

  function renderVehicles(vehicles: Vehicle[]): ReactNode {
    const isSelectionMissing = selectedVehicle && !vehicles.some(isSelected);
    return children(isSelectionMissing ? [selectedVehicle, ...vehicles] : vehicles);
  }

  const isLongPicker = isPicker && customer.activeVehicleCount > PICKER_SEARCH_THRESHOLD;
  if (hasMoreVehicles(customer) || isLongPicker) {
    return (
      <VehicleSearch key={customer.id} customer={customer} isPicker={isPicker}>
        {renderVehicles}
      </VehicleSearch>
    );
  }
  return renderVehicles(
    customer.vehicles.filter((vehicle) => !isPicker || !vehicle.isArchived || isSelected(vehicle)),
  );
}
