import { type ReactElement, useState } from 'react';
import type { JobInvoice } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { formatMoney } from '@/lib/money';
import { PaymentSheet } from '../invoices/payment-sheet';

interface CollectPaymentButtonProps {
  invoice: JobInvoice;
  currency: string;
}

export function CollectPaymentButton({
  invoice,
  currency,
}: CollectPaymentButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={`Collect ${formatMoney(invoice.balance, currency)}`}
        icon="credit-card"
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PaymentSheet
          invoice={{ ...invoice, currency }}
          kind="payment"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
