import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCustomerVehicle } from '@/api/customer-vehicles';
import { useTransferVehicle } from '@/api/merges';
import type { Vehicle } from '@/api/schema.generated';
import { OpenJobWarning } from '@/components/intake/open-job-warning';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';
import { CustomerPicker } from './customer-picker';
import { ExistingBuyerSheet, NewBuyerSheet } from './transfer-sheets';

export function TransferVehicleScreen({
  route,
}: StaticScreenProps<{ customerId: string; vehicleId: string }>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const navigation = useNavigation();
  const { query, customer: seller, vehicle } = useCustomerVehicle(customerId, vehicleId);
  const transferVehicle = useTransferVehicle(customerId, vehicleId);
  // A null `id` selects a new customer.
  const [buyer, setBuyer] = useState<{ id: string | null } | null>(null);
  const subtitle = vehicle && joinDetails(formatVehicleName(vehicle), vehicle.plate);

  function openBuyerVehicle({ id, garageCustomerId }: Vehicle): void {
    showSuccessToast('Vehicle transferred');
    navigation.dispatch(
      StackActions.popTo('GarageVehicle', { customerId: garageCustomerId, vehicleId: id }),
    );
  }

  function renderSheet(sellerName: string, buyerId: string | null): ReactElement {
    const sheetProps = {
      sellerName,
      subtitle,
      onSubmit: transferVehicle,
      onSuccess: openBuyerVehicle,
      onClose: () => setBuyer(null),
    };
    return buyerId ? (
      <ExistingBuyerSheet {...sheetProps} buyerId={buyerId} />
    ) : (
      <NewBuyerSheet {...sheetProps} onSelectExisting={(id) => setBuyer({ id })} />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Transfer vehicle" subtitle={subtitle} />}>
      <QueryState query={query}>
        {() => (
          <>
            <CustomerPicker
              excludedCustomerId={customerId}
              header={
                <>
                  <OpenJobWarning
                    customerId={customerId}
                    vehicleId={vehicleId}
                    message="Finish or cancel this job before you transfer the vehicle."
                  />
                  <Section
                    title="Who bought it?"
                    action={{ label: 'New customer', onPress: () => setBuyer({ id: null }) }}
                  />
                </>
              }
              emptyMessage="Add the buyer as a new customer."
              onSelect={setBuyer}
            />
            {seller && buyer && renderSheet(seller.name, buyer.id)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
