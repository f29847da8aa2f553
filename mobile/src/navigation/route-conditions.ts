import { use } from 'react';
import { useStore } from 'zustand';
import { GarageContext, UserContext } from '@/context/account-context';
import { useAppRuntime } from '@/context/app-runtime';

type HomeRouteName = 'Welcome' | 'SignIn' | 'GarageSetup' | 'GarageTabs' | 'OwnerTabs';

/** The route at the bottom of the stack. */
export function useHomeRouteName(): HomeRouteName {
  const user = use(UserContext);
  const { preferencesStore, sessionStore } = useAppRuntime();
  const hasSignedIn = useStore(sessionStore, (state) => state.hasSignedIn);
  const isInOwnerArea = useStore(
    preferencesStore,
    (state) => user && state[user.id]?.isInOwnerArea,
  );
  if (!user) {
    return hasSignedIn ? 'SignIn' : 'Welcome';
  }
  if (isInOwnerArea) {
    return 'OwnerTabs';
  }
  if (user.staff) {
    return 'GarageTabs';
  }
  return user.role === 'garage' ? 'GarageSetup' : 'OwnerTabs';
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useIsFirstRun(): boolean {
  return useHomeRouteName() === 'Welcome';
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

export function useIsOwnerWithoutGarage(): boolean {
  const user = use(UserContext);
  return user?.role === 'owner' && !user.staff;
}

export function useIsSignedIn(): boolean {
  return use(UserContext) !== null;
}

export function useIsStaff(): boolean {
  return use(GarageContext) !== null;
}

/** Unlike `useIsAdmin`, a route condition also runs while the user is signed out. */
export function useHasAdminSession(): boolean {
  return use(UserContext)?.staff?.role === 'admin';
}
