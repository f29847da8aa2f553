import { use } from 'react';
import { GarageContext, UserContext } from '@/context/account-context';

type HomeRouteName = 'SignIn' | 'GarageSetup' | 'GarageTabs' | 'OwnerTabs';

/** The route at the bottom of the stack. */
export function useHomeRouteName(): HomeRouteName {
  const user = use(UserContext);
  if (!user) {
    return 'SignIn';
  }
  if (user.staff) {
    return 'GarageTabs';
  }
  return user.role === 'garage' ? 'GarageSetup' : 'OwnerTabs';
}

export function useIsSignedOut(): boolean {
  return useHomeRouteName() === 'SignIn';
}

export function useIsInGarageSetup(): boolean {
  return useHomeRouteName() === 'GarageSetup';
}

export function useIsInGarageArea(): boolean {
  return useHomeRouteName() === 'GarageTabs';
}

export function useIsInOwnerArea(): boolean {
  return useHomeRouteName() === 'OwnerTabs';
}

export function useIsSignedIn(): boolean {
  return use(UserContext) !== null;
}

export function useIsStaff(): boolean {
  return use(GarageContext) !== null;
}
