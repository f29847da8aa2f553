import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedAmount } from '@/components/ui/animated-amount';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/lib/money';

interface AmountFigureProps {
  label: string;
  amount: number;
  currency: string;
  variant?: 'label' | 'display';
}

export function AmountFigure({
  label,
  amount,
  currency,
  variant = 'label',
}: AmountFigureProps): ReactElement {
  return (
    <Column
      gap="none"
      accessible
      role="group"
      aria-label={`${label} ${formatMoney(amount, currency)}`}
      style={styles.figure}
    >
      <Text variant="caption">{label}</Text>
      <AnimatedAmount amount={amount} currency={currency} variant={variant} />
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%' },
});
