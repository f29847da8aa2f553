import type { ReactElement } from 'react';
import { VehicleFields } from '@/components/vehicles/vehicle-fields';
import { KnownPlateWarning } from './known-plate-warning';
import { ModelSuggestions } from './model-suggestions';

/** `VehicleFields` with the hints that come from the garage's own vehicles. */
export function NewVehicleFields({
  hasOdometer,
  isCustomerFixed,
}: {
  hasOdometer: boolean;
  isCustomerFixed?: boolean;
}): ReactElement {
  return (
    <VehicleFields
      hasOdometer={hasOdometer}
      plateWarning={<KnownPlateWarning isCustomerFixed={isCustomerFixed} />}
      modelSuggestions={<ModelSuggestions />}
    />
  );
}
