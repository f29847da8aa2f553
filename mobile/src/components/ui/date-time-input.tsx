import { type ReactElement, useState } from 'react';
import { DateTimeDialog } from './date-time-dialog';
import type { DateTimeInputProps } from './date-time-input-props';
import { DateTimeValue, formatDateTimeValue } from './date-time-value';
import { inputStyles } from './input-styles';
import { Touchable } from './touchable';

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={formatDateTimeValue(props)}
        onPress={() => setIsDialogOpen(true)}
        style={inputStyles.box}
      >
        <DateTimeValue {...props} />
      </Touchable>
      {isDialogOpen && <DateTimeDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
