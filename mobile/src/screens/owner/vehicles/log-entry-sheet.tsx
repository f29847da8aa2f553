import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import type { ServiceRecord, Vehicle } from '@/api/schema.generated';
import { useDeleteLogEntry, useSaveLogEntry, useServiceRecords } from '@/api/service-records';
import { DateTimeField, SelectField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { CURRENCY_OPTIONS } from '@/components/garage/business-fields';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { getDeviceCurrency } from '@/components/vehicles/device-defaults';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { createMoneySchema, longTextSchema, pastDateSchema } from '@/lib/field-schemas';
import { getDeviceTimeZone } from '@/lib/locale';
import { showSuccessToast } from '@/lib/toasts';
import { ReceiptField } from './receipt-field';

const logEntrySchema = yup.lazy(({ currency }: { currency: string }) =>
  yup.object({
    description: longTextSchema.required('Describe the work'),
    date: pastDateSchema,
    odometer: odometerSchema.optional().nullable(),
    cost: createMoneySchema(currency).required('Enter the cost, or 0'),
    currency: yup.string().required('Choose a currency'),
    receiptChange: yup.string().nullable(),
  }),
);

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
  const confirmReading = useOdometerCheck();
  const { data: records = [] } = useServiceRecords(vehicle.id);

  /** `records` is ordered by date, newest first. */
  function findPreviousReading(date: string): Vehicle | ServiceRecord | undefined {
    const isCurrentReading = record !== undefined && record.odometer === vehicle.odometer;
    return isToday(parseISO(date)) && !isCurrentReading
      ? vehicle
      : records.find(
          (other) => other.id !== record?.id && other.date < date && other.odometer !== null,
        );
  }

  const form = useAppForm({
    schema: logEntrySchema,
    defaultValues: {
      description: record?.description ?? '',
      date: record?.date ?? lightFormat(new Date(), 'yyyy-MM-dd'),
      odometer: (record ?? vehicle).odometer,
      cost: record?.cost,
      currency: (record ?? records[0])?.currency ?? getDeviceCurrency(),
    },
    confirmSubmission: async ({ date, odometer }) =>
      (date === record?.date && odometer === record.odometer) ||
      confirmReading(odometer, findPreviousReading(date)),
    onSubmit: ({ odometer = null, ...values }) =>
      saveLogEntry({ ...values, odometer, timeZone: getDeviceTimeZone() }),
    onSuccess() {
      showSuccessToast('Log entry saved');
      onClose();
    },
  });
  const { control, setValue } = form;
  const [date, odometer, currency] = useWatch({ control, name: ['date', 'odometer', 'currency'] });

  // An edited number field holds a string.
  const shouldPrefill = !record && typeof odometer !== 'string';
  const prefilledOdometer = isToday(parseISO(date)) ? vehicle.odometer : null;
  useEffect(() => {
    if (shouldPrefill) {
      setValue('odometer', prefilledOdometer);
    }
  }, [shouldPrefill, prefilledOdometer, setValue]);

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
      subtitle="Private, unless you share the history."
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
      <FieldRow>
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <TextField
          control={control}
          name="odometer"
          label="Odometer"
          placeholder="Optional"
          kind="integer"
          unit={vehicle.odometerUnit}
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="cost" label="Cost" kind="money" unit={currency} />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
        />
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
