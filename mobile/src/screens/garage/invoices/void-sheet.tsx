import type { ReactElement } from 'react';
import { useVoidInvoice } from '@/api/invoices';
import type { Invoice } from '@/api/schema.generated';
import { TextSheet } from '@/components/garage/text-sheet';
import { longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';

interface VoidSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function VoidSheet({ invoice, onClose }: VoidSheetProps): ReactElement {
  const { number, paid, currency } = invoice;
  const voidInvoice = useVoidInvoice(invoice.id);
  return (
    <TextSheet
      title={`Void ${number}?`}
      subtitle={
        paid > 0 ? `The ${formatMoney(paid, currency)} paid moves to the new invoice` : undefined
      }
      label="Reason"
      hint="This is final, and the customer is told. The invoice stays on record under its number, and you can change the work and issue a new one."
      schema={longTextSchema.required('Say why you are voiding it')}
      submitLabel="Void this invoice"
      submitVariant="danger"
      onSubmit={(reason) => voidInvoice({ reason, shouldKeepPayments: true })}
      onSuccess={() => showSuccessToast(`${number} voided`)}
      onClose={onClose}
    />
  );
}
