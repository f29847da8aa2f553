import { use } from 'react';
import { UserContext } from '@/context/account-context';
import { BusinessDetailsScreen } from '@/screens/garage/settings/business-details-screen';
import { ServicesScreen } from '@/screens/garage/settings/services-screen';
import { SettingsScreen } from '@/screens/garage/settings/settings-screen';

/** Unlike `useIsAdmin`, a route condition also runs while the user is signed out. */
function useHasAdminSession(): boolean {
  return use(UserContext)?.staff?.role === 'admin';
}

export const settingsRoutes = {
  Settings: { if: useHasAdminSession, screen: SettingsScreen, linking: 'settings' },
  BusinessDetails: {
    if: useHasAdminSession,
    screen: BusinessDetailsScreen,
    linking: 'settings/business',
  },
  Services: { if: useHasAdminSession, screen: ServicesScreen, linking: 'settings/services' },
};
