import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { AmountRow } from './totals-summary';

interface DepositRowsProps {
  depositTotal: number;
  /** Undefined omits the second row. */
  amountDue?: number;
  currency: string;
}

/** The row of a `ListCard` that follows its `TotalsSummary`. */
export function DepositRows({ depositTotal, amountDue, currency }: DepositRowsProps): ReactElement {
  return (
    <Column gap="xs" style={styles.rows}>
      <AmountRow
        label="Deposit paid"
        amount={amountDue === undefined ? depositTotal : -depositTotal}
        currency={currency}
        amountVariant="body"
      />
      {amountDue !== undefined && (
        <AmountRow label="To pay" amount={amountDue} currency={currency} amountVariant="label" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.md },
});
