import type { ReactElement } from 'react';
import { useResolveReminder } from '@/api/reminders';
import type { Reminder } from '@/api/schema.generated';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { showSuccessToast } from '@/lib/toasts';

interface ReminderMenuProps {
  reminder: Reminder;
  onEdit: () => void;
  onClose: () => void;
}

export function ReminderMenu({ reminder, onEdit, onClose }: ReminderMenuProps): ReactElement {
  const resolveReminder = useResolveReminder(reminder.id);
  const items: MenuEntry[] = [
    {
      title: 'Mark as done',
      icon: 'check',
      onPress: () => resolveReminder('done').then(() => showSuccessToast('Marked as done')),
    },
    !reminder.locationId && { title: 'Edit reminder', icon: 'pen', onPress: onEdit },
    {
      title: 'Dismiss',
      icon: 'bell-slash',
      onPress: () =>
        resolveReminder('dismissed').then(() => showSuccessToast('Reminder dismissed')),
    },
  ];
  return <MenuSheet title={reminder.title} items={items} onClose={onClose} />;
}
