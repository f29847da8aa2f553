import { type ReactElement, useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useAllPages } from '@/api/use-all-pages';
import { useCreateOwnVehicle, useOwnVehicles } from '@/api/vehicles';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { VehicleFields } from '@/components/vehicles/vehicle-fields';
import {
  BLANK_VEHICLE,
  vehicleSchema,
  type VehicleValues,
} from '@/components/vehicles/vehicle-schema';
import { getDeviceCountryCode } from '@/lib/locale';
import { formatVehicleName, getDefaultOdometerUnit } from '@/lib/vehicles';
import type { BookingValues } from './booking-schema';
import { ChoiceRow, DRAWING_WIDTH } from './choice-row';

interface VehicleChoiceProps {
  /** Prefills the form of a new vehicle. */
  initialValues?: Partial<VehicleValues>;
}

interface NewVehicleSheetProps extends VehicleChoiceProps {
  onCreate: (vehicleId: string) => void;
  onClose: () => void;
}

function NewVehicleSheet({ initialValues, onCreate, onClose }: NewVehicleSheetProps): ReactElement {
  const createVehicle = useCreateOwnVehicle();
  const form = useAppForm({
    schema: vehicleSchema,
    defaultValues: {
      ...BLANK_VEHICLE,
      odometerUnit: getDefaultOdometerUnit(getDeviceCountryCode()),
      ...initialValues,
    },
    onSubmit: createVehicle,
    onSuccess({ id }) {
      onCreate(id);
      onClose();
    },
  });
  return (
    <FormSheet title="Add a vehicle" form={form} submitLabel="Save vehicle" onClose={onClose}>
      <FormProvider {...form}>
        <VehicleFields hasOdometer />
      </FormProvider>
    </FormSheet>
  );
}

export function VehicleChoice({ initialValues }: VehicleChoiceProps): ReactElement {
  const { data: vehicles = [] } = useAllPages(useOwnVehicles());
  const { field, fieldState } = useController<BookingValues>({ name: 'vehicleId' });
  const [isAddingVehicle, setIsAddingVehicle] = useState(false);
  const newVehicleItem = {
    title: 'Add a vehicle',
    icon: 'plus' as const,
    onPress: () => setIsAddingVehicle(true),
  };
  const vehicleItems = vehicles.map((vehicle) => ({
    title: formatVehicleName(vehicle),
    subtitle: vehicle.plate,
    icon: 'car' as const,
    isSelected: vehicle.id === field.value,
    onPress: () => field.onChange(vehicle.id),
  }));
  const selectedVehicle = vehicles.find(({ id }) => id === field.value);
  const hasVehicles = vehicles.length > 0;
  return (
    <>
      <ChoiceRow
        prompt={hasVehicles ? 'Choose a vehicle' : newVehicleItem.title}
        icon="car"
        drawing={
          selectedVehicle && <VehicleDrawing vehicle={selectedVehicle} width={DRAWING_WIDTH} />
        }
        items={[...vehicleItems, newVehicleItem]}
        errorMessage={fieldState.error?.message}
        onPress={hasVehicles ? undefined : newVehicleItem.onPress}
      />
      {isAddingVehicle && (
        <NewVehicleSheet
          initialValues={initialValues}
          onCreate={field.onChange}
          onClose={() => setIsAddingVehicle(false)}
        />
      )}
    </>
  );
}
