import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { LocationField } from '@/components/garage/location-field';
import { ExistingCustomerSections } from './existing-customer-sections';
import type { IntakeValues } from './intake-schema';
import { NewCustomerSections } from './new-customer-sections';

interface IntakeFieldsProps {
  hasOdometer: boolean;
  isLocationFixed?: boolean;
  /** Replaces `NewVehicleFields`. */
  newVehicleFields?: ReactElement;
}

/** The location, customer and vehicle of a new job, booking or quote. */
export function IntakeFields({ isLocationFixed, ...props }: IntakeFieldsProps): ReactElement {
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
      {!isLocationFixed && <LocationField />}
      {customerId ? (
        <ExistingCustomerSections
          customerId={customerId}
          searchText={customerSearchText}
          {...props}
          onClearCustomer={() => selectCustomer(null)}
        />
      ) : (
        <NewCustomerSections {...props} onSelectCustomer={selectCustomer} />
      )}
    </>
  );
}
