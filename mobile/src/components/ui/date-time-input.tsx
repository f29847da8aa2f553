import { type ReactElement, useState } from 'react';
import { colors } from '@/constants/theme';
import { formatCalendarDate, formatTimeOfDay } from '@/lib/dates';
import { DateTimeDialog } from './date-time-dialog';
import type { DateTimeInputProps } from './date-time-input-props';
import { Icon } from './icon';
import { inputStyles } from './input-styles';
import { Text } from './text';
import { Touchable } from './touchable';

const MODES = {
  date: { formatValue: formatCalendarDate, icon: 'calendar' },
  time: { formatValue: formatTimeOfDay, icon: 'clock' },
} as const;

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, value } = props;
  const { formatValue, icon } = MODES[mode];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const displayText = value ? formatValue(value) : 'Choose';
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={displayText}
        onPress={() => setIsDialogOpen(true)}
        style={inputStyles.box}
      >
        <Text color={value ? colors.text : colors.textMuted} isFlexible>
          {displayText}
        </Text>
        <Icon name={icon} size={18} color={colors.textMuted} />
      </Touchable>
      {isDialogOpen && <DateTimeDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
