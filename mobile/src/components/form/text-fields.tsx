import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, type TextInput } from 'react-native';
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
import { useIsLastInput } from './input-order';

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

const NEXT_KEY_PROPS: InputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Closes the keyboard without submitting, because switches or choices can follow the last input. */
const DONE_KEY_PROPS: InputProps = { enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' };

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
  const inputRef = useRef<TextInput>(null);
  const isLastInput = useIsLastInput(inputRef);
  useImperativeHandle(ref, () => inputRef.current, []);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={formatFieldValue(value, kind, unit)}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        autoComplete="off"
        trailing={unit !== undefined && <Text color={colors.textMuted}>{unit}</Text>}
        {...(isLastInput ? DONE_KEY_PROPS : NEXT_KEY_PROPS)}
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
