import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { useMergeOwnVehicles } from '@/api/vehicles';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';

interface MergeVehicleSheetProps {
  vehicle: Vehicle;
  otherVehicles: Vehicle[];
  onClose: () => void;
}

export function MergeVehicleSheet({
  vehicle,
  otherVehicles,
  onClose,
}: MergeVehicleSheetProps): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const mergeVehicles = useMergeOwnVehicles(vehicle.id);

  async function mergeIfConfirmed(duplicate: Vehicle): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Merge ${duplicate.plate} into ${vehicle.plate}?`,
      message: `The ${formatVehicleName(duplicate)} (${duplicate.plate}) leaves your list. Its history, reminders, repairs and bookings move to this vehicle. This cannot be undone.`,
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      await mergeVehicles(duplicate.id);
      showSuccessToast('Vehicles merged');
    }
  }

  return (
    <MenuSheet
      title="Which one is the same vehicle?"
      items={otherVehicles.map((duplicate) => ({
        title: formatVehicleName(duplicate),
        subtitle: duplicate.plate,
        icon: 'car',
        onPress: () => mergeIfConfirmed(duplicate),
      }))}
      onClose={onClose}
    />
  );
}
