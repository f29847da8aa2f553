import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { colors, radii, spacing, typography } from '@/constants/theme';
import type { DateTimeInputProps } from './date-time-input-props';
import { DateTimeValue } from './date-time-value';
import { inputStyles } from './input-styles';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingLeft: 14,
  paddingRight: spacing.sm,
  border: 0,
  borderRadius: radii.control,
  outline: 0,
  background: colors.surfaceElevated,
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${typography.body.fontFamily}`,
};

/** Shows the formatted `value`. The browser's input is transparent until it has the focus. */
export function DateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focusedBox]}>
      <DateTimeValue mode={mode} value={value} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        // Limits the typed year to four digits.
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...INPUT_STYLE, opacity: isFocused ? 1 : 0 }}
      />
    </View>
  );
}
