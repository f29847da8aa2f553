import { type ReactElement, useState } from 'react';
import { useOpenReminders, useResolveReminder } from '@/api/reminders';
import type { Reminder, Vehicle } from '@/api/schema.generated';
import { ReminderTile } from '@/components/reminders/reminder-row';
import { formatDueLimits } from '@/components/reminders/reminder-wording';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { ReminderSheet } from './reminder-sheet';

interface ReminderMenuProps {
  reminder: Reminder;
  onEdit: () => void;
  onClose: () => void;
}

function ReminderMenu({ reminder, onEdit, onClose }: ReminderMenuProps): ReactElement {
  const resolveReminder = useResolveReminder(reminder.id);
  const items = [
    {
      title: 'Mark as done',
      icon: 'check',
      color: colors.success,
      onPress: () => resolveReminder('done').then(() => showSuccessToast('Marked as done')),
    },
    !reminder.locationId && { title: 'Edit reminder', icon: 'pen', onPress: onEdit },
    {
      title: 'Dismiss',
      icon: 'bell-slash',
      color: colors.textMuted,
      onPress: () =>
        resolveReminder('dismissed').then(() => showSuccessToast('Reminder dismissed')),
    },
  ];
  return <MenuSheet title={reminder.title} items={items} onClose={onClose} />;
}

export function RemindersSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const query = useOpenReminders(vehicle.id);
  const [selectedReminder, setSelectedReminder] = useState<Reminder | null>(null);
  const [formProps, setFormProps] = useState<{ reminder?: Reminder } | null>(null);
  return (
    <Section
      title="Reminders"
      action={{ label: 'Add', accessibilityLabel: 'Add reminder', onPress: () => setFormProps({}) }}
    >
      <QueryState query={query} isInline>
        {(reminders) => (
          <ListCard>
            {reminders.map((reminder) => (
              <ListRow
                key={reminder.id}
                title={joinDetails(reminder.title, reminder.garageName)}
                subtitle={formatDueLimits(reminder, reminder.odometerUnit)}
                leading={<ReminderTile reminder={reminder} />}
                trailing={
                  reminder.status === 'due' ? (
                    <Badge label="Due" color={colors.danger} />
                  ) : undefined
                }
                onPress={() => setSelectedReminder(reminder)}
              />
            ))}
            {reminders.length === 0 && (
              <ListRow
                title="Nothing coming up"
                subtitle="Add one for tyres, insurance or an inspection."
                leading={<IconTile icon="bell" color={colors.textMuted} />}
              />
            )}
          </ListCard>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          label="Show more reminders"
          variant="secondary"
          onPress={() => query.fetchNextPage()}
        />
      )}
      {selectedReminder && (
        <ReminderMenu
          reminder={selectedReminder}
          onEdit={() => setFormProps({ reminder: selectedReminder })}
          onClose={() => setSelectedReminder(null)}
        />
      )}
      {formProps && (
        <ReminderSheet vehicle={vehicle} {...formProps} onClose={() => setFormProps(null)} />
      )}
    </Section>
  );
}
