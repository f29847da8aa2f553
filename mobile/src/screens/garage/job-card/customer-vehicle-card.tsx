import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { formatOptionalPhone, getCallNumber } from '@/components/customers/contact-rules';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { InitialsTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { joinDetails } from '@/lib/text';
import { formatDistance, formatMakeAndModel } from '@/lib/vehicles';
import { startPhoneCall } from '@/platform/phone-call';

export function CustomerVehicleCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { customerId, customerName, vehicle } = job;
  const phone = getCallNumber(job);
  return (
    <ListCard>
      <ListRow
        title={customerName}
        subtitle={formatOptionalPhone(phone)}
        leading={<InitialsTile name={customerName} />}
        control={
          phone !== null && (
            <IconButton
              icon="phone"
              label={`Call ${customerName}`}
              onPress={() => startPhoneCall(phone)}
            />
          )
        }
        onPress={() => navigation.navigate('Customer', { customerId })}
      />
      <ListRow
        title={formatMakeAndModel(vehicle)}
        subtitle={joinDetails(vehicle.plate, formatDistance(job.odometerIn, job.odometerUnit))}
        trailing={<VehicleDrawing vehicle={vehicle} width={110} />}
        onPress={() =>
          job.vehicleId &&
          navigation.navigate('GarageVehicle', { customerId, vehicleId: job.vehicleId })
        }
      />
    </ListCard>
  );
}
