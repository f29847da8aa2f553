import { useNavigation } from '@react-navigation/native';
import { useDeleteCustomerOrVehicle, useSetArchiveState } from '@/api/archive';
import type { Customer, Vehicle } from '@/api/schema.generated';
import type { MenuItem } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { showSuccessToast } from '@/lib/toasts';

/** Archive or Restore, and Delete, for `vehicle`, or for `customer` when `vehicle` is absent. */
export function useArchiveMenuItems(customer: Customer, vehicle?: Vehicle): MenuItem[] {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const setArchiveState = useSetArchiveState(customer.id, vehicle?.id);
  const deleteRecord = useDeleteCustomerOrVehicle(customer.id, vehicle?.id);
  const { isArchived } = vehicle ?? customer;
  const recordType = vehicle ? 'vehicle' : 'customer';
  const recordName = vehicle?.plate ?? customer.name;

  async function toggleArchiveState(): Promise<void> {
    await setArchiveState({ isArchived: !isArchived });
    showSuccessToast(`${recordName} ${isArchived ? 'restored' : 'archived'}`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${recordName}?`,
      message: vehicle
        ? 'Any imported history is deleted too. This can’t be undone.'
        : 'Their vehicles and any imported history are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteRecord();
      showSuccessToast(`${recordName} deleted`);
      navigation.goBack();
    }
  }

  return [
    {
      title: `${isArchived ? 'Restore' : 'Archive'} ${recordType}`,
      subtitle: isArchived ? undefined : 'Leaves your lists and keeps the history',
      icon: isArchived ? 'rotate-left' : 'box-archive',
      onPress: toggleArchiveState,
    },
    {
      title: `Delete ${recordType}`,
      subtitle: 'Only without jobs or bookings',
      icon: 'trash-can',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
