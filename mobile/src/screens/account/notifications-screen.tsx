import type { ReactElement } from 'react';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from '@/api/notifications';
import type { Notification } from '@/api/schema.generated';
import { PushPrompt } from '@/components/account/push-prompt';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isMessageNotification, useOpenNotification } from '@/hooks/use-open-notification';
import { formatElapsedTime } from '@/lib/dates';

const ICON_BY_REF_TYPE: Record<Notification['refType'], string> = {
  owner_job: 'car',
  garage_job: 'wrench',
  owner_booking: 'calendar',
  garage_booking: 'calendar',
  owner_vehicle: 'oil-can',
};

function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const openNotification = useOpenNotification();
  const now = useCurrentTime();
  const { title, text, read, refType, sentAt } = notification;
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row align="flex-start">
        <IconTile
          icon={isMessageNotification(notification) ? 'comment' : ICON_BY_REF_TYPE[refType]}
          color={read ? colors.textMuted : colors.accent}
        />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text color={read ? colors.textMuted : colors.text} numberOfLines={3}>
            {text}
          </Text>
          <Row justify="space-between">
            <Text variant="caption">{formatElapsedTime(sentAt, now)}</Text>
            {!read && <Badge label="New" color={colors.accent} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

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
        header={<PushPrompt />}
        emptyState={{
          icon: 'bell',
          title: 'Nothing here yet',
          message: 'Updates about your jobs and bookings will appear here.',
        }}
        renderItem={(notification) => <NotificationCard notification={notification} />}
      />
    </Screen>
  );
}
