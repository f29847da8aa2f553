import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { formatOdometer, formatVehicleName } from '@/lib/vehicles';
import { Plate } from './plate';
import { VehicleDrawing } from './vehicle-drawing';

export function VehicleRow({
  vehicle,
  onPress,
}: {
  vehicle: Vehicle;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={formatVehicleName(vehicle)}
      subtitle={vehicle.isArchived ? 'Archived' : formatOdometer(vehicle)}
      leading={<VehicleDrawing vehicle={vehicle} width={60} />}
      trailing={<Plate plate={vehicle.plate} />}
      onPress={onPress}
    />
  );
}
