import type { ReactElement, ReactNode } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ReminderDueText, ReminderProgress, ReminderTile } from './reminder-status';

export function ReminderSummary({
  reminder,
  control,
}: {
  reminder: Reminder;
  control?: ReactNode;
}): ReactElement {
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
      <ReminderProgress reminder={reminder} />
    </Column>
  );
}
