import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { formatOdometer, formatVehicleName } from '@/lib/vehicles';
import { Plate } from './plate';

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
      subtitle={formatOdometer(vehicle)}
      leading={<IconTile icon="car" />}
      trailing={<Plate plate={vehicle.plate} />}
      onPress={onPress}
    />
  );
}
