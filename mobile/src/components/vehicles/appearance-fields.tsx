import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FieldFrame } from '@/components/form/field-frame';
import { Chips } from '@/components/ui/chips';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';
import { BODY_TYPE_OPTIONS, getOptionLabel, PAINT_OPTIONS } from './appearance-options';
import { BayScene } from './bay-scene';
import { PaintField } from './paint-field';
import { type DrawableVehicle, getAppearance } from './vehicle-appearance';
import { VehicleDrawing } from './vehicle-drawing';
import type { VehicleValues } from './vehicle-schema';

function useDraftVehicle(): DrawableVehicle {
  const [make, model, bodyType, paintColor] = useWatch<
    VehicleValues,
    ['make', 'model', 'bodyType', 'paintColor']
  >({
    name: ['make', 'model', 'bodyType', 'paintColor'],
  });
  return { make, model, bodyType, paintColor };
}

export function VehiclePreview(): ReactElement {
  return <BayScene vehicle={useDraftVehicle()} isLow />;
}

/** `bodyType` stays null until it is chosen, so that the suggestion follows the model. */
export function AppearanceFields(): ReactElement {
  const vehicle = useDraftVehicle();
  const { field: bodyTypeField } = useController<VehicleValues>({ name: 'bodyType' });
  const { field: paintField } = useController<VehicleValues>({ name: 'paintColor' });
  return (
    <>
      <FieldFrame label="Body type">
        <Chips
          label="Body type"
          options={BODY_TYPE_OPTIONS}
          value={getAppearance(vehicle).bodyType}
          onChange={bodyTypeField.onChange}
          isWrapping
        />
      </FieldFrame>
      <PaintField value={vehicle.paintColor ?? null} onChange={paintField.onChange} />
    </>
  );
}

/** A preview row that expands to `AppearanceFields`, for forms that must stay short. */
export function CollapsibleAppearanceFields(): ReactElement {
  const vehicle = useDraftVehicle();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={localizeSpelling('Body and colour')}
        subtitle={joinDetails(
          getOptionLabel(BODY_TYPE_OPTIONS, getAppearance(vehicle).bodyType),
          vehicle.paintColor ? getOptionLabel(PAINT_OPTIONS, vehicle.paintColor) : 'optional',
        )}
        leading={<VehicleDrawing vehicle={vehicle} width={84} />}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AppearanceFields />}
    </>
  );
}
