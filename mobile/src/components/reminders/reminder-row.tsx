import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { formatDueText } from './reminder-messages';

export function getReminderColor(reminder: Reminder): string {
  return reminder.status === 'due' ? colors.danger : colors.cyan;
}

export function ReminderTile({ reminder }: { reminder: Reminder }): ReactElement {
  return (
    <IconTile icon={reminder.locationId ? 'oil-can' : 'bell'} color={getReminderColor(reminder)} />
  );
}

export function BookReminderButton({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { vehicleId, locationId, title } = reminder;
  const params = locationId
    ? { vehicleId, locationId, note: 'Scheduled service' }
    : { vehicleId, note: title };
  return (
    <Button
      label="Book"
      accessibilityLabel={`Book: ${title}, ${formatVehicleName(reminder.vehicle)}`}
      variant="tinted"
      isCompact
      onPress={() => navigation.navigate('NewBooking', params)}
    />
  );
}

/** For a list that spans vehicles. It opens the reminder's vehicle. */
export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <ListRow
      title={formatVehicleName(reminder.vehicle)}
      subtitle={joinDetails(!reminder.locationId && reminder.title, formatDueText(reminder, now))}
      leading={<ReminderTile reminder={reminder} />}
      control={reminder.status === 'due' && <BookReminderButton reminder={reminder} />}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: reminder.vehicleId })}
    />
  );
}
