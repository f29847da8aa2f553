import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as yup from 'yup';
import type { DirectApproval } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import type { FieldProps } from '@/components/form/field-frame';

const CHANNEL_OPTIONS = [
  { value: 'in_person', label: 'In person' },
  { value: 'phone', label: 'By phone' },
];

export const responseChannelSchema = yup
  .string<DirectApproval['responseChannel']>()
  .required('Choose how they told you');

export function ResponseChannelField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  return (
    <ChipsField
      {...props}
      label="How they told you"
      hint="Saved with your name and the time."
      options={CHANNEL_OPTIONS}
    />
  );
}
