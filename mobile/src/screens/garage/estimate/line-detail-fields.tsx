import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChipsField } from '@/components/form/choice-fields';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { LABEL_BY_PART_CONDITION } from '@/components/money/line-calculation';
import type { LineFormValues } from './line-form-schema';

const CONDITION_OPTIONS = [
  { value: null, label: 'Not stated' },
  ...Object.entries(LABEL_BY_PART_CONDITION).map(([value, label]) => ({ value, label })),
];

export function LineDetailFields({
  kind,
  currency,
}: {
  kind: 'part' | 'sublet';
  currency: string;
}): ReactElement {
  const { control } = useFormContext<LineFormValues>();
  const isPart = kind === 'part';
  return (
    <MoreFields
      summary={isPart ? 'Your cost, part number, condition' : 'Your cost'}
      fieldNames={['unitCost', 'partNumber']}
    >
      <TextField
        control={control}
        name="unitCost"
        label="Your cost each"
        hint="Before tax. The customer never sees it."
        kind="money"
        unit={currency}
        selectTextOnFocus
      />
      {isPart && (
        <>
          <TextField control={control} name="partNumber" label="Part number" kind="code" />
          <ChipsField
            control={control}
            name="partCondition"
            label="Condition"
            options={CONDITION_OPTIONS}
          />
        </>
      )}
    </MoreFields>
  );
}
