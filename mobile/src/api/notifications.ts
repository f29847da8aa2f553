import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { isPushRead } from './notification-rules';
import { createListKey, PUSH_REGISTRATION_RESOURCE } from './query-keys';
import type { Notification } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, useApiQuery, usePagedQuery } from './use-api-query';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(createListKey('notification', 'inbox'), (api, cursor) =>
    api.GET('/me/notifications', { params: { query: { cursor } } }),
  );
}

export function useUnreadCount(): number {
  const query = useApiQuery(createListKey('notification', 'unread-count'), (api) =>
    api.GET('/me/notifications/unread-count'),
  );
  return query.data?.unreadCount ?? 0;
}

export function useMarkNotificationsRead(): ApiMutation<{ refId?: string }, void> {
  return useApiMutation(['notification'], (api, body) =>
    api.POST('/me/notifications/read', { body }),
  );
}

export function useFindLatestNotification(): (refId: string) => Promise<Notification | undefined> {
  const { api } = useAppRuntime();
  return async (refId) => {
    const page = await readData(
      api.GET('/me/notifications', { params: { query: { refId, limit: 1 } } }),
    );
    return page.items[0];
  };
}

/** Returns a function that removes the pushes of read notifications from the system's tray. */
export function useDismissReadPushes(): () => Promise<void> {
  const { api, services } = useAppRuntime();
  return async () => {
    const pushes = await services.pushGateway.listPresentedPushes();
    if (pushes.length === 0) {
      return;
    }
    const { items } = await readData(
      api.GET('/me/notifications', { params: { query: { limit: 100 } } }),
    );
    const readPushes = pushes.filter((push) => isPushRead(push, items));
    await Promise.all(readPushes.map(({ id }) => services.pushGateway.dismissPush(id)));
  };
}

/**
 * Registers this device for push. `data` is false when the permission is denied.
 * The query refetches on app focus, which detects a permission change in the system settings.
 */
export function usePushRegistration(enabled: boolean): UseQueryResult<boolean> {
  const { api, services } = useAppRuntime();
  return useQuery({
    queryKey: [PUSH_REGISTRATION_RESOURCE],
    enabled,
    async queryFn() {
      const pushToken = await services.pushGateway.register();
      if (pushToken) {
        const platform = Platform.select({ ios: 'ios', android: 'android' } as const);
        await readData(api.PUT('/me/push-token', { body: { pushToken, platform } }));
      }
      return pushToken !== null;
    },
  });
}
