import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { Supplier } from '@/api/schema.generated';
import { useCreateSupplier, useUpdateSupplier } from '@/api/suppliers';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { createOptionalPhoneSchema, emailSchema, shortTextSchema } from '@/lib/field-schemas';
import { formatPhone } from '@/lib/phone';

interface SupplierFormSheetProps {
  /** Absent for a new supplier. */
  supplier?: Supplier;
  onSave: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierFormSheet({
  supplier,
  onSave,
  onClose,
}: SupplierFormSheetProps): ReactElement {
  const countryCode = useGarageCountryCode();
  const createSupplier = useCreateSupplier();
  const updateSupplier = useUpdateSupplier();
  const requestConfirmation = useConfirmDialog();
  const serverValues = {
    name: supplier?.name ?? '',
    phone: supplier?.phone ? formatPhone(supplier.phone, countryCode) : '',
    email: supplier?.email ?? '',
  };
  const form = useAppForm({
    schema: yup.object({
      name: shortTextSchema.required('Enter a name'),
      phone: createOptionalPhoneSchema(countryCode),
      email: emailSchema,
    }),
    defaultValues: serverValues,
    serverValues,
    onSubmit: (values) =>
      supplier ? updateSupplier({ ...values, id: supplier.id }) : createSupplier(values),
    onSuccess: onSave,
  });

  async function archiveSupplier({ id, name }: Supplier): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'Their orders and returns stay on record.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await updateSupplier({ id, isArchived: true });
      onClose();
    }
  }

  return (
    <FormSheet
      title={supplier ? 'Edit supplier' : 'New supplier'}
      form={form}
      submitLabel="Save supplier"
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" kind="name" />
      <TextField control={form.control} name="phone" label="Phone (optional)" kind="phone" />
      <TextField
        control={form.control}
        name="email"
        label="Email (optional)"
        kind="email"
        hint="Add it to send them orders by email."
      />
      {supplier && (
        <Button
          label="Remove supplier"
          variant="danger"
          isCompact
          onPress={() => archiveSupplier(supplier)}
        />
      )}
    </FormSheet>
  );
}
