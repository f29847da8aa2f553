import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { colors, fonts, sizes, spacing } from '@/constants/theme';
import type { DateTimeInputProps } from './date-time-input-props';
import { inputStyles } from './input-styles';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.touchTarget,
  // Uses part of the box's padding, so that a date fits half the width of a small phone.
  marginLeft: -2,
  marginRight: -spacing.sm,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${fonts.regular}`,
};

export function DateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <View style={inputStyles.box}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        // Limits the typed year to four digits.
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
