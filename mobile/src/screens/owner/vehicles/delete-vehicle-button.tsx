import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { useDeleteOwnVehicle } from '@/api/vehicles';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';

export function DeleteVehicleButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const deleteVehicle = useDeleteOwnVehicle(vehicle.id);

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete your ${formatVehicleName(vehicle)}?`,
      message:
        'Its history and reminders leave your account, and its upcoming bookings are cancelled. Garages keep their own records.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteVehicle();
      showSuccessToast('Vehicle deleted');
      navigation.goBack();
    }
  }

  return (
    <Button label="Delete vehicle" icon="trash-2" variant="danger" onPress={deleteIfConfirmed} />
  );
}
