import type { ReactElement } from 'react';
import { useRecordDeposit } from '@/api/customer-accounts';
import type { Job } from '@/api/schema.generated';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PaymentFormSheet } from './payment-form-sheet';

export function DepositSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { currency, totals, depositTotal } = job;
  return (
    <PaymentFormSheet
      kind="deposit"
      title="Take a deposit"
      subtitle={joinDetails(
        totals.total > 0 ? `${formatMoney(totals.total, currency)} of work` : job.customerName,
        depositTotal > 0 && `${formatMoney(depositTotal, currency)} already paid`,
      )}
      currency={currency}
      amountHint="It comes off this job’s invoice."
      onSubmit={useRecordDeposit(job.id)}
      onClose={onClose}
    />
  );
}
