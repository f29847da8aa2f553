import { type ReactElement, useState } from 'react';
import { useVehicleReminders } from '@/api/reminders';
import type { Reminder, Vehicle } from '@/api/schema.generated';
import { ReminderTile } from '@/components/reminders/reminder-status';
import { formatDueLimits } from '@/components/reminders/reminder-messages';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { ReminderMenu } from './reminder-menu';
import { ReminderSheet } from './reminder-sheet';

export function RemindersSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const query = useVehicleReminders(vehicle.id);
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
                    <Badge label="Due" color={colors.warning} />
                  ) : undefined
                }
                onPress={() => setSelectedReminder(reminder)}
              />
            ))}
            {reminders.length === 0 && (
              <ListRow
                title="Nothing coming up"
                subtitle="Add one for tyres, insurance or an inspection."
                leading={<IconTile icon="bell" />}
              />
            )}
          </ListCard>
        )}
      </QueryState>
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
