import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobProfit } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export function GrossProfitRow({
  profit,
  currency,
}: {
  profit: JobProfit;
  currency: string;
}): ReactElement {
  const { grossProfit, marginPct, uncostedSubtotal } = profit;
  const marginText = marginPct !== null && `${formatQuantity(marginPct)}%`;
  return (
    <Column gap="xs" accessible style={styles.row}>
      <Row>
        <Text variant="caption" isFlexible>
          Gross profit
        </Text>
        <Text color={grossProfit < 0 ? colors.danger : undefined}>
          {joinDetails(formatMoney(grossProfit, currency), marginText)}
        </Text>
      </Row>
      {uncostedSubtotal > 0 && (
        <Text variant="caption">
          Leaves out {formatMoney(uncostedSubtotal, currency)} with no cost entered.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
