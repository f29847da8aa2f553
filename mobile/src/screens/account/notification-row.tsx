import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Touchable } from '@/components/ui/touchable';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isMessageNotification, useOpenNotification } from '@/hooks/use-open-notification';
import { formatElapsedTime } from '@/lib/dates';

const ICON_BY_REF_TYPE: Record<Notification['refType'], SolidIconName> = {
  owner_job: 'car',
  garage_job: 'wrench',
  owner_booking: 'calendar',
  garage_booking: 'calendar',
  owner_vehicle: 'bell',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const openNotification = useOpenNotification();
  const now = useCurrentTime();
  const { title, text, read: isRead, refType, sentAt } = notification;
  const icon = isMessageNotification(notification) ? 'comment' : ICON_BY_REF_TYPE[refType];
  return (
    <Touchable onPress={() => openNotification(notification)} style={styles.row}>
      <Row align="flex-start">
        <IconTile icon={icon} color={isRead ? colors.textMuted : colors.accent} />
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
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
