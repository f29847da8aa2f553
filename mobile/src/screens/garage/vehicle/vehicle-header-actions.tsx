import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Customer } from '@/api/schema.generated';
import { useArchiveMenuItems } from '@/components/customers/use-archive-menu-items';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { useIsAdmin } from '@/context/account-context';
import { formatVehicleName } from '@/lib/vehicles';

interface VehicleHeaderActionsProps {
  customer: Customer;
  vehicle: Customer['vehicles'][number];
}

export function VehicleHeaderActions({
  customer,
  vehicle,
}: VehicleHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const archiveMenuItems = useArchiveMenuItems(customer, vehicle);
  const params = { customerId: customer.id, vehicleId: vehicle.id };

  const menuItems: MenuEntry[] = [
    !vehicle.isArchived && {
      title: 'New quote',
      icon: 'file-invoice-dollar',
      onPress: () => navigation.navigate('NewQuote', params),
    },
    {
      title: 'View customer',
      icon: 'user',
      onPress: () => navigation.navigate('Customer', { customerId: customer.id }),
    },
    {
      title: 'Transfer to a new owner',
      subtitle: 'When it has been sold',
      icon: 'right-left',
      onPress: () => navigation.navigate('TransferVehicle', params),
    },
    isAdmin &&
      customer.vehicleCount > 1 && {
        title: 'Merge with a duplicate',
        icon: 'code-merge',
        onPress: () => navigation.navigate('MergeVehicles', params),
      },
    ...archiveMenuItems,
  ];

  return (
    <>
      <IconButton
        icon="edit-2"
        label="Edit vehicle"
        onPress={() => navigation.navigate('CustomerVehicle', params)}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet
          title={formatVehicleName(vehicle)}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
