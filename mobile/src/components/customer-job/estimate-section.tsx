import type { ReactElement } from 'react';
import type { CustomerJob, Estimate, EstimateStatus } from '@/api/schema.generated';
import { LineEvidence } from '@/components/inspections/line-evidence';
import { EstimateLineRow } from '@/components/money/estimate-line-row';
import { EstimateTotals } from '@/components/money/estimate-totals';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { AmountRow } from '@/components/money/totals-summary';
import type { LineSelectionState } from '@/components/money/use-line-selection';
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

interface EstimateSectionProps {
  job: CustomerJob;
  estimate: Estimate;
  selection: LineSelectionState;
}

export function EstimateSection({
  job,
  estimate,
  selection,
}: EstimateSectionProps): ReactElement | null {
  const { currency } = job;
  const title = TITLE_BY_STATUS[estimate.status];
  if (!title) {
    return null;
  }
  const isPending = estimate.status === 'sent';
  const isPriceChange = isPending && isExtraWork(estimate);
  const newLines = estimate.lines.filter((line) => !isPriceChange || !line.isPreviouslyApproved);
  const approvedLines = estimate.lines.filter((line) => !newLines.includes(line));
  const hasOptionalWork = isPending && newLines.some((line) => line.isOptional);
  return (
    <Section
      title={isPriceChange ? 'Updated estimate' : title}
      subtitle={hasOptionalWork ? 'Untick any optional work that you don’t want.' : undefined}
    >
      {isPriceChange && (
        <PriceChangeCard estimate={{ ...estimate, ...selection.preview }} currency={currency} />
      )}
      <ListCard>
        {isPending && estimate.note !== null && (
          <ListRow
            title="From the garage"
            subtitle={estimate.note}
            leading={<IconTile icon="comment" color={colors.violet} />}
          />
        )}
        {newLines.map((line) => (
          <Column key={line.id} gap="none">
            <EstimateLineRow
              estimate={estimate}
              line={line}
              currency={currency}
              detail={isPriceChange ? 'extra work' : undefined}
              selection={isPending ? selection : undefined}
            />
            <LineEvidence job={job} lineId={line.id} />
          </Column>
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
        <EstimateTotals estimate={estimate} currency={currency} selection={selection} />
      </ListCard>
    </Section>
  );
}
