import type { ReactElement } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { getWorkIcon } from '@/lib/work-icons';
import { formatDueText, isReminderOverdue } from './reminder-messages';

function useReminderColor(reminder: Reminder): string {
  const now = useCurrentTime();
  if (reminder.status !== 'due') {
    return colors.textMuted;
  }
  return isReminderOverdue(reminder, now) ? colors.danger : colors.warning;
}

export function ReminderTile({ reminder }: { reminder: Reminder }): ReactElement {
  return <IconTile icon={getWorkIcon(reminder.title)} color={useReminderColor(reminder)} />;
}

/** Renders nothing for an owner's own reminder, which has no service interval. */
export function ReminderProgress({ reminder }: { reminder: Reminder }): ReactElement | null {
  const color = useReminderColor(reminder);
  return reminder.locationId ? (
    <ProgressBar label="Service interval used" progress={reminder.progress} color={color} />
  ) : null;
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
