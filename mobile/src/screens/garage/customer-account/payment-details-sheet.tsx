import { type ReactElement, useState } from 'react';
import type { CustomerPayment } from '@/api/schema.generated';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { AmountText } from '@/components/money/amount-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useIsAdmin } from '@/context/account-context';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { PaymentCorrectionSheet } from '../payments/payment-correction-sheet';
import { formatPaymentTitle, getPaymentNoun } from '../payments/payment-messages';

interface PaymentDetailsSheetProps {
  payment: CustomerPayment;
  currency: string;
  onClose: () => void;
}

/** The allocations and the correction history of `payment`. */
export function PaymentDetailsSheet({
  payment,
  currency,
  onClose,
}: PaymentDetailsSheetProps): ReactElement {
  const { amount, allocations, corrections } = payment;
  const isAdmin = useIsAdmin();
  const location = useGarageLocation(payment.locationId);
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (isCorrecting) {
    return (
      <PaymentCorrectionSheet
        payment={{ ...payment, totalAmount: amount }}
        currency={currency}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={formatPaymentTitle(payment)}
      subtitle={joinDetails(
        formatMoney(amount, currency),
        formatCalendarDate(payment.date),
        payment.reference,
      )}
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
      {allocations.length > 0 && (
        <ListCard>
          {allocations.map((allocation) => (
            <ListRow
              key={allocation.number}
              title={allocation.number}
              trailing={<AmountText amount={allocation.amount} currency={currency} />}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          title={`Recorded by ${payment.byName}`}
          subtitle={joinDetails(location?.name, payment.note)}
        />
        {corrections.map((correction, index) => (
          <ListRow
            key={index}
            title={`Corrected by ${correction.byName}`}
            subtitle={joinDetails(
              `Was ${formatMoney(correction.previousAmount, currency)}`,
              PAYMENT_METHOD_APPEARANCE[correction.previousMethod].label,
              formatCalendarDate(correction.previousDate),
              correction.previousReference,
              correction.reason,
            )}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
