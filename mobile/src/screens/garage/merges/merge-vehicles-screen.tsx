import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerVehicle } from '@/api/customer-vehicles';
import { useMergeVehicles } from '@/api/merges';
import type { Vehicle } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { CustomerVehicleList } from '@/components/vehicles/customer-vehicle-list';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { VehicleRow } from '@/components/vehicles/vehicle-row';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';

export function MergeVehiclesScreen({
  route,
}: StaticScreenProps<{ customerId: string; vehicleId: string }>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const { query, customer, vehicle } = useCustomerVehicle(customerId, vehicleId);
  const mergeVehicles = useMergeVehicles(customerId, vehicleId);

  async function confirmMerge(duplicate: Vehicle): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Merge ${duplicate.plate} into ${vehicle?.plate ?? 'this vehicle'}?`,
      message: `The jobs, bookings and readings of the ${formatVehicleName(duplicate)} move over, and it leaves the list. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      await mergeVehicles(duplicate.id);
      showSuccessToast('Vehicles merged');
      navigation.goBack();
    }
  }

  function renderCandidates(vehicles: Vehicle[]): ReactElement | null {
    const candidates = vehicles.filter(({ id }) => id !== vehicleId);
    return candidates.length === 0 ? null : (
      <ListCard>
        {candidates.map((candidate) => (
          <VehicleRow
            key={candidate.id}
            vehicle={candidate}
            onPress={() => confirmMerge(candidate)}
          />
        ))}
      </ListCard>
    );
  }

  const subtitle = vehicle && joinDetails(formatVehicleName(vehicle), vehicle.plate);
  return (
    <Screen header={<ScreenHeader title="Merge vehicles" subtitle={subtitle} />}>
      <QueryState query={query}>
        {() =>
          customer && (
            <ScrollContent>
              {customer.vehicleCount <= 1 ? (
                <StateMessage
                  drawing={<VehicleDrawing vehicle={vehicle} width={180} />}
                  title={`${customer.name} has no other vehicle`}
                  message="If it’s also listed under someone else, merge the two customers or transfer the vehicle."
                />
              ) : (
                <Section
                  title="Which one is the same vehicle?"
                  subtitle="Its history moves to the vehicle named above."
                >
                  <CustomerVehicleList customer={customer}>{renderCandidates}</CustomerVehicleList>
                </Section>
              )}
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
