import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { MenuItems } from '@/components/ui/menu-sheet';
import { useCurrentGarage, useCurrentUser } from '@/context/account-context';

/** Each `title` is also a route name. */
const DESTINATIONS = [
  { title: 'Settings', subtitle: 'Business, locations, import and export', icon: 'gear' },
  { title: 'Services', subtitle: 'The work that you offer, with its rates', icon: 'wrench' },
  { title: 'Staff', subtitle: 'Invites, roles and access', icon: 'user-group' },
  { title: 'Profile', subtitle: 'Your details, password and sign-out', icon: 'user' },
] as const;

/** The menu of an admin's avatar. */
export function AccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const garage = useCurrentGarage();
  const items = DESTINATIONS.map((destination) => ({
    ...destination,
    onPress: () => navigation.navigate(destination.title),
  }));
  return (
    <BottomSheet title={user.name} subtitle={garage.name} onClose={onClose}>
      <MenuItems items={items} onClose={onClose} />
    </BottomSheet>
  );
}
