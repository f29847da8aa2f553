import { useStore } from 'zustand';
import { useCurrentUser } from '@/context/account-context';
import { useAppRuntime } from '@/context/app-runtime';
import type { Preferences } from '@/stores/preferences-store';

/** The signed-in user's settings on this device. */
export function usePreferences(): [Preferences, (update: Preferences) => void] {
  const { preferencesStore } = useAppRuntime();
  const userId = useCurrentUser().id;
  const preferences = useStore(preferencesStore, (state) => state[userId]);

  function updatePreferences(update: Preferences): void {
    preferencesStore.setState((state) => ({ [userId]: { ...state[userId], ...update } }));
  }

  return [preferences ?? {}, updatePreferences];
}
