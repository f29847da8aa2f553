import { type ReactElement, useState } from 'react';
import { useRefundCustomer } from '@/api/customer-accounts';
import type { Job, Payment } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useIsAdmin } from '@/context/account-context';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { PaymentFormSheet } from './payment-form-sheet';
import { PaymentRow } from './payment-row';
import { findCurrentPayment } from './payment-selection';
import { ReceiptSheet } from './receipt-sheet';

/** Stays mounted without deposits, so that a sheet that removed the last one can complete. */
export function JobDeposits({ job }: { job: Job }): ReactElement {
  const { id: jobId, locationId, currency, deposits, depositTotal } = job;
  const isAdmin = useIsAdmin();
  const refundCustomer = useRefundCustomer(job.customerId);
  const [selectedDeposit, setSelectedDeposit] = useState<Payment | null>(null);
  const [isRefundSheetOpen, setIsRefundSheetOpen] = useState(false);
  const noun = job.hasKeptPayments ? 'Payment' : 'Deposit';
  const refundTitle = `Refund the ${noun.toLowerCase()}`;
  const refundAction = {
    label: 'Refund',
    accessibilityLabel: refundTitle,
    onPress: () => setIsRefundSheetOpen(true),
  };
  return (
    <>
      {deposits.length > 0 && (
        <Section
          title={deposits.length > 1 ? `${noun}s` : noun}
          subtitle={job.stage === 'cancelled' ? 'Now credit on the customer’s account' : undefined}
          action={isAdmin ? refundAction : undefined}
        >
          <ListCard>
            {deposits.map((deposit) => (
              <PaymentRow
                key={deposit.id}
                payment={deposit}
                currency={currency}
                detail={joinDetails(
                  getFirstName(deposit.byName),
                  deposit.reference,
                  deposit.isCorrected && 'corrected',
                )}
                onPress={() => setSelectedDeposit(deposit)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {selectedDeposit && (
        <ReceiptSheet
          customerId={job.customerId}
          payment={findCurrentPayment(deposits, selectedDeposit)}
          currency={currency}
          onClose={() => setSelectedDeposit(null)}
        />
      )}
      {isRefundSheetOpen && (
        <PaymentFormSheet
          kind="refund"
          title={refundTitle}
          subtitle={`${formatMoney(depositTotal, currency)} paid so far`}
          currency={currency}
          defaultAmount={depositTotal}
          defaultMethod={deposits.at(-1)?.method}
          onSubmit={(input) => refundCustomer({ ...input, jobId, locationId })}
          onClose={() => setIsRefundSheetOpen(false)}
        />
      )}
    </>
  );
}
