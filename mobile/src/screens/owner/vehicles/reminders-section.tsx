import { type ReactElement, useState } from 'react';
import { useResolvedReminders, useVehicleReminders } from '@/api/reminders';
import type { Reminder, Vehicle } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { localizeSpelling } from '@/lib/spelling';
import { formatCount } from '@/lib/text';
import { ReminderMenu } from './reminder-menu';
import { ReminderSheet } from './reminder-sheet';
import { ResolvedRemindersSheet } from './resolved-reminders-sheet';
import { VehicleReminderRow } from './vehicle-reminder-row';

export function RemindersSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const query = useVehicleReminders(vehicle.id);
  const resolvedReminders = useResolvedReminders(vehicle.id);
  const [isResolvedSheetOpen, setIsResolvedSheetOpen] = useState(false);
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
            {reminders.map((reminder, index) => (
              <VehicleReminderRow
                key={reminder.id}
                reminder={reminder}
                // The server orders due reminders first, then by date.
                isNext={index === 0}
                onPress={() => setSelectedReminder(reminder)}
              />
            ))}
            {reminders.length === 0 && (
              <ListRow
                title="Nothing coming up"
                subtitle={localizeSpelling('Add one for tyres, insurance or an inspection.')}
                leading={<IconTile icon="bell" />}
              />
            )}
            {resolvedReminders.length > 0 && (
              <ListRow
                title="Done and dismissed"
                subtitle={`${formatCount(resolvedReminders.length, 'reminder')} you can restore`}
                leading={<IconTile icon="clock-rotate-left" />}
                onPress={() => setIsResolvedSheetOpen(true)}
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
      {isResolvedSheetOpen && (
        <ResolvedRemindersSheet
          reminders={resolvedReminders}
          onClose={() => setIsResolvedSheetOpen(false)}
        />
      )}
      {formProps && (
        <ReminderSheet vehicle={vehicle} {...formProps} onClose={() => setFormProps(null)} />
      )}
    </Section>
  );
}
