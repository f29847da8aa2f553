import type { ReactElement } from 'react';
import { useRecordPayment } from '@/api/invoices';
import type { Invoice, PaymentMethod } from '@/api/schema.generated';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PaymentFormSheet } from '../payments/payment-form-sheet';

interface PaymentSheetProps {
  invoice: Pick<Invoice, 'id' | 'currency' | 'balance'>;
  /** Identifies the payer where the screen behind the sheet does not. */
  customerName?: string;
  defaultMethod?: PaymentMethod;
  onClose: () => void;
}

export function PaymentSheet({
  invoice,
  customerName,
  ...sheetProps
}: PaymentSheetProps): ReactElement {
  const { id, currency, balance } = invoice;
  return (
    <PaymentFormSheet
      {...sheetProps}
      kind="payment"
      title="Record a payment"
      subtitle={joinDetails(customerName, `${formatMoney(balance, currency)} left to pay`)}
      currency={currency}
      defaultAmount={balance}
      onSubmit={useRecordPayment(id)}
    />
  );
}
