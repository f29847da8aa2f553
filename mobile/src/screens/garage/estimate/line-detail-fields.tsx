import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Job } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { LABEL_BY_PART_CONDITION } from '@/components/money/line-calculation';
import { LineCostField } from './line-cost-field';
import type { LineFormValues } from './line-form-schema';

const CONDITION_OPTIONS = [
  { value: null, label: 'Not stated' },
  ...Object.entries(LABEL_BY_PART_CONDITION).map(([value, label]) => ({ value, label })),
];

interface LineDetailFieldsProps {
  job: Job;
  kind: 'part' | 'sublet';
  hasCost: boolean;
}

export function LineDetailFields({
  job,
  kind,
  hasCost,
}: LineDetailFieldsProps): ReactElement | null {
  const { control } = useFormContext<LineFormValues>();
  const isPart = kind === 'part';
  if (!isPart && !hasCost) {
    return null;
  }
  const partSummary = hasCost ? 'Your cost, part number, condition' : 'Part number, condition';
  return (
    <MoreFields
      summary={isPart ? partSummary : 'Your cost'}
      fieldNames={['unitCost', 'partNumber']}
    >
      {hasCost && <LineCostField job={job} kind={kind} />}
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
