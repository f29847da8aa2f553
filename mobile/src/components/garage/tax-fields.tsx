import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';

export const taxNameSchema = shortTextSchema
  .max(40, 'Use at most 40 characters')
  .required('Enter the tax’s name');

export const taxRateSchema = createNumberSchema({ min: 0, max: 100, decimalCount: 3 }).required(
  'Enter the tax rate, or 0',
);

export const taxIdSchema = shortTextSchema.max(64, 'Use at most 64 characters');

interface TaxFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  namePath: FieldPath<Values>;
  ratePath: FieldPath<Values>;
}

export function TaxFields<Values extends FieldValues>({
  control,
  namePath,
  ratePath,
}: TaxFieldsProps<Values>): ReactElement {
  return (
    <FieldRow>
      <TextField control={control} name={namePath} label="Tax name" kind="name" />
      <TextField control={control} name={ratePath} label="Tax rate" kind="decimal" unit="%" />
    </FieldRow>
  );
}
