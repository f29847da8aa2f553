import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Reminder } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatMakeAndModel, formatVehicleName } from '@/lib/vehicles';
import { DEFAULT_REMINDER_TITLE } from './reminder-messages';
import { ReminderDueText } from './reminder-status';

export function BookReminderButton({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { vehicleId, locationId, isLocationBookable, title } = reminder;
  const note = title === DEFAULT_REMINDER_TITLE ? 'Scheduled service' : title;
  const params = { vehicleId, note, ...(locationId && isLocationBookable && { locationId }) };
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
  const formatTitle = useIsNarrowWindow() ? formatMakeAndModel : formatVehicleName;
  return (
    <ListRow
      title={formatTitle(reminder.vehicle)}
      subtitle={
        <ReminderDueText reminder={reminder} hasTitle={reminder.title !== DEFAULT_REMINDER_TITLE} />
      }
      leading={<VehicleDrawing vehicle={reminder.vehicle} width={60} />}
      control={reminder.status === 'due' && <BookReminderButton reminder={reminder} />}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: reminder.vehicleId })}
    />
  );
}
