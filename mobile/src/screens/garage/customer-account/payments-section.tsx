import { type ReactElement, useState } from 'react';
import { useCustomerPayments } from '@/api/customer-accounts';
import type { CustomerPayment } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { formatCount, joinDetails } from '@/lib/text';
import { PaymentRow } from '../payments/payment-row';
import { findCurrentPayment } from '../payments/payment-selection';
import { PaymentDetailsSheet } from './payment-details-sheet';

function formatPaymentDetail({ allocations, corrections }: CustomerPayment): string {
  const invoiceAllocations = allocations.filter(({ invoiceId }) => invoiceId !== null);
  return joinDetails(
    invoiceAllocations.length > 1
      ? formatCount(invoiceAllocations.length, 'invoice')
      : (invoiceAllocations[0] ?? allocations[0])?.number,
    corrections.length > 0 && 'corrected',
  );
}

export function PaymentsSection({
  customerId,
  currency,
}: {
  customerId: string;
  currency: string;
}): ReactElement {
  const query = useCustomerPayments(customerId);
  const [selectedPayment, setSelectedPayment] = useState<CustomerPayment | null>(null);
  return (
    <Section title="Payments">
      <QueryState query={query} isInline>
        {(payments) => (
          <ListCard>
            {payments.length === 0 && (
              <ListRow
                title="No payments yet"
                subtitle="Money taken or refunded where you work shows here."
              />
            )}
            {payments.map((payment) => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                currency={currency}
                detail={formatPaymentDetail(payment)}
                onPress={() => setSelectedPayment(payment)}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      <LoadMoreButton query={query} label="Show earlier payments" />
      {selectedPayment && (
        <PaymentDetailsSheet
          payment={findCurrentPayment(query.data, selectedPayment)}
          customerId={customerId}
          currency={currency}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </Section>
  );
}
