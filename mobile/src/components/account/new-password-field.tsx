import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field-frame';
import { PasswordField } from '@/components/form/text-fields';

/** Must be the last field of its form. */
export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { onSubmitEditing: () => void },
): ReactElement {
  return (
    <PasswordField
      hint="At least 8 characters"
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
