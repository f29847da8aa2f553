import { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { type ApiClient, createApiClient } from '@/api/client';
import type { LiveResource } from '@/api/schema.generated';
import { createOffsetRulesMiddleware } from '@/api/time-zone-offsets';
import { OfflineStorage } from '@/offline/offline-storage';
import type { AppServices } from '@/platform/app-services';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferences-store';
import { createSessionStore, type Session, type SessionStore } from '@/stores/session-store';
import { useRequiredContext } from './required-context';

/** The `gcTime` of inactive queries, which limits their offline availability. */
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

type LiveEvent = { resource: LiveResource; id: string } | null;

/** The app's stateful objects. No module holds a user's state, so each test gets its own. */
export interface AppRuntime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  /** The latest change that the server reported. */
  liveEventStore: StoreApi<LiveEvent>;
  offlineStorage: OfflineStorage;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: CACHE_LIFETIME_MS } },
  });
  const sessionStore = createSessionStore(services.tokenStorage);
  const api = createApiClient(services, sessionStore);
  api.use(createOffsetRulesMiddleware(createApiClient(services, sessionStore)));
  return {
    services,
    api,
    queryClient,
    sessionStore,
    preferencesStore: createPreferencesStore(),
    liveEventStore: createStore<LiveEvent>(() => null),
    offlineStorage: new OfflineStorage(services, queryClient, sessionStore),
  };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}

export function useSession(): Session | null {
  return useStore(useAppRuntime().sessionStore, (state) => state.session);
}
