export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. Empty text means no value. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest selectable `YYYY-MM-DD` date. */
  minimumDate?: string;
}

export interface DateTimeDialogProps extends DateTimeInputProps {
  onClose: () => void;
}
