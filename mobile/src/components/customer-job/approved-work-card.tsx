import { type ReactElement, useState } from 'react';
import type { CustomerJob, PricedWork } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { DepositRows } from '@/components/money/deposit-rows';
import { WorkBreakdown } from '@/components/money/work-breakdown';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';

function formatDepositSummary({ depositTotal, hasKeptPayments, currency }: CustomerJob): string {
  const amountText = formatMoney(depositTotal, currency);
  return hasKeptPayments ? `${amountText} already paid` : `Deposit of ${amountText} paid`;
}

export function ApprovedWorkCard({
  job,
  work,
}: {
  job: CustomerJob;
  work: PricedWork;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const { currency, depositTotal } = job;
  const hasDeposit = depositTotal > 0 && job.stage !== 'cancelled';
  return (
    <>
      <ListCard>
        <ListRow
          title="Approved work"
          subtitle={
            hasDeposit ? formatDepositSummary(job) : formatCount(work.groups.length, 'item')
          }
          leading={!isNarrowWindow && <IconTile icon="file-signature" color={colors.success} />}
          trailing={
            <Row gap="sm">
              <AmountText amount={work.total} currency={currency} variant="label" />
              <Icon name="chevron-right" color={colors.textMuted} />
            </Row>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <BottomSheet title="Approved work" onClose={() => setIsSheetOpen(false)}>
          <WorkBreakdown work={work} currency={currency} findings={job.inspection.findings} />
          {hasDeposit && (
            <ListCard>
              <DepositRows {...job} />
            </ListCard>
          )}
        </BottomSheet>
      )}
    </>
  );
}
