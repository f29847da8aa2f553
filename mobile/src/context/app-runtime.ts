import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { type ApiClient, createApiClient } from '@/api/client';
import type { LiveConnection } from '@/api/live-connection';
import { createQueryClient } from '@/api/query-client';
import type { LiveResource } from '@/api/schema.generated';
import { createOffsetRulesMiddleware } from '@/api/time-zone-offsets';
import { OfflineStorage } from '@/offline/offline-storage';
import type { AppServices } from '@/platform/app-services';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferences-store';
import { createSessionStore, type Session, type SessionStore } from '@/stores/session-store';
import { useRequiredContext } from './required-context';

type LiveEvent = { resource: LiveResource; ids: string[] } | null;

/** The app's stateful objects. No module holds a user's state, so each test gets its own. */
export interface AppRuntime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  liveConnections: Set<LiveConnection>;
  /** The latest batch of changes that the server reported. */
  liveEventStore: StoreApi<LiveEvent>;
  offlineStorage: OfflineStorage;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const liveConnections = new Set<LiveConnection>();
  const queryClient = createQueryClient(liveConnections);
  const sessionStore = createSessionStore(services.tokenStorage);
  const api = createApiClient(services, sessionStore);
  api.use(createOffsetRulesMiddleware(createApiClient(services, sessionStore)));
  return {
    services,
    api,
    queryClient,
    sessionStore,
    preferencesStore: createPreferencesStore(),
    liveConnections,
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
