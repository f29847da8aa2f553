import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomer } from '@/api/customers';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { formatVehicleName } from '@/lib/vehicles';
import { VehicleHeaderActions } from './vehicle-header-actions';
import { VehicleOverview } from './vehicle-overview';

export function GarageVehicleScreen({
  route,
}: StaticScreenProps<{ customerId: string; vehicleId: string }>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const navigation = useNavigation();
  const query = useCustomer(customerId);
  const vehicle = query.data?.vehicles.find(({ id }) => id === vehicleId);
  const header = (
    <ScreenHeader
      title={vehicle ? formatVehicleName(vehicle) : 'Vehicle'}
      subtitle={query.data?.name}
      actions={
        query.data && vehicle && <VehicleHeaderActions customer={query.data} vehicle={vehicle} />
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {(customer) =>
          vehicle ? (
            <VehicleOverview customer={customer} vehicle={vehicle} />
          ) : (
            <StateMessage
              drawing={<VehicleDrawing width={180} />}
              title="This vehicle is no longer here"
              message="It was merged with another vehicle, or deleted."
              action={{
                label: 'View customer',
                variant: 'secondary',
                onPress: () => navigation.navigate('Customer', { customerId }),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
