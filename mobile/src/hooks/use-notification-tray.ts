import { useEffect, useEffectEvent } from 'react';
import { useDismissReadPushes, useUnreadCount } from '@/api/notifications';
import { useIsForeground } from './use-device-state';

/** Dismisses a push once its notification is read, on this device or another one. */
export function useNotificationTray(): void {
  const unreadCount = useUnreadCount();
  const isForeground = useIsForeground();
  const dismissReadPushes = useEffectEvent(useDismissReadPushes());

  useEffect(() => {
    if (isForeground) {
      // On failure the pushes stay until the next run.
      dismissReadPushes().catch(() => undefined);
    }
  }, [unreadCount, isForeground]);
}
