import type { ReactElement } from 'react';
import * as yup from 'yup';
import { FormSheet } from '@/components/form/form-sheet';
import type { SubmitButtonProps } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';

interface TextSheetProps extends Omit<SubmitButtonProps, 'form'> {
  title: string;
  subtitle?: string;
  label: string;
  hint: string;
  kind?: 'multiline' | 'code';
  schema: yup.StringSchema<string>;
  defaultValue?: string;
  onSubmit: (text: string) => Promise<unknown>;
  /** Runs after a successful submission has closed the sheet. */
  onSuccess?: () => void;
  onClose: () => void;
}

/** A form sheet with one text field. */
export function TextSheet({
  label,
  hint,
  kind = 'multiline',
  schema,
  defaultValue = '',
  onSubmit,
  onSuccess,
  ...sheetProps
}: TextSheetProps): ReactElement {
  const form = useAppForm({
    schema: yup.object({ text: schema }),
    defaultValues: { text: defaultValue },
    serverValues: { text: defaultValue },
    onSubmit: ({ text }) => onSubmit(text),
    onSuccess() {
      sheetProps.onClose();
      onSuccess?.();
    },
  });
  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        kind={kind}
        autoFocus
      />
    </FormSheet>
  );
}
