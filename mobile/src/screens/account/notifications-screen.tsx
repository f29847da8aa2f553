import type { ReactElement } from 'react';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from '@/api/notifications';
import { PushPrompt } from '@/components/account/push-prompt';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { NotificationRow } from './notification-row';

export function NotificationsScreen(): ReactElement {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markNotificationsRead = useMarkNotificationsRead();
  const header = (
    <ScreenHeader
      title="Notifications"
      subtitle={unreadCount > 0 && `${unreadCount} unread`}
      actions={
        unreadCount > 0 && (
          <Button
            label="Mark all read"
            variant="link"
            isCompact
            onPress={() => markNotificationsRead({})}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        isDivided
        header={<PushPrompt />}
        emptyState={{
          icon: 'bell',
          title: 'Nothing here yet',
          message: 'Updates about your jobs and bookings will appear here.',
        }}
        renderItem={(notification) => <NotificationRow notification={notification} />}
      />
    </Screen>
  );
}
