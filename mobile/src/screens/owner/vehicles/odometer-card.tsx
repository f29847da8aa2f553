import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useOpenReminders } from '@/api/reminders';
import type { Vehicle } from '@/api/schema.generated';
import { useUpdateOwnVehicle } from '@/api/vehicles';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { BookReminderButton, getReminderColor } from '@/components/reminders/reminder-row';
import { formatDueText } from '@/components/reminders/reminder-wording';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatDistance } from '@/lib/vehicles';

const readingSchema = yup.object({ odometer: odometerSchema });

function OdometerSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactElement {
  const updateVehicle = useUpdateOwnVehicle(vehicle.id);
  const form = useAppForm({
    schema: readingSchema,
    defaultValues: {},
    onSubmit: updateVehicle,
    onSuccess() {
      showSuccessToast('Odometer updated');
      onClose();
    },
  });
  return (
    <FormSheet title="Update the odometer" form={form} submitLabel="Save reading" onClose={onClose}>
      <TextField
        control={form.control}
        name="odometer"
        label="Today’s reading"
        hint="Reminders by distance depend on it."
        placeholder={vehicle.odometer?.toString()}
        kind="integer"
        unit={vehicle.odometerUnit}
        autoFocus
      />
    </FormSheet>
  );
}

export function OdometerCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: reminders = [] } = useOpenReminders(vehicle.id);
  // Only a garage's next-service reminder has an interval for the progress bar.
  const reminder = reminders.find(({ locationId }) => locationId !== null) ?? reminders[0];
  const { odometer, odometerUnit } = vehicle;
  const reading = odometer === null ? 'Not recorded' : formatDistance(odometer, odometerUnit);
  return (
    <Card>
      <Row justify="space-between" gap="sm" isWrapping>
        <Touchable aria-label={`Update odometer, ${reading}`} onPress={() => setIsSheetOpen(true)}>
          <Text variant="caption">Odometer</Text>
          <Row gap="sm">
            <Text variant="display">{reading}</Text>
            <Icon name="edit-2" size={16} color={colors.accent} />
          </Row>
        </Touchable>
        <Plate plate={vehicle.plate} />
      </Row>
      {reminder?.locationId && (
        <ProgressBar
          label="Service interval used"
          progress={reminder.progress}
          color={getReminderColor(reminder)}
        />
      )}
      {reminder && (
        <Row>
          <Text variant="caption" isFlexible>
            {joinDetails(reminder.title, formatDueText(reminder, now))}
          </Text>
          <BookReminderButton reminder={reminder} />
        </Row>
      )}
      {isSheetOpen && <OdometerSheet vehicle={vehicle} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
