import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EstimateLine, LineValues } from '@/api/schema.generated';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { formatLineDetail, formatLineTitle } from './line-calculation';
import { PricedLineRow } from './priced-line-row';
import { AmountRow } from './totals-summary';
import { isPendingRemoval } from './work-rules';

interface WorkLineRowProps {
  line: Omit<EstimateLine, 'isOptional' | 'isPreviouslyApproved'>;
  currency: string;
  groupTitle?: string;
  detail?: string;
  isExcluded: boolean;
}

/** A line of an estimate. An increase shows its approved and its new values. */
export function WorkLineRow(props: WorkLineRowProps): ReactElement {
  const { line, currency, groupTitle, isExcluded } = props;
  const { kind, previousValues } = line;
  if (!previousValues) {
    return <PricedLineRow {...props} />;
  }
  const formatLabel = (prefix: string, values: LineValues): string =>
    joinDetails(prefix, formatLineDetail({ ...values, kind }, currency));
  return (
    <Column gap="none" style={styles.increase}>
      <Text>{formatLineTitle(line, groupTitle)}</Text>
      <AmountRow
        label={formatLabel('Was', previousValues)}
        amount={previousValues.total}
        currency={currency}
      />
      <AmountRow
        label={isPendingRemoval(line) ? 'Now · discount removed' : formatLabel('Now', line)}
        amount={line.total}
        currency={currency}
        amountVariant="body"
        isExcluded={isExcluded}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  increase: { paddingVertical: spacing.xs },
});
