import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createStore } from 'zustand';
import { createApiClient } from '@/api/client';
import { restoreOffsetRules } from '@/api/time-zone-offsets';
import type { AppServices } from '@/platform/app-services';
import type { Session, SessionStore } from '@/stores/session-store';
import { type CacheEntries, deleteCache, restoreCache, saveCache } from './cache-storage';
import { CommandQueue } from './command-queue';

const SAVE_DELAY_MS = 1000;

/** Opens the query cache and the command queue of each session's user, and closes them after it. */
export class OfflineStorage {
  /** `isRestored` is false until the stored session and its cache have been read. */
  readonly store = createStore<{ queue: CommandQueue | null; isRestored: boolean }>(() => ({
    queue: null,
    isRestored: false,
  }));
  private unsubscribeFromCache?: () => void;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: AppServices,
    private readonly queryClient: QueryClient,
    private readonly sessionStore: SessionStore,
  ) {
    sessionStore.subscribe(({ session, isRestored }, previousState) => {
      if (isRestored && (session !== previousState.session || !previousState.isRestored)) {
        this.close();
        (session ? this.openSession(session) : this.clearCache())
          .catch(console.error)
          .finally(() => this.store.setState({ isRestored: true }));
      }
    });
  }

  close(): void {
    this.unsubscribeFromCache?.();
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    this.store.getState().queue?.close();
    this.store.setState({ queue: null });
  }

  private async openSession(session: Session): Promise<void> {
    const { services, queryClient, sessionStore } = this;
    const api = createApiClient(services, sessionStore, { fixedSession: session });
    const queue = new CommandQueue({ api, session, sessionStore, services, queryClient });
    this.store.setState({ queue });
    const cacheEntries: CacheEntries = new Map();
    this.unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated') {
        this.scheduleSave(session.userId, cacheEntries);
      }
    });
    await Promise.all([
      restoreCache(queryClient, session.userId, services.cacheVersion, cacheEntries),
      restoreOffsetRules(),
      queue.open(),
    ]);
  }

  private async clearCache(): Promise<void> {
    this.queryClient.clear();
    await Promise.all([deleteCache(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  }

  private scheduleSave(userId: string, entries: CacheEntries): void {
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = undefined;
      saveCache(this.queryClient, userId, this.services.cacheVersion, entries).catch(console.error);
    }, SAVE_DELAY_MS);
  }
}
