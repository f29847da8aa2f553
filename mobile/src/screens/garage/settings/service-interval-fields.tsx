import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { Text } from '@/components/ui/text';
import { UNIT_OPTIONS } from '@/components/vehicles/vehicle-fields';
import type { ServiceValues } from './service-schema';

export function ServiceIntervalFields({ hasInterval }: { hasInterval: boolean }): ReactElement {
  const { control } = useFormContext<ServiceValues>();
  const unit = useWatch({ control, name: 'intervalUnit' });
  return (
    <MoreFields
      summary="When this service is due again"
      fieldNames={['intervalMonths', 'intervalDistance']}
      isInitiallyExpanded={hasInterval}
    >
      <Text variant="caption">
        For regular maintenance. It sets the vehicle’s reminder, and a repair in between leaves that
        reminder alone.
      </Text>
      <FieldRow>
        <TextField
          control={control}
          name="intervalMonths"
          label="Due again in"
          kind="integer"
          unit="months"
        />
        <TextField
          control={control}
          name="intervalDistance"
          label="Or after"
          kind="integer"
          unit={unit}
        />
      </FieldRow>
      <ChipsField
        control={control}
        name="intervalUnit"
        label="Distance in"
        options={UNIT_OPTIONS}
      />
    </MoreFields>
  );
}
