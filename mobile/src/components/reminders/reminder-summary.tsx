import type { ReactElement } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Divider } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getReminderColor } from './reminder-row';
import { formatDueText } from './reminder-messages';

/** A divider for an owner's own reminder, because only a garage's has a service interval. */
export function ReminderProgress({ reminder }: { reminder: Reminder }): ReactElement {
  if (reminder.locationId === null) {
    return <Divider />;
  }
  return (
    <ProgressBar
      label="Service interval used"
      progress={reminder.progress}
      color={getReminderColor(reminder)}
    />
  );
}

export function ReminderSummary({ reminder }: { reminder: Reminder }): ReactElement {
  const now = useCurrentTime();
  return (
    <Column gap="none">
      <Text variant="captionStrong" numberOfLines={1}>
        {reminder.title}
      </Text>
      <Text variant="caption" color={reminder.status === 'due' ? colors.danger : undefined}>
        {formatDueText(reminder, now)}
      </Text>
    </Column>
  );
}
