import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import type { DateTimeDialogProps } from './date-time-input-props';
import { Column } from './layout';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', isoPrefix: '', display: 'inline' },
  time: { pattern: 'HH:mm', isoPrefix: '2000-01-01T', display: 'spinner' },
} as const;

/** The system dialog on Android, and a sheet with the system picker on iOS. Open while mounted. */
export function DateTimeDialog({
  label,
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { pattern, isoPrefix, display } = MODES[mode];
  const [pickerValue, setPickerValue] = useState(() =>
    value ? parseISO(isoPrefix + value) : new Date(),
  );
  const pickerProps = {
    mode,
    value: pickerValue,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };

  function commitValue(date: Date): void {
    onClose();
    onChange(lightFormat(date, pattern));
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => commitValue(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => commitValue(pickerValue)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          display={display}
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={(_event, date) => setPickerValue(date)}
        />
      </Column>
    </BottomSheet>
  );
}
