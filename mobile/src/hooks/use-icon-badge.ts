import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useUnreadCount } from '@/api/notifications';
import { useAppRuntime } from '@/context/app-runtime';

/** Keeps the app icon's badge equal to the unread count, and clears it at sign-out. */
export function useIconBadge(): void {
  const { pushGateway } = useAppRuntime().services;
  const unreadCount = useUnreadCount();

  useEffect(() => {
    pushGateway.setBadgeCount(unreadCount);
    // A push overwrites the badge while the app is in the background.
    const subscription = AppState.addEventListener('change', () =>
      pushGateway.setBadgeCount(unreadCount),
    );
    return () => subscription.remove();
  }, [pushGateway, unreadCount]);

  useEffect(() => () => pushGateway.setBadgeCount(0), [pushGateway]);
}
