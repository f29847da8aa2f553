import { isFuture, lightFormat, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { ServiceRecord, Vehicle } from '@/api/schema.generated';
import { useDeleteLogEntry, useSaveLogEntry, useServiceRecords } from '@/api/service-records';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { getDeviceCurrency, getDeviceTimeZone } from '@/components/vehicles/device-defaults';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { longTextSchema, priceSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';
import { ReceiptField } from './receipt-field';

const logEntrySchema = yup.object({
  description: longTextSchema.required('Describe the work'),
  date: yup
    .string()
    .required('Choose a day')
    .test('date', 'Choose today or an earlier day', (date) => !isFuture(parseISO(date))),
  odometer: odometerSchema,
  cost: priceSchema.required('Enter the cost, or 0'),
  receiptChange: yup.string().nullable(),
});

interface LogEntrySheetProps {
  vehicle: Vehicle;
  /** Absent for a new entry. */
  record?: ServiceRecord;
  onClose: () => void;
}

export function LogEntrySheet({ vehicle, record, onClose }: LogEntrySheetProps): ReactElement {
  const saveLogEntry = useSaveLogEntry(vehicle.id, record?.id);
  const deleteLogEntry = useDeleteLogEntry();
  const requestConfirmation = useConfirmDialog();
  const newestRecord = useServiceRecords(vehicle.id).data?.[0];
  const currency = (record ?? newestRecord)?.currency ?? getDeviceCurrency();
  const form = useAppForm({
    schema: logEntrySchema,
    defaultValues: {
      description: record?.description ?? '',
      date: record?.date ?? lightFormat(new Date(), 'yyyy-MM-dd'),
      odometer: (record ?? vehicle).odometer ?? undefined,
      cost: record?.cost,
    },
    onSubmit: (values) => saveLogEntry({ ...values, currency, timeZone: getDeviceTimeZone() }),
    onSuccess() {
      showSuccessToast('Log entry saved');
      onClose();
    },
  });
  const { control } = form;

  async function deleteIfConfirmed(recordId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: 'It leaves the history, along with its odometer reading.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteLogEntry(recordId);
      showSuccessToast('Log entry deleted');
      onClose();
    }
  }

  return (
    <FormSheet
      title={record ? 'Edit log entry' : 'New log entry'}
      subtitle="Only you see it."
      form={form}
      submitLabel="Save entry"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label="What was done"
        placeholder="e.g. New wiper blades"
      />
      <DateTimeField control={control} name="date" label="Date" mode="date" />
      <FieldRow>
        <TextField
          control={control}
          name="odometer"
          label="Odometer"
          kind="integer"
          unit={vehicle.odometerUnit}
        />
        <TextField control={control} name="cost" label="Cost" kind="money" unit={currency} />
      </FieldRow>
      <ReceiptField
        control={control}
        name="receiptChange"
        label="Receipt"
        savedReceipt={record?.receipt}
      />
      {record && (
        <Button
          label="Delete entry"
          icon="trash-2"
          variant="danger"
          isCompact
          onPress={() => deleteIfConfirmed(record.id)}
        />
      )}
    </FormSheet>
  );
}
