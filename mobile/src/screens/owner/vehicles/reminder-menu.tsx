import type { ReactElement } from 'react';
import { useSetReminderStatus } from '@/api/reminders';
import type { Reminder } from '@/api/schema.generated';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { showSuccessToast } from '@/lib/toasts';

interface ReminderMenuProps {
  reminder: Reminder;
  onEdit: () => void;
  onClose: () => void;
}

export function ReminderMenu({ reminder, onEdit, onClose }: ReminderMenuProps): ReactElement {
  const setStatus = useSetReminderStatus(reminder.id);
  const isRepeating = reminder.repeatMonths !== null || reminder.repeatDistance !== null;
  const items: MenuEntry[] = [
    {
      title: 'Mark as done',
      subtitle: isRepeating ? 'Sets the next reminder' : undefined,
      icon: 'check',
      onPress: () => setStatus('done').then(() => showSuccessToast('Marked as done')),
    },
    !reminder.locationId && { title: 'Edit reminder', icon: 'pen', onPress: onEdit },
    {
      title: 'Dismiss',
      subtitle: isRepeating ? 'Stops it repeating' : undefined,
      icon: 'bell-slash',
      onPress: () => setStatus('dismissed').then(() => showSuccessToast('Reminder dismissed')),
    },
  ];
  return <MenuSheet title={reminder.title} items={items} onClose={onClose} />;
}
