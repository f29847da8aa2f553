import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, radii, sizes } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isMessageNotification, useOpenNotification } from '@/hooks/use-open-notification';
import { formatElapsedTime } from '@/lib/dates';

const MESSAGE_TILE = { icon: 'comment', color: colors.violet } as const;

const TILE_BY_REF_TYPE: Record<Notification['refType'], { icon: SolidIconName; color: string }> = {
  owner_job: { icon: 'car', color: colors.accent },
  garage_job: { icon: 'wrench', color: colors.accent },
  owner_booking: { icon: 'calendar', color: colors.blue },
  garage_booking: { icon: 'calendar', color: colors.blue },
  owner_vehicle: { icon: 'oil-can', color: colors.cyan },
};

export function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const openNotification = useOpenNotification();
  const now = useCurrentTime();
  const { title, text, read: isRead, refType, sentAt } = notification;
  const tileProps = isMessageNotification(notification) ? MESSAGE_TILE : TILE_BY_REF_TYPE[refType];
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row align="flex-start">
        <IconTile {...tileProps} />
        <Column gap="none" isFlexible>
          <Row gap="sm">
            <Text variant="caption" numberOfLines={1} isFlexible>
              {title}
            </Text>
            <Text variant="caption" color={isRead ? undefined : colors.accent}>
              {formatElapsedTime(sentAt, now)}
            </Text>
          </Row>
          <Text variant={isRead ? 'body' : 'label'} numberOfLines={4}>
            {text}
          </Text>
        </Column>
        {!isRead && <View role="img" aria-label="New" style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    position: 'absolute',
    top: -3,
    left: sizes.tile - 10,
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
