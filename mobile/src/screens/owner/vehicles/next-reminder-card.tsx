import type { ReactElement } from 'react';
import { useVehicleReminders } from '@/api/reminders';
import { BookReminderButton } from '@/components/reminders/reminder-row';
import { ReminderSummary } from '@/components/reminders/reminder-summary';
import { Card } from '@/components/ui/card';

export function NextReminderCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  // The server orders due reminders first, then by date.
  const reminder = useVehicleReminders(vehicleId).data?.[0];
  if (!reminder) {
    return null;
  }
  return (
    <Card>
      <ReminderSummary reminder={reminder} control={<BookReminderButton reminder={reminder} />} />
    </Card>
  );
}
