import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findCachedVehicle } from '@/api/customer-vehicles';
import type { OdometerUnit } from '@/api/schema.generated';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { getDefaultOdometerUnit } from '@/lib/vehicles';
import type { IntakeValues } from './intake-schema';

/** Sets a new vehicle's `odometerUnit` to the default of the country of `locationId`. */
export function useDefaultOdometerUnit(
  locationId: string | undefined,
  setValue: (name: 'odometerUnit', unit: OdometerUnit) => void,
): void {
  const garageCountryCode = useGarageCountryCode();
  const location = useGarageLocation(locationId);
  const unit = getDefaultOdometerUnit(location?.countryCode ?? garageCountryCode);
  useEffect(() => setValue('odometerUnit', unit), [unit, setValue]);
}

/** `useOdometerCheck` for the selected vehicle, which the form has loaded with its customer. */
export function useIntakeOdometerCheck(): (values: IntakeValues) => Promise<boolean> {
  const queryClient = useQueryClient();
  const confirmReading = useOdometerCheck();
  return ({ customerId, vehicleId, odometer }) => {
    const vehicle = customerId ? findCachedVehicle(queryClient, customerId, vehicleId) : undefined;
    return confirmReading(odometer, vehicle);
  };
}
