import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipsField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { Text } from '@/components/ui/text';
import { UNIT_OPTIONS } from '@/components/vehicles/vehicle-fields';
import type { ServiceValues } from './service-schema';

export function ServiceMoreFields({
  isInitiallyExpanded,
}: {
  isInitiallyExpanded: boolean;
}): ReactElement {
  const { control } = useFormContext<ServiceValues>();
  const unit = useWatch({ control, name: 'intervalUnit' });
  return (
    <MoreFields
      summary="Tax, and when it is due again"
      fieldNames={['intervalMonths', 'intervalDistance']}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <SwitchField
        control={control}
        name="taxable"
        label="Taxable"
        hint="Switch off for a tax-free service, such as an official test. Parts are still taxed."
      />
      <Text variant="caption">
        Say when it is due again, and it gets its own reminder. For a regular service, add a
        distance: it then replaces the standard Next service reminder.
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
