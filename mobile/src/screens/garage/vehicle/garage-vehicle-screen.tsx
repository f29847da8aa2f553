import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerVehicle } from '@/api/customer-vehicles';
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
  const { query, customer, vehicle } = useCustomerVehicle(customerId, vehicleId);
  const header = (
    <ScreenHeader
      title={vehicle ? formatVehicleName(vehicle) : 'Vehicle'}
      subtitle={customer?.name}
      actions={
        customer && vehicle && <VehicleHeaderActions customer={customer} vehicle={vehicle} />
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {() =>
          customer && vehicle ? (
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
