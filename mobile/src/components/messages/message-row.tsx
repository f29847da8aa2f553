import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThreadMessage } from '@/api/schema.generated';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDay, formatTime, getCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface MessageRowProps {
  message: ThreadMessage;
  previousMessage: ThreadMessage | undefined;
  isOutgoing: boolean;
  /** The status of an unread message. Absent when the row shows no read status. */
  unreadLabel?: string;
  timeZone: string;
}

function DaySeparator({ instant, timeZone }: { instant: string; timeZone: string }): ReactElement {
  const now = useCurrentTime();
  return (
    <Text variant="badge" color={colors.textMuted} role="heading" style={styles.daySeparator}>
      {formatDay(instant, timeZone, now)}
    </Text>
  );
}

export function MessageRow({
  message,
  previousMessage,
  isOutgoing,
  unreadLabel,
  timeZone,
}: MessageRowProps): ReactElement {
  const { text, sentAt, staffFirstName, isRead, isStaffOnly } = message;
  const isFirstOfDay =
    !previousMessage ||
    getCalendarDate(previousMessage.sentAt, timeZone) !== getCalendarDate(sentAt, timeZone);
  const readStatus = unreadLabel && isRead ? 'Read' : unreadLabel;
  const isUndelivered = isOutgoing && message.isUndelivered && !isRead;
  const status = isStaffOnly ? 'Previous contact, staff only' : readStatus;
  return (
    <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && <DaySeparator instant={sentAt} timeZone={timeZone} />}
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        <Text selectable color={isOutgoing ? colors.textOnAccent : colors.text}>
          {text}
        </Text>
      </View>
      <Text variant="caption" color={isUndelivered ? colors.warning : undefined}>
        {joinDetails(
          message.isSms ? 'By SMS' : staffFirstName,
          formatTime(sentAt, timeZone),
          isUndelivered ? 'Not delivered' : status,
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  daySeparator: { alignSelf: 'center', paddingVertical: spacing.md, textTransform: 'capitalize' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  outgoingBubble: { borderBottomRightRadius: radii.badge, backgroundColor: colors.accent },
  incomingBubble: {
    borderBottomLeftRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
});
