import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedAmount } from '@/components/ui/animated-amount';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney } from '@/lib/money';

interface Figure {
  label: string;
  amount: number;
  onPress: () => void;
}

interface TotalCardProps extends Figure {
  breakdown: (Figure & { color?: string })[];
}

/** Each bar shows its `amount` relative to the largest. A negative amount has an empty bar. */
export function TotalCard({ breakdown, ...total }: TotalCardProps): ReactElement {
  const { currency } = useCurrentGarage();
  const maxAmount = Math.max(...breakdown.map(({ amount }) => amount));
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${total.label} ${formatMoney(total.amount, currency)}`}
        onPress={total.onPress}
      >
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="caption">{total.label}</Text>
            <AnimatedAmount variant="display" amount={total.amount} currency={currency} />
          </Column>
          <Icon name="chevron-right" color={colors.textMuted} />
        </Row>
      </Touchable>
      {breakdown.map(({ label, amount, color = colors.accent, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.row}>
          <Row>
            <Text isFlexible>{label}</Text>
            <Text variant="label">{formatMoney(amount, currency)}</Text>
          </Row>
          <View aria-hidden>
            <ProgressBar
              label={label}
              progress={amount > 0 ? amount / maxAmount : 0}
              color={color}
            />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
});
