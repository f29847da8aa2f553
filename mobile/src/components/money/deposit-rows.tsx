import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { AmountRow } from './totals-summary';

interface DepositRowsProps {
  depositTotal: number;
  hasKeptPayments: boolean;
  /** Undefined omits the second row. */
  amountDue?: number;
  currency: string;
}

export function getDepositLabel(hasKeptPayments: boolean): string {
  return hasKeptPayments ? 'Already paid' : 'Deposit paid';
}

/** The row of a `ListCard` that follows its `TotalsSummary`. */
export function DepositRows({
  depositTotal,
  hasKeptPayments,
  amountDue,
  currency,
}: DepositRowsProps): ReactElement {
  return (
    <Column gap="xs" style={styles.rows}>
      <AmountRow
        label={getDepositLabel(hasKeptPayments)}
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
