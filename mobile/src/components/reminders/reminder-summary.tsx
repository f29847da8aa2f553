import type { ReactElement, ReactNode } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { ReminderDueText, ReminderTile, useReminderColor } from './reminder-status';

export function ReminderSummary({
  reminder,
  control,
}: {
  reminder: Reminder;
  control?: ReactNode;
}): ReactElement {
  const color = useReminderColor(reminder);
  const hasServiceInterval = reminder.locationId !== null;
  return (
    <Column>
      <Row>
        <ReminderTile reminder={reminder} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {reminder.title}
          </Text>
          <ReminderDueText reminder={reminder} />
        </Column>
        {control}
      </Row>
      {hasServiceInterval && (
        <ProgressBar label="Service interval used" progress={reminder.progress} color={color} />
      )}
    </Column>
  );
}
