import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateOwnVehicle, useOwnVehicle, useUpdateOwnVehicle } from '@/api/vehicles';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { VehicleForm } from '@/components/vehicles/vehicle-form';

export function NewVehicleScreen(): ReactElement {
  const createVehicle = useCreateOwnVehicle();
  return (
    <Screen header={<ScreenHeader title="Add a vehicle" />}>
      <VehicleForm onSubmit={createVehicle} />
    </Screen>
  );
}

export function EditVehicleScreen({
  route,
}: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  const query = useOwnVehicle(route.params.vehicleId);
  const updateVehicle = useUpdateOwnVehicle(route.params.vehicleId);
  return (
    <Screen header={<ScreenHeader title="Edit vehicle" />}>
      <QueryState query={query} shape="form">
        {(vehicle) => <VehicleForm vehicle={vehicle} onSubmit={updateVehicle} />}
      </QueryState>
    </Screen>
  );
}
