import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import type { DateTimeDialogProps } from './date-time-input-props';
import { Column } from './layout';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface PickerDialogProps {
  label: string;
  pickerProps: { mode: DateTimeDialogProps['mode']; value: Date; minimumDate?: Date };
  onCommit: (date: Date) => void;
  onClose: () => void;
}

/** Uses the imperative API, because the component resets the selection when a handler changes. */
function AndroidPickerDialog({ pickerProps, onCommit, onClose }: PickerDialogProps): null {
  const [initialProps] = useState(pickerProps);
  const commitDate = useEffectEvent(onCommit);
  const closeDialog = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialProps,
      onValueChange: (_event, date) => commitDate(date),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialProps.mode);
  }, [initialProps]);

  return null;
}

function IosPickerDialog({
  label,
  pickerProps,
  onCommit,
  onClose,
}: PickerDialogProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);
  return (
    <BottomSheet
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onCommit(selectedDate)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          value={selectedDate}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </Column>
    </BottomSheet>
  );
}

/** A time gets today's date, because Hermes and the system can disagree on a past UTC offset. */
function parseValue({ mode, value }: DateTimeDialogProps): Date {
  const now = new Date();
  if (value === '') {
    return now;
  }
  return parseISO(mode === 'date' ? value : `${lightFormat(now, PATTERN_BY_MODE.date)}T${value}`);
}

/** The system dialog on Android, and a sheet with the system picker on iOS. Open while mounted. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { label, mode, minimumDate, onChange, onClose } = props;
  const PickerDialog = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog;
  const pickerProps = {
    mode,
    value: parseValue(props),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };

  function commitDate(date: Date): void {
    onClose();
    onChange(lightFormat(date, PATTERN_BY_MODE[mode]));
  }

  return (
    <PickerDialog label={label} pickerProps={pickerProps} onCommit={commitDate} onClose={onClose} />
  );
}
