import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHistorySummary } from '@/api/service-records';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/lib/intl-formats';
import { formatMoney } from '@/lib/money';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card style={styles.statistic}>
      <Text variant="headline">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function HistoryStatistics({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { data: summary } = useHistorySummary(vehicleId);
  if (!summary?.recordCount) {
    return null;
  }
  const costs = summary.annualCosts.map(({ amount, currency }) => formatMoney(amount, currency));
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Statistic
        value={formatNumber(summary.recordCount)}
        label={summary.recordCount === 1 ? 'History entry' : 'History entries'}
      />
      <Statistic value={costs.join(' + ') || 'Nothing'} label="Spent in 12 months" />
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, minWidth: '40%', gap: 0, paddingVertical: spacing.md },
});
