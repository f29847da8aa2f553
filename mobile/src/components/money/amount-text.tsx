import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { colors, type typography } from '@/constants/theme';
import { formatMoney } from '@/lib/money';

export interface AmountTextProps {
  amount: number;
  currency: string;
  variant?: keyof typeof typography;
  prefix?: string;
  /** Strikes the amount through. */
  isExcluded?: boolean;
}

export function AmountText({
  amount,
  currency,
  variant,
  prefix = '',
  isExcluded,
}: AmountTextProps): ReactElement {
  return (
    <Text variant={isExcluded ? 'body' : variant} style={isExcluded && styles.excluded}>
      {prefix + formatMoney(amount, currency)}
    </Text>
  );
}

const styles = StyleSheet.create({
  excluded: { color: colors.textMuted, textDecorationLine: 'line-through' },
});
