import type { ReactElement } from 'react';
import type { CustomerPayment } from '@/api/schema.generated';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { AmountText } from '@/components/money/amount-text';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { ReceiptSheet } from '../payments/receipt-sheet';

interface PaymentDetailsSheetProps {
  payment: CustomerPayment;
  customerId: string;
  currency: string;
  onClose: () => void;
}

/** The allocations and the correction history of `payment`. */
export function PaymentDetailsSheet({
  payment,
  currency,
  ...sheetProps
}: PaymentDetailsSheetProps): ReactElement {
  const { amount, allocations, corrections } = payment;
  const location = useGarageLocation(payment.locationId);
  return (
    <ReceiptSheet payment={{ ...payment, totalAmount: amount }} currency={currency} {...sheetProps}>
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
    </ReceiptSheet>
  );
}
