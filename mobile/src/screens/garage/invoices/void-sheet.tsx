import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useVoidInvoice } from '@/api/invoices';
import type { Invoice } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { longTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const voidSchema = yup.object({ reason: longTextSchema.required('Say why you are voiding it') });

export function VoidSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const voidInvoice = useVoidInvoice(invoice.id);
  const form = useAppForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    onSubmit: voidInvoice,
    onSuccess() {
      showSuccessToast(`${invoice.number} voided`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Void ${invoice.number}?`}
      form={form}
      submitLabel="Void this invoice"
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="This is final. The invoice stays on record under its number, and you can change the work and issue a new one."
        kind="multiline"
        autoFocus
      />
    </FormSheet>
  );
}
