import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCustomer } from '@/api/customers';
import type { Vehicle } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-fields';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { InitialsTile } from '@/components/ui/tiles';
import { VehicleFields } from '@/components/vehicles/vehicle-form';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';
import type { JobValues } from './job-schema';
import { selectVehicle } from './select-vehicle';

function VehicleChoice({
  vehicles,
  searchText,
}: {
  vehicles: Vehicle[];
  searchText: string;
}): ReactElement {
  const { control, setValue, getValues } = useFormContext<JobValues>();
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const options = vehicles.map(({ id, model, plate }) => ({
    value: id,
    label: joinDetails(model, plate),
  }));

  const preselectVehicle = useEffectEvent(() => {
    const match = selectVehicle(vehicles, getValues('plate'), searchText);
    setValue('vehicleId', vehicleId ?? match?.id ?? null);
  });
  useEffect(() => preselectVehicle(), []);

  return (
    <>
      {vehicles.length > 0 && (
        <ChipsField
          control={control}
          name="vehicleId"
          label="Vehicle"
          options={[...options, { value: null, label: 'Another vehicle' }]}
        />
      )}
      {vehicle ? (
        <TextField
          control={control}
          name="odometer"
          label="Odometer"
          kind="integer"
          unit={vehicle.odometerUnit}
          hint={
            vehicle.odometer === null
              ? undefined
              : `Last reading: ${formatDistance(vehicle.odometer, vehicle.odometerUnit)}`
          }
        />
      ) : (
        <VehicleFields />
      )}
    </>
  );
}

interface ExistingCustomerSectionsProps {
  customerId: string;
  /** The search that found the customer, which may be part of a plate. */
  searchText: string;
  onClearCustomer: () => void;
}

export function ExistingCustomerSections({
  customerId,
  searchText,
  onClearCustomer,
}: ExistingCustomerSectionsProps): ReactElement {
  const query = useCustomer(customerId);
  return (
    <QueryState query={query} isInline>
      {({ name, phone, vehicles }) => (
        <>
          <ListCard>
            <ListRow
              title={name}
              subtitle={formatPhone(phone)}
              leading={<InitialsTile name={name} />}
              control={
                <Button
                  label="Change"
                  accessibilityLabel="Change customer"
                  variant="secondary"
                  isCompact
                  onPress={onClearCustomer}
                />
              }
            />
          </ListCard>
          <VehicleChoice vehicles={vehicles} searchText={searchText} />
        </>
      )}
    </QueryState>
  );
}
