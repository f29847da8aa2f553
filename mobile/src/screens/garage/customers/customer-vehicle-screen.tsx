import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerVehicle } from '@/api/customer-vehicles';
import { useSaveCustomerVehicle } from '@/api/customers';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { VehicleForm } from '@/components/vehicles/vehicle-form';
import { useGarageCountryCode } from '@/hooks/use-selected-location';

export function CustomerVehicleScreen({
  route,
}: StaticScreenProps<{ customerId: string; vehicleId?: string }>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const { query, customer, vehicle } = useCustomerVehicle(customerId, vehicleId);
  const countryCode = useGarageCountryCode();
  const saveVehicle = useSaveCustomerVehicle(customerId, vehicleId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={vehicleId ? 'Edit vehicle' : 'Add a vehicle'}
          subtitle={customer?.name}
        />
      }
    >
      <QueryState query={query} shape="form">
        {() => (
          <VehicleForm
            vehicle={vehicle}
            countryCode={countryCode}
            hasStaffNote
            onSubmit={saveVehicle}
          />
        )}
      </QueryState>
    </Screen>
  );
}
