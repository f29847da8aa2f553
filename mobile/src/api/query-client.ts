import { type QueryKey, QueryClient } from '@tanstack/react-query';
import { isRejection } from './api-error';
import type { LiveConnection } from './live-connection';
import { hasLiveEvents } from './query-keys';

/** The `gcTime` of inactive queries, which limits their offline availability. */
export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Random per device, so that devices do not retry at the same time. */
const RETRY_INTERVAL_MS = 3000 + Math.random() * 3000;

interface QueryStatus {
  queryKey: QueryKey;
  state: { data: unknown; error: unknown; isInvalidated: boolean };
}

/** Repeats a failed refetch, because its screen shows the outdated data and no error. */
function getRetryInterval({ state: { data, error } }: QueryStatus): number | false {
  return data !== undefined && error !== null && !isRejection(error) && RETRY_INTERVAL_MS;
}

export function createQueryClient(liveConnections: Set<LiveConnection>): QueryClient {
  // A connection with a cursor reports what changed while the app was in the background or offline.
  function shouldRefetchOnResume({ queryKey, state }: QueryStatus): boolean {
    const isResumable = [...liveConnections].some((connection) => connection.hasCursor());
    return !isResumable || !hasLiveEvents(queryKey) || state.isInvalidated || state.error !== null;
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        gcTime: CACHE_LIFETIME_MS,
        refetchInterval: getRetryInterval,
        refetchOnWindowFocus: shouldRefetchOnResume,
        refetchOnReconnect: shouldRefetchOnResume,
      },
    },
  });
  // Today and Jobs list the cached job cards, which have no observer. See `removeExpiredJobQueries`.
  queryClient.setQueryDefaults(['job'], { gcTime: Infinity });
  return queryClient;
}
