import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { CustomerFields } from '@/components/customers/customer-fields';
import { VIN_FORMAT } from '@/components/scanner/barcode-formats';
import { ScanButton } from '@/components/scanner/scan-button';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { useSearch } from '@/hooks/use-search';
import { CustomerMatches } from './customer-matches';
import type { IntakeValues } from './intake-schema';
import { NewVehicleFields } from './new-vehicle-fields';

/** The fields of a new customer and vehicle, below a search for an existing customer. */
export function NewCustomerSections({
  hasOdometer,
  newVehicleFields,
  onSelectCustomer,
}: {
  hasOdometer: boolean;
  newVehicleFields?: ReactElement;
  onSelectCustomer: (customerId: string, searchText?: string) => void;
}): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const { setValue } = useFormContext<IntakeValues>();

  /** The search finds a known vehicle, and a new vehicle receives `vin`. */
  function applyScannedVin(vin: string): void {
    setSearchText(vin);
    setValue('vin', vin, { shouldDirty: true });
  }

  return (
    <>
      <SearchField
        placeholder="Find name, phone, plate"
        value={searchText}
        onChange={setSearchText}
        accessory={hasOdometer && <ScanButton format={VIN_FORMAT} onScan={applyScannedVin} />}
      />
      {search !== undefined && (
        <CustomerMatches search={search} onSelect={(id) => onSelectCustomer(id, search)} />
      )}
      <Section title="New customer">
        <CustomerFields onSelectExisting={onSelectCustomer} />
      </Section>
      <Section title="Vehicle">
        {newVehicleFields ?? <NewVehicleFields hasOdometer={hasOdometer} />}
      </Section>
    </>
  );
}
