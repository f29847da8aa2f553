import { type ReactElement, type ReactNode, useState } from 'react';
import type { Payment } from '@/api/schema.generated';
import { DocumentActions } from '@/components/documents/document-actions';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useIsAdmin } from '@/context/account-context';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PaymentCorrectionSheet } from './payment-correction-sheet';
import { formatPaymentTitle, getPaymentNoun } from './payment-messages';

interface ReceiptSheetProps {
  payment: Omit<Payment, 'isCorrected'>;
  customerId: string;
  currency: string;
  /** Shown above the receipt's actions. */
  children?: ReactNode;
  onClose: () => void;
}

/** The actions on the receipt of `payment`. An admin can also correct the payment. */
export function ReceiptSheet({
  payment,
  customerId,
  currency,
  children,
  onClose,
}: ReceiptSheetProps): ReactElement {
  const { id, totalAmount, date, reference } = payment;
  const isAdmin = useIsAdmin();
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (isCorrecting) {
    return <PaymentCorrectionSheet payment={payment} currency={currency} onClose={onClose} />;
  }
  const amountText = formatMoney(totalAmount, currency);
  const title = `Receipt for ${amountText}`;
  return (
    <BottomSheet
      title={formatPaymentTitle(payment)}
      subtitle={joinDetails(amountText, formatCalendarDate(date), reference)}
      footer={
        isAdmin && (
          <Button
            label={`Correct this ${getPaymentNoun(payment)}`}
            variant="secondary"
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
      onClose={onClose}
    >
      {children}
      <Section title="Receipt">
        <DocumentActions
          document={{ kind: 'receipt', id, title, fileName: `receipt-${date}.pdf` }}
          customerId={customerId}
        />
      </Section>
    </BottomSheet>
  );
}
