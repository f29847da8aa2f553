import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCustomer } from '@/api/customers';
import type { Vehicle } from '@/api/schema.generated';
import { formatOptionalPhone } from '@/components/customers/contact-rules';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { InitialsTile } from '@/components/ui/tiles';
import { VehicleFields } from '@/components/vehicles/vehicle-fields';
import { findDefaultVehicle } from './find-default-vehicle';
import type { IntakeValues } from './intake-schema';
import { OdometerField } from './odometer-field';
import { VehicleOptions } from './vehicle-options';

function VehicleChoice({
  vehicles,
  searchText,
  hasOdometer,
}: {
  vehicles: Vehicle[];
  searchText: string;
  hasOdometer: boolean;
}): ReactElement {
  const { control, setValue, getValues } = useFormContext<IntakeValues>();
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const vehicle = vehicles.find(({ id }) => id === vehicleId);

  const preselectVehicle = useEffectEvent(() => {
    const match = findDefaultVehicle(vehicles, getValues('plate'), searchText);
    setValue('vehicleId', vehicleId ?? match?.id ?? null);
  });
  useEffect(() => preselectVehicle(), []);

  return (
    <>
      {vehicles.length > 0 && <VehicleOptions vehicles={vehicles} />}
      {!vehicle && <VehicleFields hasOdometer={hasOdometer} />}
      {vehicle && hasOdometer && <OdometerField vehicle={vehicle} />}
    </>
  );
}

interface ExistingCustomerSectionsProps {
  customerId: string;
  /** The search that found the customer, which may be part of a plate. */
  searchText: string;
  hasOdometer: boolean;
  /** Absent when the customer is fixed. */
  onClearCustomer?: () => void;
}

export function ExistingCustomerSections({
  customerId,
  searchText,
  hasOdometer,
  onClearCustomer,
}: ExistingCustomerSectionsProps): ReactElement {
  const query = useCustomer(customerId);
  return (
    <QueryState query={query} isInline>
      {({ name, phone, alternatePhone, vehicles }) => (
        <>
          <ListCard>
            <ListRow
              title={name}
              subtitle={formatOptionalPhone(phone ?? alternatePhone)}
              leading={<InitialsTile name={name} />}
              control={
                onClearCustomer && (
                  <Button
                    label="Change"
                    accessibilityLabel="Change customer"
                    variant="secondary"
                    isCompact
                    onPress={onClearCustomer}
                  />
                )
              }
            />
          </ListCard>
          <VehicleChoice vehicles={vehicles} searchText={searchText} hasOdometer={hasOdometer} />
        </>
      )}
    </QueryState>
  );
}
