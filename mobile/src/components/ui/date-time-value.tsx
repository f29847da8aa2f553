import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatCalendarDate, formatTimeOfDay } from '@/lib/dates';
import type { DateTimeInputProps } from './date-time-input-props';
import { Icon } from './icon';
import { Text } from './text';

type DateTimeValueProps = Pick<DateTimeInputProps, 'mode' | 'value'>;

const MODES = {
  date: { formatValue: formatCalendarDate, icon: 'calendar' },
  time: { formatValue: formatTimeOfDay, icon: 'clock' },
} as const;

export function formatDateTimeValue({ mode, value }: DateTimeValueProps): string {
  return value ? MODES[mode].formatValue(value) : 'Choose';
}

/** The text and icon inside the box of a `DateTimeInput`. */
export function DateTimeValue({ mode, value }: DateTimeValueProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <Text color={value ? colors.text : colors.textMuted} isFlexible>
        {formatDateTimeValue({ mode, value })}
      </Text>
      {!isNarrow && <Icon name={MODES[mode].icon} size={18} color={colors.textMuted} />}
    </>
  );
}
