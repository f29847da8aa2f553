import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMarkNotificationsRead, useUnreadCount } from '@/api/notifications';
import { useIsForeground, useIsOnline } from './use-device-state';

/** Calls `sendReceipt` for each defined `unreadKey` while the user can see the screen. */
export function useReadReceipt<Key>(
  unreadKey: Key | undefined,
  sendReceipt: (unreadKey: Key) => Promise<void>,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  // On failure the items stay unread until the screen is opened again.
  const trySendReceipt = useEffectEvent((key: Key) => sendReceipt(key).catch(() => undefined));
  useEffect(() => {
    if (unreadKey !== undefined && isFocused && isForeground && isOnline) {
      void trySendReceipt(unreadKey);
    }
  }, [unreadKey, isFocused, isForeground, isOnline]);
}

/** Marks the notifications about the record `refId` read while its screen is visible. */
export function useNotificationReceipt(refId: string): void {
  const unreadCount = useUnreadCount();
  const markNotificationsRead = useMarkNotificationsRead();
  useReadReceipt(unreadCount > 0 ? unreadCount : undefined, () => markNotificationsRead({ refId }));
}
