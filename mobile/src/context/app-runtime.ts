import { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { type ApiClient, createApiClient } from '@/api/client';
import type { AppServices } from '@/platform/app-services';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferences-store';
import { createSessionStore, type Session, type SessionStore } from '@/stores/session-store';
import { useRequiredContext } from './required-context';

/** The app's stateful objects. No module holds state, so each test gets its own. */
export interface AppRuntime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const sessionStore = createSessionStore(services.tokenStorage);
  sessionStore.subscribe(({ session }, previousState) => {
    if (previousState.session && !session) {
      queryClient.clear();
    }
  });
  return {
    services,
    api: createApiClient(services, sessionStore),
    queryClient,
    sessionStore,
    preferencesStore: createPreferencesStore(),
  };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}

export function useSession(): Session | null {
  return useStore(useAppRuntime().sessionStore, (state) => state.session);
}
