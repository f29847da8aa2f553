import type { ReactElement } from 'react';
import type { Finding } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { AmountRow } from './totals-summary';
import { WorkGroupCard } from './work-group-card';
import { isExtraWork, listGroupLines } from './work-rules';
import { WorkTotals, type WorkTotalsProps } from './work-totals';

interface WorkBreakdownProps extends WorkTotalsProps {
  findings?: Finding[];
  /** Starts with the lines of every group hidden. */
  isCollapsed?: boolean;
}

/** Keeps the reference of `items` without `updates`, so that their cards do not render again. */
function mergeById<Item extends { id: string }>(
  items: Item[],
  updates: Partial<Item>[] = [],
): Item[] {
  return updates.length === 0
    ? items
    : items.map((item) => ({ ...item, ...updates.find(({ id }) => id === item.id) }));
}

/** A card for each group, then the totals. Beside extra work, the approved groups share one card. */
export function WorkBreakdown({
  findings = [],
  isCollapsed,
  ...props
}: WorkBreakdownProps): ReactElement {
  const { work, currency, selection } = props;
  const declinedLineIds = (selection ?? work.partialApproval)?.declinedLineIds ?? [];
  // A fee with a rate of the whole job changes with the selection.
  const approval = selection?.preview ?? work.partialApproval;
  const groups = mergeById(work.groups, approval?.repricedGroups);
  const workLines = mergeById(work.lines, approval?.repricedLines);
  const summarizedGroups = isExtraWork(work.lines)
    ? groups.filter((group) => group.isPreviouslyApproved)
    : [];
  const mountedSummaries = useIncrementalItems(summarizedGroups);
  const mountedGroups = useIncrementalItems(
    groups.filter((group) => !summarizedGroups.includes(group)),
    ({ id }) => 1 + listGroupLines(workLines, id).length,
  );
  return (
    <Column>
      {mountedGroups.map((group, index) => {
        const lines = listGroupLines(workLines, group.id);
        const hasLineDetails = lines.length > 1 || lines.some((line) => line.qty !== 1);
        const isExpanded = isExtraWork(lines) || (hasLineDetails && (!selection || index === 0));
        const isExcluded = lines.some((line) => declinedLineIds.includes(line.id));
        return (
          <WorkGroupCard
            key={group.id}
            group={group}
            workLines={workLines}
            currency={currency}
            isTaxInclusive={work.isTaxInclusive}
            findings={findings}
            declinedLineIds={isExcluded ? declinedLineIds : undefined}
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
            {mountedSummaries.map(({ id, title, subtotal }) => (
              <AmountRow key={id} label={title} amount={subtotal} currency={currency} />
            ))}
          </Column>
        </Card>
      )}
      <WorkTotals {...props} />
    </Column>
  );
}
