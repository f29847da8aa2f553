import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { CheckboxChips, Chips, type Option } from '@/components/ui/chips';
import { DateTimeInput } from '@/components/ui/date-time-input';
import type { SelectOption } from '@/components/ui/option-search-list';
import { SelectInput } from '@/components/ui/select-input';
import { SwitchRow } from '@/components/ui/switch-row';
import { FieldFrame, type FieldProps } from './field-frame';

/** A single-choice field that renders every option inline. */
export function ChipsField<Values extends FieldValues>(
  props: FieldProps<Values> & { options: Option<unknown>[] },
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <Chips {...props} value={field.value} onChange={field.onChange} isWrapping />
    </FieldFrame>
  );
}

export function CheckboxChipsField<Values extends FieldValues>(
  props: FieldProps<Values> & { options: Option<unknown>[] },
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <CheckboxChips {...props} values={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues>(
  props: FieldProps<Values> & { options: SelectOption[]; isSearchable?: boolean },
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <SelectInput {...props} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function DateTimeField<Values extends FieldValues>(
  props: FieldProps<Values> & { mode: 'date' | 'time' },
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <DateTimeInput {...props} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { field } = useController(props);
  return (
    <SwitchRow
      title={props.label}
      subtitle={props.hint}
      value={field.value}
      onChange={(value) => void field.onChange(value)}
    />
  );
}
