import type { ReactElement } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { getWorkIcon } from '@/lib/work-icons';
import { formatDueText, isReminderOverdue } from './reminder-messages';

export function useReminderColor(reminder: Reminder): string {
  const now = useCurrentTime();
  if (reminder.status !== 'due') {
    return colors.textMuted;
  }
  return isReminderOverdue(reminder, now) ? colors.danger : colors.warning;
}

export function ReminderTile({ reminder }: { reminder: Reminder }): ReactElement {
  return <IconTile icon={getWorkIcon(reminder.title)} color={useReminderColor(reminder)} />;
}

export function ReminderDueText({
  reminder,
  hasTitle = false,
}: {
  reminder: Reminder;
  hasTitle?: boolean;
}): ReactElement {
  const now = useCurrentTime();
  return (
    <Text variant="caption" color={useReminderColor(reminder)}>
      {joinDetails(hasTitle && reminder.title, formatDueText(reminder, now))}
    </Text>
  );
}
