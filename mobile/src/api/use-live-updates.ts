import { useEffect, useState } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-state';
import { LiveConnection } from './live-connection';
import { invalidateKey, invalidateRecord } from './query-keys';

/** Refetches the queries that the server reports as changed. Returns whether it is subscribed. */
export function useLiveUpdates(
  tokenName: 'sessionToken' | 'trackingToken' | 'shareToken',
  token: string | undefined,
): boolean {
  const { services, queryClient, liveEventStore } = useAppRuntime();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isSubscribed, setIsSubscribed] = useState(false);

  useEffect(() => {
    if (!token || !isOnline || !isForeground) {
      return undefined;
    }
    const connection = new LiveConnection(
      services.apiUrl,
      { [tokenName]: token },
      {
        onSubscribe() {
          setIsSubscribed(true);
          // Changes before the subscription were not reported.
          void invalidateKey(queryClient, []);
        },
        onDisconnect: () => setIsSubscribed(false),
        // The refetches return the cause as an HTTP status, such as 401 for an ended session.
        onRefusal: () => void queryClient.invalidateQueries(),
        onChange(resource, id) {
          void invalidateRecord(queryClient, resource, id);
          liveEventStore.setState({ resource, id });
        },
      },
    );
    connection.open();
    return () => connection.close();
  }, [services, queryClient, liveEventStore, tokenName, token, isOnline, isForeground]);

  return isSubscribed;
}
