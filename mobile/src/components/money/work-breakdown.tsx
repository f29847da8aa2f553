import type { ReactElement } from 'react';
import type { Finding } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { AmountRow } from './totals-summary';
import { WorkGroupCard } from './work-group-card';
import { isExtraWork, listGroupLines } from './work-rules';
import { WorkTotals, type WorkTotalsProps } from './work-totals';

interface WorkBreakdownProps extends WorkTotalsProps {
  findings?: Finding[];
  /** Starts with the lines of every group hidden. */
  isCollapsed?: boolean;
}

/** A card for each group, then the totals. Beside extra work, the approved groups share one card. */
export function WorkBreakdown({
  findings = [],
  isCollapsed,
  ...props
}: WorkBreakdownProps): ReactElement {
  const { work, currency, selection } = props;
  const declinedLineIds = (selection ?? work.partialApproval)?.declinedLineIds ?? [];
  const summarizedGroups = isExtraWork(work.lines)
    ? work.groups.filter((group) => group.isPreviouslyApproved)
    : [];
  return (
    <Column>
      {work.groups
        .filter((group) => !summarizedGroups.includes(group))
        .map((group, index) => {
          const lines = listGroupLines(work.lines, group.id);
          const hasLineDetails = lines.length > 1 || lines.some((line) => line.qty !== 1);
          const isExpanded = isExtraWork(lines) || (hasLineDetails && (!selection || index === 0));
          return (
            <WorkGroupCard
              key={group.id}
              group={group}
              lines={lines}
              currency={currency}
              findings={findings}
              declinedLineIds={declinedLineIds}
              isInitiallyExpanded={!isCollapsed && isExpanded}
              onToggle={selection?.toggleGroup}
            />
          );
        })}
      {summarizedGroups.length > 0 && (
        <Card>
          <Row>
            <Badge label="Already approved" icon="check" color={colors.success} />
          </Row>
          <Column gap="xs">
            {summarizedGroups.map(({ id, title, subtotal }) => (
              <AmountRow key={id} label={title} amount={subtotal} currency={currency} />
            ))}
          </Column>
        </Card>
      )}
      <WorkTotals {...props} />
    </Column>
  );
}
