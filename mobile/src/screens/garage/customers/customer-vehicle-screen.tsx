import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomer, useSaveCustomerVehicle } from '@/api/customers';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { VehicleForm } from '@/components/vehicles/vehicle-form';
import { useGarageCountryCode } from '@/hooks/use-selected-location';

export function CustomerVehicleScreen({
  route,
}: StaticScreenProps<{ customerId: string; vehicleId?: string }>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const query = useCustomer(customerId);
  const countryCode = useGarageCountryCode();
  const saveVehicle = useSaveCustomerVehicle(customerId, vehicleId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={vehicleId ? 'Edit vehicle' : 'Add a vehicle'}
          subtitle={query.data?.name}
        />
      }
    >
      <QueryState query={query} shape="form">
        {({ vehicles }) => (
          <VehicleForm
            vehicle={vehicles.find(({ id }) => id === vehicleId)}
            countryCode={countryCode}
            hasStaffNote
            onSubmit={saveVehicle}
          />
        )}
      </QueryState>
    </Screen>
  );
}
