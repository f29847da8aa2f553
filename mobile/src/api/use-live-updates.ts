import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { ChangeBatcher } from './change-batcher';
import { LiveConnection } from './live-connection';
import {
  hasActiveDetailQuery,
  invalidateAfterFirstFetches,
  invalidateKey,
  invalidateRecords,
} from './query-keys';
import type { LiveResource } from './schema.generated';

/** Keeps `connection` open while the app is online and in the foreground. Returns the cleanup function. */
function connectWhileActive(connection: LiveConnection): () => void {
  let wasActive = false;
  function updateConnection(): void {
    const isActive = onlineManager.isOnline() && focusManager.isFocused();
    if (!isActive) {
      connection.close();
    } else if (!wasActive) {
      connection.open();
    }
    wasActive = isActive;
  }
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    connection.close();
  };
}

/** Refetches the queries that the server reports as changed. Returns whether it is subscribed. */
export function useLiveUpdates(
  tokenName: 'sessionToken' | 'trackingToken' | 'shareToken',
  token: string | undefined,
): boolean {
  const { services, queryClient, liveEventStore, liveConnections } = useAppRuntime();
  const [isSubscribed, setIsSubscribed] = useState(false);

  useEffect(() => {
    if (!token) {
      return undefined;
    }
    const batcherByResource: Partial<Record<LiveResource, ChangeBatcher>> = {};
    const connection = new LiveConnection(
      services.apiUrl,
      { [tokenName]: token },
      {
        onSubscribe(isResumed) {
          setIsSubscribed(true);
          if (!isResumed) {
            // Cancelling the first fetches would delay a link's first render. Completing them would
            // download a session's open jobs twice.
            void (tokenName === 'sessionToken'
              ? invalidateKey(queryClient, [])
              : invalidateAfterFirstFetches(queryClient));
          }
        },
        onDisconnect: () => setIsSubscribed(false),
        // The refetches return current data, or the cause, such as 401 for an ended session.
        onFailure: () => void queryClient.invalidateQueries(),
        onChange(resource, id) {
          batcherByResource[resource] ??= new ChangeBatcher((ids) => {
            void invalidateRecords(queryClient, resource, ids);
            liveEventStore.setState({ resource, ids });
          });
          batcherByResource[resource].addChange(id);
          if (hasActiveDetailQuery(queryClient, resource, id)) {
            batcherByResource[resource].scheduleFlush();
          }
        },
      },
    );
    liveConnections.add(connection);
    const closeConnection = connectWhileActive(connection);
    return () => {
      closeConnection();
      liveConnections.delete(connection);
      Object.values(batcherByResource).forEach((batcher) => batcher.close());
    };
  }, [services, queryClient, liveEventStore, liveConnections, tokenName, token]);

  return isSubscribed;
}
