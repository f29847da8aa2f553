import type { ReactElement } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerFields } from '@/components/customers/customer-fields';
import { CustomerRow } from '@/components/customers/customer-row';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { VehicleFields } from '@/components/vehicles/vehicle-fields';
import { useSearch } from '@/hooks/use-search';

const MAX_SUGGESTION_COUNT = 4;

/** The fields of a new customer and vehicle, below a search for an existing customer. */
export function NewCustomerSections({
  hasOdometer,
  onSelectCustomer,
}: {
  hasOdometer: boolean;
  onSelectCustomer: (customerId: string, searchText?: string) => void;
}): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const query = useCustomers({ search }, { enabled: search !== undefined });
  return (
    <>
      <SearchField
        placeholder="Find name, phone, plate"
        value={searchText}
        onChange={setSearchText}
      />
      {search !== undefined && (
        <QueryState query={query} isInline>
          {(customers) =>
            customers.length === 0 ? (
              <Text variant="caption">No matches. Enter the new customer below.</Text>
            ) : (
              <ListCard>
                {customers.slice(0, MAX_SUGGESTION_COUNT).map((customer) => (
                  <CustomerRow
                    key={customer.id}
                    customer={customer}
                    onPress={() => onSelectCustomer(customer.id, search)}
                  />
                ))}
              </ListCard>
            )
          }
        </QueryState>
      )}
      <Section title="New customer">
        <CustomerFields onSelectExisting={onSelectCustomer} />
      </Section>
      <Section title="Vehicle">
        <VehicleFields hasOdometer={hasOdometer} />
      </Section>
    </>
  );
}
