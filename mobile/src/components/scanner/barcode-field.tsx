import type { ReactElement } from 'react';
import { type FieldValues, useFormContext } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/form/text-fields';
import type { BarcodeFormat } from './barcode-formats';
import { ScanButton } from './scan-button';

/** A code that can be typed or scanned. */
export function BarcodeField<Values extends FieldValues>({
  format,
  ...props
}: TextFieldProps<Values> & { format: BarcodeFormat }): ReactElement {
  const { setValue } = useFormContext();
  const setCode = (code: string): void =>
    setValue<string>(props.name, code, { shouldDirty: true, shouldValidate: true });
  return (
    <TextField kind="code" trailing={<ScanButton format={format} onScan={setCode} />} {...props} />
  );
}
