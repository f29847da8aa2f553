import { type ReactElement, useState } from 'react';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { DateTimeInput } from './date-time-input';
import type { DateTimeDialogProps } from './date-time-input-props';

export function DateTimeDialog({ onChange, onClose, ...props }: DateTimeDialogProps): ReactElement {
  const [value, setValue] = useState(props.value);
  const isValid = value !== '' && value >= (props.minimumDate ?? '');

  function commitValue(): void {
    onClose();
    onChange(value);
  }

  return (
    <BottomSheet
      title={props.label}
      onClose={onClose}
      footer={<Button label="Done" isDisabled={!isValid} onPress={commitValue} />}
    >
      <DateTimeInput {...props} value={value} onChange={setValue} />
    </BottomSheet>
  );
}
