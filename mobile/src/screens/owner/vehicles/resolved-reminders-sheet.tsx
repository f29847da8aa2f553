import type { ReactElement } from 'react';
import { useSetReminderStatus } from '@/api/reminders';
import type { Reminder } from '@/api/schema.generated';
import { formatDueLimits } from '@/components/reminders/reminder-messages';
import { ReminderTile } from '@/components/reminders/reminder-status';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';

function ResolvedReminderRow({
  reminder,
  onReopen,
}: {
  reminder: Reminder;
  onReopen: () => void;
}): ReactElement {
  const setStatus = useSetReminderStatus(reminder.id);

  async function reopenReminder(): Promise<void> {
    await setStatus('open');
    showSuccessToast('Reminder restored');
    onReopen();
  }

  return (
    <ListRow
      title={joinDetails(reminder.title, reminder.garageName)}
      subtitle={joinDetails(
        reminder.status === 'done' ? 'Done' : 'Dismissed',
        formatDueLimits(reminder, reminder.odometerUnit),
      )}
      leading={<ReminderTile reminder={reminder} />}
      control={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${reminder.title}`}
          variant="tinted"
          isCompact
          onPress={reopenReminder}
        />
      }
    />
  );
}

export function ResolvedRemindersSheet({
  reminders,
  onClose,
}: {
  reminders: Reminder[];
  onClose: () => void;
}): ReactElement {
  return (
    <BottomSheet title="Done and dismissed" onClose={onClose}>
      <Column gap="none">
        {reminders.map((reminder) => (
          <ResolvedReminderRow key={reminder.id} reminder={reminder} onReopen={onClose} />
        ))}
      </Column>
    </BottomSheet>
  );
}
