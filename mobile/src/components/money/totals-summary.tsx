import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Totals } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { AmountText } from './amount-text';

interface AmountRowProps {
  label: string;
  amount: number;
  currency: string;
  isEmphasized?: boolean;
}

export function AmountRow({ label, amount, currency, isEmphasized }: AmountRowProps): ReactElement {
  const variant = isEmphasized ? 'section' : 'caption';
  return (
    <Row accessible role="group" aria-label={`${label} ${formatMoney(amount, currency)}`}>
      <Text variant={variant} isFlexible>
        {label}
      </Text>
      <AmountText amount={amount} currency={currency} variant={variant} />
    </Row>
  );
}

/** The last row of a `ListCard` of priced lines. */
export function TotalsSummary({
  totals,
  currency,
}: {
  totals: Totals;
  currency: string;
}): ReactElement {
  return (
    <Column gap="xs" style={styles.summary}>
      <AmountRow label="Subtotal" amount={totals.subtotal} currency={currency} />
      <AmountRow
        label={`Tax ${formatQuantity(totals.taxRatePct)}%`}
        amount={totals.tax}
        currency={currency}
      />
      <AmountRow label="Total" amount={totals.total} currency={currency} isEmphasized />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
});
