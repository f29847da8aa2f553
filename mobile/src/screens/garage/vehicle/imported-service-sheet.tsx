import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import type { ImportedService } from '@/api/schema.generated';
import { useDeleteImportedService, useUpdateImportedService } from '@/api/vehicle-history';
import { DateTimeField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import {
  createMoneySchema,
  longTextSchema,
  pastDateSchema,
  shortTextSchema,
} from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const entrySchema = yup.object({
  description: longTextSchema.required('Describe the work'),
  date: pastDateSchema,
  odometer: odometerSchema.optional().nullable(),
  documentNumber: shortTextSchema,
  hasNextDueDate: yup.boolean().required(),
  nextDueDate: yup
    .string()
    .defined()
    .when('hasNextDueDate', { is: true, then: (schema) => schema.required('Choose a day') }),
});

interface ImportedServiceSheetProps {
  service: ImportedService;
  onClose: () => void;
}

export function ImportedServiceSheet({
  service,
  onClose,
}: ImportedServiceSheetProps): ReactElement {
  const updateService = useUpdateImportedService(service.id);
  const deleteService = useDeleteImportedService(service.id);
  const requestConfirmation = useConfirmDialog();
  const serverValues = {
    description: service.description,
    date: service.date,
    odometer: service.odometer,
    total: service.total ?? undefined,
    documentNumber: service.documentNumber ?? '',
    hasNextDueDate: service.nextDueDate !== null,
    nextDueDate: service.nextDueDate ?? '',
  };
  const form = useAppForm({
    schema: entrySchema.shape({ total: createMoneySchema(service.currency) }),
    defaultValues: serverValues,
    serverValues,
    onSubmit: ({ odometer = null, total = null, hasNextDueDate, nextDueDate, ...values }) =>
      updateService({
        ...values,
        odometer,
        total,
        nextDueDate: hasNextDueDate ? nextDueDate : null,
      }),
    onSuccess() {
      showSuccessToast('Entry saved');
      onClose();
    },
  });
  const { control } = form;
  const isDueDateVisible = useWatch({ control, name: 'hasNextDueDate' });

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: 'It leaves this vehicle’s history. Importing the file again brings it back.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteService();
      showSuccessToast('Entry deleted');
      onClose();
    }
  }

  return (
    <FormSheet title="Edit imported entry" form={form} submitLabel="Save entry" onClose={onClose}>
      <TextField control={control} name="description" label="What was done" kind="multiline" />
      <FieldRow>
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <TextField
          control={control}
          name="odometer"
          label="Odometer"
          placeholder="Optional"
          kind="integer"
          unit={service.odometerUnit}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="total"
          label="Total"
          placeholder="Optional"
          kind="money"
          unit={service.currency}
        />
        <TextField
          control={control}
          name="documentNumber"
          label="Job or invoice no."
          placeholder="Optional"
        />
      </FieldRow>
      <SwitchField control={control} name="hasNextDueDate" label="Due again" />
      {isDueDateVisible && (
        <DateTimeField control={control} name="nextDueDate" label="Next due" mode="date" />
      )}
      <Button
        label="Delete entry"
        icon="trash-2"
        variant="danger"
        isCompact
        onPress={deleteIfConfirmed}
      />
    </FormSheet>
  );
}
