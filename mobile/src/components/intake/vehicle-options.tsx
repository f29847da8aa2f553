import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Vehicle } from '@/api/schema.generated';
import { FieldError } from '@/components/form/field-frame';
import { ListCard } from '@/components/ui/card';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import type { IntakeValues } from './intake-schema';

const DRAWING_WIDTH = 60;

/** Sets the form's `vehicleId` to one of `vehicles`, or to null for a new vehicle. */
export function VehicleOptions({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { field, fieldState } = useController<IntakeValues, 'vehicleId'>({ name: 'vehicleId' });
  const { value, onChange } = field;
  const options = [
    ...vehicles.map((vehicle) => ({
      id: vehicle.id,
      title: formatVehicleName(vehicle),
      subtitle: joinDetails(vehicle.plate, vehicle.isArchived && 'Archived'),
      leading: <VehicleDrawing vehicle={vehicle} width={DRAWING_WIDTH} />,
    })),
    {
      id: null,
      title: 'Another vehicle',
      leading: (
        <Column align="center" style={styles.addIcon}>
          <Icon name="plus" color={colors.textMuted} />
        </Column>
      ),
    },
  ];
  return (
    <Column gap="xs" role="radiogroup" aria-label="Vehicle">
      <ListCard>
        {options.map(({ id, ...rowProps }) => (
          <Touchable
            key={String(id)}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
          >
            <ListRow
              {...rowProps}
              trailing={
                id === value ? (
                  <SolidIcon name="circle-check" size={22} color={colors.accent} />
                ) : (
                  <Icon name="circle" size={22} color={colors.textMuted} />
                )
              }
            />
          </Touchable>
        ))}
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  addIcon: { width: DRAWING_WIDTH },
});
