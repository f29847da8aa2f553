import { type ReactElement, useState } from 'react';
import { useVehicleReminders } from '@/api/reminders';
import type { Vehicle } from '@/api/schema.generated';
import { BookReminderButton } from '@/components/reminders/reminder-row';
import { ReminderProgress, ReminderSummary } from '@/components/reminders/reminder-summary';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { colors } from '@/constants/theme';
import { formatOdometer } from '@/lib/vehicles';
import { OdometerSheet } from './odometer-sheet';

export function OdometerCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: reminders = [] } = useVehicleReminders(vehicle.id);
  const garageReminder = reminders.find(({ locationId }) => locationId !== null);
  const reminder = garageReminder ?? reminders[0];
  const reading = formatOdometer(vehicle) ?? 'Not recorded';
  return (
    <Card>
      <Touchable
        aria-label={`Update odometer of ${vehicle.plate}, ${reading}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row justify="space-between">
          <Text variant="caption">Odometer</Text>
          <Plate plate={vehicle.plate} />
        </Row>
        <Row gap="sm">
          <Text variant="display">{reading}</Text>
          <Icon name="edit-2" size={16} color={colors.accent} />
        </Row>
      </Touchable>
      {reminder && (
        <>
          <ReminderProgress reminder={reminder} />
          <Row>
            <Column isFlexible>
              <ReminderSummary reminder={reminder} />
            </Column>
            <BookReminderButton reminder={reminder} />
          </Row>
        </>
      )}
      {isSheetOpen && <OdometerSheet vehicle={vehicle} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
