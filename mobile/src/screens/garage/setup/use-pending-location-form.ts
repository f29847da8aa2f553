import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsAdmin } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';

/**
 * Opens the location form once, if Garage Setup requested it. Setup cannot navigate there, because
 * creating the garage rebuilds the navigation stack.
 */
export function usePendingLocationForm(): void {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [{ isLocationFormPending }, updatePreferences] = usePreferences();
  const openLocationForm = useEffectEvent(() => {
    updatePreferences({ isLocationFormPending: false });
    navigation.navigate('NewLocation');
  });
  useEffect(() => {
    if (isLocationFormPending && isAdmin) {
      openLocationForm();
    }
  }, [isLocationFormPending, isAdmin]);
}
