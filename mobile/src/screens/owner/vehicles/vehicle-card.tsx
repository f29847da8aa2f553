import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary, Reminder, Vehicle } from '@/api/schema.generated';
import { JobStatusBadge } from '@/components/customer-job/job-status-badge';
import { ReminderProgress, ReminderSummary } from '@/components/reminders/reminder-summary';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Plate } from '@/components/vehicles/plate';
import { colors } from '@/constants/theme';
import { formatOdometer, formatVehicleName } from '@/lib/vehicles';

interface VehicleCardProps {
  vehicle: Vehicle;
  openJob: CustomerJobSummary | undefined;
  nextReminder: Reminder | undefined;
}

export function VehicleCard({ vehicle, openJob, nextReminder }: VehicleCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
      <Row justify="space-between" gap="sm" isWrapping>
        <Plate plate={vehicle.plate} />
        {openJob && <JobStatusBadge job={openJob} />}
      </Row>
      <Row>
        <IconTile icon="car" />
        <Column gap="none" isFlexible>
          <Text variant="headline" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </Text>
          <Text variant="caption">{formatOdometer(vehicle) ?? 'No odometer reading yet'}</Text>
        </Column>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Row>
      {nextReminder && (
        <>
          <ReminderProgress reminder={nextReminder} />
          <ReminderSummary reminder={nextReminder} />
        </>
      )}
    </Card>
  );
}
