import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFindLatestNotification, usePushRegistration } from '@/api/notifications';
import { useAppRuntime } from '@/context/app-runtime';
import { useIconBadge } from './use-icon-badge';
import { useNotificationTray } from './use-notification-tray';
import { useOpenNotification } from './use-open-notification';
import { usePreferences } from './use-preferences';

/** Keeps the device registered for push, and opens the record of a tapped push. */
export function usePushNotifications(): void {
  const navigation = useNavigation();
  const { pushGateway } = useAppRuntime().services;
  const [{ isPushRequested = false }] = usePreferences();
  const findLatestNotification = useFindLatestNotification();
  const openNotification = useOpenNotification();
  usePushRegistration(isPushRequested);
  useIconBadge();
  useNotificationTray();

  // A push carries only `refId`. The stored notification's `refType` selects the screen.
  const handleTap = useEffectEvent(async (refId: string) => {
    const notification = await findLatestNotification(refId).catch(() => undefined);
    if (notification) {
      openNotification(notification);
    } else {
      navigation.navigate('Notifications');
    }
  });
  useEffect(() => pushGateway.onReceive(({ refId }) => void handleTap(refId)), [pushGateway]);
}
