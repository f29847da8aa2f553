import type { ReactElement } from 'react';
import { CustomerFields } from '@/components/customers/customer-fields';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { useSearch } from '@/hooks/use-search';
import { CustomerMatches } from './customer-matches';
import { NewVehicleFields } from './new-vehicle-fields';

/** The fields of a new customer and vehicle, below a search for an existing customer. */
export function NewCustomerSections({
  hasOdometer,
  onSelectCustomer,
}: {
  hasOdometer: boolean;
  onSelectCustomer: (customerId: string, searchText?: string) => void;
}): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  return (
    <>
      <SearchField
        placeholder="Find name, phone, plate"
        value={searchText}
        onChange={setSearchText}
      />
      {search !== undefined && (
        <CustomerMatches search={search} onSelect={(id) => onSelectCustomer(id, search)} />
      )}
      <Section title="New customer">
        <CustomerFields onSelectExisting={onSelectCustomer} />
      </Section>
      <Section title="Vehicle">
        <NewVehicleFields hasOdometer={hasOdometer} />
      </Section>
    </>
  );
}
