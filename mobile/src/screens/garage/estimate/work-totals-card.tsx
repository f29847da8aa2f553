import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJobProfit } from '@/api/job-profit';
import type { Job } from '@/api/schema.generated';
import { DepositRows } from '@/components/money/deposit-rows';
import { AmountRow, TotalsSummary } from '@/components/money/totals-summary';
import { listGroupLines } from '@/components/money/work-rules';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { useCanBill, useIsMechanic } from '@/context/account-context';
import { GrossProfitRow } from './gross-profit-row';
import { LineItemRow } from './line-item-row';
import { OutdatedTaxesNotice } from './outdated-taxes-notice';

/** The automatic fees, the job's discounts, the totals, and the part of the total that is approved. */
export function WorkTotalsCard({
  job,
  onEditLine,
}: {
  job: Job;
  onEditLine: (lineId: string) => void;
}): ReactElement {
  const { currency } = job;
  const canBill = useCanBill();
  const ungroupedLines = listGroupLines(job.lineItems, null);
  const isProfitVisible = !useIsMechanic() && job.stage !== 'cancelled';
  const { data: profit } = useJobProfit(job.id, { enabled: isProfitVisible });
  const hasApprovedWork = job.quote ? job.approvedTotal > 0 : job.canCreateInvoice;
  return (
    <ListCard>
      {ungroupedLines.length > 0 && (
        <Column gap="none" style={styles.lines}>
          {ungroupedLines.map((line) => (
            <LineItemRow key={line.id} job={job} line={line} onEdit={onEditLine} />
          ))}
        </Column>
      )}
      <TotalsSummary totals={job.totals} currency={currency} />
      {hasApprovedWork && job.unapprovedWork.length > 0 && (
        <Column gap="xs" style={styles.approval}>
          <AmountRow label="Approved so far" amount={job.approvedTotal} currency={currency} />
          <AmountRow label="Extra to approve" amount={job.additionalTotal} currency={currency} />
        </Column>
      )}
      {job.depositTotal > 0 && job.stage !== 'cancelled' && (
        <DepositRows
          depositTotal={job.depositTotal}
          hasKeptPayments={job.hasKeptPayments}
          amountDue={job.canCreateInvoice ? job.amountDue : undefined}
          currency={currency}
        />
      )}
      {isProfitVisible && profit && <GrossProfitRow profit={profit} currency={currency} />}
      {canBill && job.hasOutdatedTaxes && <OutdatedTaxesNotice job={job} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: spacing.xs },
  approval: { paddingVertical: spacing.md },
});
