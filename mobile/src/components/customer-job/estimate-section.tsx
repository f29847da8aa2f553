import type { ReactElement } from 'react';
import type { Estimate, EstimateStatus } from '@/api/schema.generated';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { AmountRow, TotalsSummary } from '@/components/money/totals-summary';
import { Card, ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { isExtraWork } from './estimate-rules';

/** A superseded or withdrawn version has no title, because its prices no longer apply. */
const TITLE_BY_STATUS: Partial<Record<EstimateStatus, string>> = {
  sent: 'Estimate',
  approved: 'Approved estimate',
  declined: 'Declined estimate',
};

interface EstimateProps {
  estimate: Estimate;
  currency: string;
}

function PriceChangeCard({ estimate, currency }: EstimateProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <AmountRow
          label="Already approved"
          amount={estimate.previouslyApprovedTotal}
          currency={currency}
        />
        <AmountRow label="Extra work" amount={estimate.additionalTotal} currency={currency} />
        <AmountRow label="New total" amount={estimate.total} currency={currency} isEmphasized />
      </Column>
    </Card>
  );
}

export function EstimateSection({ estimate, currency }: EstimateProps): ReactElement | null {
  const title = TITLE_BY_STATUS[estimate.status];
  if (!title) {
    return null;
  }
  const isPending = estimate.status === 'sent';
  const isPriceChange = isPending && isExtraWork(estimate);
  const newLines = estimate.lines.filter((line) => !isPriceChange || !line.isPreviouslyApproved);
  const approvedLines = estimate.lines.filter((line) => !newLines.includes(line));
  return (
    <Section title={isPriceChange ? 'Updated estimate' : title}>
      {isPriceChange && <PriceChangeCard estimate={estimate} currency={currency} />}
      <ListCard>
        {isPending && estimate.note !== null && (
          <ListRow
            title="From the garage"
            subtitle={estimate.note}
            leading={<IconTile icon="comment" color={colors.violet} />}
          />
        )}
        {newLines.map((line) => (
          <PricedLineRow
            key={line.id}
            line={line}
            currency={currency}
            detail={isPriceChange ? 'extra work' : undefined}
          />
        ))}
        {approvedLines.map((line) => (
          <PricedLineRow
            key={line.id}
            line={line}
            currency={currency}
            detail="already approved"
            leading={<IconTile icon="check" color={colors.textMuted} />}
          />
        ))}
        <TotalsSummary totals={estimate} currency={currency} />
      </ListCard>
    </Section>
  );
}
