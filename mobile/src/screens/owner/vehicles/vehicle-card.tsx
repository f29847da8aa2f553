import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary, Reminder, Vehicle } from '@/api/schema.generated';
import { JobStatusBadge } from '@/components/customer-job/job-status-badge';
import { ReminderSummary } from '@/components/reminders/reminder-summary';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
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
      <Column align="center">
        <VehicleDrawing vehicle={vehicle} width={220} />
      </Column>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="headline" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </Text>
          <Text variant="caption">{formatOdometer(vehicle) ?? 'No odometer reading yet'}</Text>
        </Column>
        <Plate plate={vehicle.plate} />
      </Row>
      {openJob && (
        <Row>
          <JobStatusBadge job={openJob} />
        </Row>
      )}
      {nextReminder && (
        <>
          <Divider />
          <ReminderSummary reminder={nextReminder} />
        </>
      )}
    </Card>
  );
}
