import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Totals } from '@/api/schema.generated';
import { AnimatedAmount } from '@/components/ui/animated-amount';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { AmountText, type AmountTextProps } from './amount-text';
import { listTaxRows } from './tax-rows';

interface AmountRowProps extends Omit<AmountTextProps, 'variant'> {
  label: string;
  /** Defaults to the variant of `label`. */
  amountVariant?: AmountTextProps['variant'];
  /** Marks a total, which counts to each new `amount` and ignores `prefix` and `isExcluded`. */
  isEmphasized?: boolean;
}

export function AmountRow({
  label,
  amountVariant,
  isEmphasized,
  ...amountProps
}: AmountRowProps): ReactElement {
  const { amount, currency } = amountProps;
  const variant = isEmphasized ? 'section' : 'caption';
  return (
    <Row accessible role="group" aria-label={`${label} ${formatMoney(amount, currency)}`}>
      <Text variant={variant} isFlexible>
        {label}
      </Text>
      {isEmphasized ? (
        <AnimatedAmount amount={amount} currency={currency} variant={amountVariant ?? variant} />
      ) : (
        <AmountText {...amountProps} variant={amountVariant ?? variant} />
      )}
    </Row>
  );
}

interface TotalsSummaryProps {
  totals: Totals;
  currency: string;
  totalLabel?: string;
  /** Rows between the taxes and the total. */
  children?: ReactNode;
}

/** The last row of a `ListCard` of priced lines. */
export function TotalsSummary({
  totals,
  currency,
  totalLabel = 'Total',
  children,
}: TotalsSummaryProps): ReactElement {
  return (
    <Column gap="xs" style={styles.summary}>
      {listTaxRows(totals, currency).map((row) => (
        <AmountRow key={row.label} {...row} currency={currency} />
      ))}
      {children}
      <AmountRow label={totalLabel} amount={totals.total} currency={currency} isEmphasized />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
});
