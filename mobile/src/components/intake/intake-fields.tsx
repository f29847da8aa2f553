import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { LocationField } from '@/components/garage/location-field';
import { ExistingCustomerSections } from './existing-customer-sections';
import type { IntakeValues } from './intake-schema';
import { NewCustomerSections } from './new-customer-sections';

/** The location, customer and vehicle of a new job or booking. */
export function IntakeFields({ hasOdometer }: { hasOdometer: boolean }): ReactElement {
  const { control, setValue } = useFormContext<IntakeValues>();
  const customerId = useWatch({ control, name: 'customerId' });
  const [customerSearchText, setCustomerSearchText] = useState('');

  function selectCustomer(id: string | null, searchText = ''): void {
    setCustomerSearchText(searchText);
    setValue('vehicleId', null);
    setValue('customerId', id);
  }

  return (
    <>
      <LocationField />
      {customerId ? (
        <ExistingCustomerSections
          customerId={customerId}
          searchText={customerSearchText}
          hasOdometer={hasOdometer}
          onClearCustomer={() => selectCustomer(null)}
        />
      ) : (
        <NewCustomerSections hasOdometer={hasOdometer} onSelectCustomer={selectCustomer} />
      )}
    </>
  );
}
