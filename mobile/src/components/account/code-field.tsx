import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';
import { TextField } from '@/components/form/text-fields';
import { inputStyles } from '@/components/ui/input-styles';
import { fonts } from '@/constants/theme';

const CODE_PATTERN = /^\d{6}$/;

function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

export const codeSchema = yup
  .string()
  .defined()
  .transform(removeSeparators)
  .matches(CODE_PATTERN, 'Enter the six digits that we sent you');

interface CodeFieldProps {
  /** Called when an edit leaves six digits in the field, and for the return key. */
  onComplete: () => void;
}

/** The form's `code` field, for a one-time code from a text or an email. */
export function CodeField({ onComplete }: CodeFieldProps): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<{ code: string }>();

  function changeCode(text: string): void {
    setValue('code', text);
    clearErrors('code');
    if (CODE_PATTERN.test(removeSeparators(text))) {
      onComplete();
    }
  }

  return (
    <TextField
      control={control}
      name="code"
      label="Code"
      kind="integer"
      autoComplete="one-time-code"
      autoFocus
      onChangeText={changeCode}
      onSubmitEditing={onComplete}
      style={[inputStyles.text, styles.code]}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
