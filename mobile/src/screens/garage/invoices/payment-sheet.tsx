import type { ReactElement } from 'react';
import { useRecordPayment } from '@/api/invoices';
import type { Invoice, Payment, PaymentMethod } from '@/api/schema.generated';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PaymentFormSheet } from '../payments/payment-form-sheet';

interface PaymentSheetProps {
  invoice: Pick<Invoice, 'id' | 'currency' | 'paid' | 'balance'>;
  kind: Payment['kind'];
  /** Identifies the payer where the screen behind the sheet does not. */
  customerName?: string;
  defaultMethod?: PaymentMethod;
  onClose: () => void;
}

export function PaymentSheet({
  invoice,
  kind,
  customerName,
  ...sheetProps
}: PaymentSheetProps): ReactElement {
  const { id, currency, paid, balance } = invoice;
  const [maxAmount, limitLabel] =
    kind === 'refund' ? [paid, 'paid so far'] : [balance, 'left to pay'];
  return (
    <PaymentFormSheet
      {...sheetProps}
      kind={kind}
      title={`Record a ${kind}`}
      subtitle={joinDetails(customerName, `${formatMoney(maxAmount, currency)} ${limitLabel}`)}
      currency={currency}
      defaultAmount={maxAmount}
      onSubmit={useRecordPayment(id, kind)}
    />
  );
}
