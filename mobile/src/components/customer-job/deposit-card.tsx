import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { getDepositLabel } from '@/components/money/deposit-rows';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';

/** Renders only a deposit that `ApprovedWorkCard` does not show. */
export function DepositCard({ job }: { job: CustomerJob }): ReactElement | null {
  const isCancelled = job.stage === 'cancelled';
  if (job.depositTotal === 0 || (job.approvedWork && !isCancelled)) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={getDepositLabel(job.hasKeptPayments)}
        subtitle={
          isCancelled
            ? 'The garage can refund it, or keep it for next time'
            : 'It comes off your bill'
        }
        leading={<IconTile icon="coins" color={colors.success} />}
        trailing={<AmountText variant="label" amount={job.depositTotal} currency={job.currency} />}
      />
    </ListCard>
  );
}
