import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { formatCalendarDate, formatTimeOfDay } from '@/lib/dates';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import type { DateTimeInputProps } from './date-time-input-props';
import { Icon } from './icon';
import { inputStyles } from './input-styles';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', isoPrefix: '', formatValue: formatCalendarDate, icon: 'calendar' },
  time: { pattern: 'HH:mm', isoPrefix: '2000-01-01T', formatValue: formatTimeOfDay, icon: 'clock' },
} as const;

/** Opens the system dialog on Android, and a sheet with the system picker on iOS. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactElement {
  const { pattern, isoPrefix, formatValue, icon } = MODES[mode];
  // Null while the picker is closed.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const displayText = value ? formatValue(value) : 'Choose';

  function closePicker(): void {
    setPickerValue(null);
  }

  function commitValue(date: Date): void {
    closePicker();
    onChange(lightFormat(date, pattern));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={displayText}
        onPress={() => setPickerValue(value ? parseISO(isoPrefix + value) : new Date())}
        style={inputStyles.box}
      >
        <Text color={value ? colors.text : colors.textMuted} isFlexible>
          {displayText}
        </Text>
        <Icon name={icon} size={18} color={colors.textMuted} />
      </Touchable>
      {pickerValue && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          onValueChange={(_event, date) => commitValue(date)}
          onDismiss={closePicker}
        />
      )}
      {pickerValue && Platform.OS === 'ios' && (
        <BottomSheet
          title={label}
          onClose={closePicker}
          footer={<Button label="Done" onPress={() => commitValue(pickerValue)} />}
        >
          <Column align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant="dark"
              accentColor={colors.accent}
              value={pickerValue}
              onValueChange={(_event, date) => setPickerValue(date)}
            />
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
