import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TakingsPayment } from '@/api/schema.generated';
import type { DateRange } from '@/components/periods/period-rules';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatCount, getFirstName, joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { formatPaymentTitle, getPaymentNoun } from '../payments/payment-messages';
import { AmountRow } from './amount-row';
import { formatRecordDate } from './report-messages';

export function TakingsPaymentRow({
  payment,
  range,
}: {
  payment: TakingsPayment;
  range: DateRange;
}): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(payment.locationId);
  const invoiceAllocations = payment.allocations.filter(({ invoiceId }) => invoiceId !== null);
  const isSplit = invoiceAllocations.length > 1;
  const allocation = invoiceAllocations[0] ?? payment.allocations[0];

  function openRecord(): void {
    if (isSplit || !allocation) {
      navigation.navigate('Customer', { customerId: payment.customerId });
    } else if (allocation.invoiceId) {
      navigation.navigate('Invoice', { invoiceId: allocation.invoiceId });
    } else {
      navigation.navigate('JobCard', { jobId: allocation.jobId });
    }
  }

  return (
    <AmountRow
      title={payment.customerName}
      subtitle={joinDetails(
        formatRecordDate(payment.date, range),
        getPaymentNoun(payment) === 'payment'
          ? PAYMENT_METHOD_APPEARANCE[payment.method].label
          : formatPaymentTitle(payment),
        payment.reference,
        isSplit ? formatCount(invoiceAllocations.length, 'invoice') : allocation?.number,
        getFirstName(payment.byName),
        locationLabel,
      )}
      amount={payment.amount}
      onPress={openRecord}
    />
  );
}
