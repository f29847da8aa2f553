import type { ReactElement } from 'react';
import { useVoidInvoice } from '@/api/invoices';
import type { Invoice } from '@/api/schema.generated';
import { TextSheet } from '@/components/garage/text-sheet';
import { longTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

interface VoidSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function VoidSheet({ invoice, onClose }: VoidSheetProps): ReactElement {
  const voidInvoice = useVoidInvoice(invoice.id);
  return (
    <TextSheet
      title={`Void ${invoice.number}?`}
      label="Reason"
      hint="This is final. The invoice stays on record under its number, and you can change the work and issue a new one."
      schema={longTextSchema.required('Say why you are voiding it')}
      submitLabel="Void this invoice"
      submitVariant="danger"
      onSubmit={(reason) => voidInvoice({ reason })}
      onSuccess={() => showSuccessToast(`${invoice.number} voided`)}
      onClose={onClose}
    />
  );
}
