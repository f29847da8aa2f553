import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PartialApproval, PricedWork } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Divider, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { opacities, spacing } from '@/constants/theme';
import { AmountRow, TotalsSummary } from './totals-summary';
import type { GroupSelectionState } from './use-group-selection';
import { WorkLineRow } from './work-line-row';
import { isExtraWork, listGroupLines } from './work-rules';

export interface WorkTotalsProps {
  work: PricedWork & { partialApproval?: PartialApproval | null };
  currency: string;
  /** Present while `work` awaits an answer. */
  selection?: GroupSelectionState;
}

/** Returns the reason that `selection` has no totals, or null if it has them. */
function renderSelectionNotice({ status, retryPreview }: GroupSelectionState): ReactElement | null {
  if (status === 'empty') {
    return <ListRow title="Nothing to approve" subtitle="Select at least one item, or decline." />;
  }
  if (status === 'offline') {
    return <ListRow title="The new total will show when you’re back online" />;
  }
  return status === 'error' ? (
    <ListRow
      title="Couldn’t load the new total"
      control={<Button label="Retry" variant="tinted" isCompact onPress={retryPreview} />}
    />
  ) : null;
}

/** The automatic fees, the job's discounts, and the totals of the selected or approved work. */
export function WorkTotals({ work, currency, selection }: WorkTotalsProps): ReactElement {
  const notice = selection && renderSelectionNotice(selection);
  if (notice) {
    return <ListCard>{notice}</ListCard>;
  }
  const approval = selection?.preview ?? work.partialApproval;
  const totals = approval ?? work;
  const ungroupedLines = approval?.jobDiscounts ?? listGroupLines(work.lines, null);
  const isExtra = isExtraWork(work.lines);
  const isLoading = selection?.status === 'loading';
  return (
    <View aria-busy={isLoading} aria-live="polite" style={isLoading && styles.loading}>
      <ListCard>
        {ungroupedLines.map((line) => (
          <View key={line.id} style={styles.spaced}>
            <WorkLineRow
              line={line}
              currency={currency}
              isExcluded={approval?.declinedLineIds.includes(line.id) ?? false}
            />
          </View>
        ))}
        <TotalsSummary
          totals={totals}
          currency={currency}
          totalLabel={isExtra ? 'New total' : 'Total'}
        >
          {isExtra && (
            <>
              <View style={styles.spaced}>
                <Divider />
              </View>
              <AmountRow
                label="Already approved"
                amount={work.previouslyApprovedTotal}
                currency={currency}
              />
              <AmountRow
                label={totals.isTaxExempt ? 'Extra' : 'Extra with tax'}
                amount={totals.additionalTotal}
                currency={currency}
                amountVariant="label"
              />
            </>
          )}
        </TotalsSummary>
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: opacities.disabled },
  spaced: { paddingVertical: spacing.xs },
});
