import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import * as yup from 'yup';
import { FieldFrame } from '@/components/form/field-frame';
import { inputStyles } from '@/components/ui/input-styles';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { maxFontScales } from '@/constants/theme';
import { CODE_LENGTH, parseCodeInput } from './code-input-rules';

export const codeSchema = yup
  .string()
  .defined()
  .length(CODE_LENGTH, 'Enter the six digits that we sent you');

interface CodeFieldProps {
  /** Called when an edit leaves six digits in the field, and for the return key. */
  onComplete: () => void;
}

/**
 * The form's `code` field, for a one-time code from a text or an email. One transparent input
 * covers the boxes, so that paste and autofill insert the whole code.
 */
export function CodeField({ onComplete }: CodeFieldProps): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<{ code: string }>();
  const { field, fieldState } = useController({ control, name: 'code' });
  const { ref, value } = field;
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string): void {
    const code = parseCodeInput(text, value);
    if (code === value) {
      return;
    }
    setValue('code', code);
    clearErrors('code');
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <FieldFrame label="Code" errorMessage={fieldState.error?.message}>
      <View style={styles.container}>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                index === focusedIndex && inputStyles.focusedBox,
                fieldState.invalid && inputStyles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={maxFontScales.header}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        {/* `maxLength` is omitted, because it would truncate a pasted code with separators. */}
        <TextInput
          ref={ref}
          aria-label="Code"
          value={value}
          selection={{ start: value.length, end: value.length }}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          onChangeText={changeCode}
          onSubmitEditing={onComplete}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 400 },
  box: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS excludes a view with an opacity below 0.01 from hit testing.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
