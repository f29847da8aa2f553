import { type ReactElement, useState } from 'react';
import type { JobInvoice } from '@/api/schema.generated';
import { Button, type ButtonProps } from '@/components/ui/button';
import { PaymentSheet } from '../invoices/payment-sheet';

interface RecordPaymentButtonProps {
  invoice: JobInvoice;
  currency: string;
  variant: ButtonProps['variant'];
}

export function RecordPaymentButton({
  invoice,
  currency,
  variant,
}: RecordPaymentButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Record payment"
        icon="credit-card"
        variant={variant}
        isCompact={variant !== 'primary'}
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
