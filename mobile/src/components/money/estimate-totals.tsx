import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { opacities } from '@/constants/theme';
import { TotalsSummary } from './totals-summary';
import type { LineSelectionState } from './use-line-selection';

interface EstimateTotalsProps {
  estimate: Estimate;
  currency: string;
  selection?: LineSelectionState;
}

/** The totals of the selected or approved lines, or the reason that there are none. */
export function EstimateTotals({
  estimate,
  currency,
  selection,
}: EstimateTotalsProps): ReactElement {
  if (selection?.status === 'empty') {
    return <ListRow title="Nothing to approve" subtitle="Tick at least one line, or decline." />;
  }
  if (selection?.status === 'offline') {
    return <ListRow title="The new total will show when you’re back online" />;
  }
  if (selection?.status === 'error') {
    return (
      <ListRow
        title="Couldn’t load the new total"
        control={
          <Button label="Retry" variant="tinted" isCompact onPress={selection.retryPreview} />
        }
      />
    );
  }
  const isLoading = selection?.status === 'loading';
  return (
    <View aria-busy={isLoading} aria-live="polite" style={isLoading && styles.loading}>
      <TotalsSummary
        totals={selection?.preview ?? estimate.partialApproval ?? estimate}
        currency={currency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: opacities.disabled },
});
