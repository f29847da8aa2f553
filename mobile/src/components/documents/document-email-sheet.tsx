import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useCustomer } from '@/api/customers';
import { type EmailableDocument, useEmailDocument } from '@/api/documents';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { emailSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const recipientSchema = yup.object({
  recipientEmail: emailSchema.required('Enter an email address'),
});

interface DocumentEmailSheetProps {
  document: EmailableDocument;
  customerId: string;
  onClose: () => void;
}

export function DocumentEmailSheet({
  document,
  customerId,
  onClose,
}: DocumentEmailSheetProps): ReactElement {
  const { data: customer } = useCustomer(customerId);
  const emailDocument = useEmailDocument(document);
  const serverValues = { recipientEmail: customer?.email ?? '' };
  const form = useAppForm({
    schema: recipientSchema,
    defaultValues: serverValues,
    serverValues,
    onSubmit: ({ recipientEmail }) => emailDocument(recipientEmail),
    onSuccess() {
      showSuccessToast('Email on its way');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Send by email"
      subtitle={document.title}
      form={form}
      submitLabel="Send email"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="recipientEmail"
        label="Email address"
        hint={
          customer?.email === null
            ? `${customer.name} has no email on file.`
            : 'The PDF is attached.'
        }
        kind="email"
      />
    </FormSheet>
  );
}
