import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { hasMoreVehicles, useCustomerVehicles } from '@/api/customer-vehicles';
import type { Customer } from '@/api/schema.generated';
import { getDefaultVehicleId, UNSELECTED_VEHICLE_ID } from './default-vehicle';
import type { IntakeValues } from './intake-schema';

/**
 * Sets the form's `vehicleId`, unless it has one. For a customer with several pages of vehicles, it
 * stays unselected until the server has searched them. A cached `customer` can lack the vehicles that
 * its refetch returns, so their arrival repeats the selection unless a plate was typed meanwhile.
 */
export function useDefaultVehicle(
  customer: Customer,
  searchText: string,
  isChoiceRequired = false,
): void {
  const { setValue, getValues } = useFormContext<IntakeValues>();
  const [typedPlate] = useState(() => getValues('plate'));
  const isPaged = hasMoreVehicles(customer);
  const { data: matches, isFetching } = useCustomerVehicles(
    customer,
    { search: typedPlate || searchText || undefined, isArchived: 'false' },
    isPaged,
  );
  const hasVehicles = customer.activeVehicleCount > 0;
  const isDefaultDisabled = isChoiceRequired && hasVehicles;
  const isSearchComplete = isPaged && matches !== undefined && !isFetching;

  const initializeSelection = useEffectEvent(() => {
    if (getValues('plate') !== typedPlate) {
      return;
    }
    const defaultVehicleId =
      isDefaultDisabled || isPaged
        ? UNSELECTED_VEHICLE_ID
        : getDefaultVehicleId(customer, customer.vehicles, typedPlate, searchText);
    setValue('vehicleId', getValues('vehicleId') ?? defaultVehicleId);
  });
  useEffect(() => initializeSelection(), [hasVehicles]);

  const selectMatch = useEffectEvent(() => {
    if (matches && !isDefaultDisabled && getValues('vehicleId') === UNSELECTED_VEHICLE_ID) {
      setValue('vehicleId', getDefaultVehicleId(customer, matches, typedPlate, searchText));
    }
  });
  useEffect(() => {
    if (isSearchComplete) {
      selectMatch();
    }
  }, [isSearchComplete]);
}
