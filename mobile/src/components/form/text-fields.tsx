import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Input, type InputProps } from '@/components/ui/input';
import { inputStyles } from '@/components/ui/input-styles';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { getDecimalSeparator } from '@/lib/locale';
import { getMoneyDecimals } from '@/lib/money';
import { KeyboardController } from '@/platform/keyboard-controller';
import { FieldFrame, type FieldProps } from './field-frame';

/** The keyboard and capitalization of each kind of content. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  signedDecimal: {
    // `numeric` has a minus key only on Android.
    keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
    autoCorrect: false,
  },
  multiline: {
    multiline: true,
    enterKeyHint: undefined,
    submitBehavior: 'newline',
    onSubmitEditing: undefined,
  },
} satisfies Record<string, InputProps>;

type FieldKind = keyof typeof INPUT_PROPS_BY_KIND;

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  kind?: FieldKind;
  /** Shown at the end of the input, such as "km" or "%". For `money`, the currency code. */
  unit?: string;
}

/** A number field holds a number until it is edited, and the typed text afterwards. */
function formatFieldValue(
  value: string | number | null | undefined,
  kind: FieldKind,
  unit = '',
): string {
  if (typeof value !== 'number') {
    return value ?? '';
  }
  const text = kind === 'money' ? value.toFixed(getMoneyDecimals(unit, value)) : String(value);
  return text.replace('.', getDecimalSeparator());
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  unit,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={formatFieldValue(value, kind, unit)}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        trailing={unit !== undefined && <Text color={colors.textMuted}>{unit}</Text>}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <Touchable
          aria-label={isVisible ? 'Hide characters' : 'Show characters'}
          isRepeatable
          onPress={() => setIsVisible(!isVisible)}
          style={inputStyles.accessory}
        >
          <Icon name={isVisible ? 'eye-off' : 'eye'} color={colors.textMuted} />
        </Touchable>
      }
      {...props}
    />
  );
}
