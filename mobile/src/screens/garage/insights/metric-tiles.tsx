import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Insights } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatNumber } from '@/lib/intl-formats';
import { ChangeBadge } from './change-badge';
import { formatHours, formatWholeMoney } from './insights-messages';

interface MetricTileProps {
  label: string;
  value: string;
  color?: string;
  onPress?: () => void;
  children: ReactNode;
}

function MetricTile({ label, value, color, onPress, children }: MetricTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Column gap="none">
        <Text variant="title" color={color}>
          {value}
        </Text>
        <Text variant="caption">{label}</Text>
      </Column>
      <Row gap="none">{children}</Row>
    </Card>
  );
}

export function MetricTiles({
  completedJobCount,
  turnaroundHours,
  comebackCount,
  unpaidBalance,
}: Insights): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <MetricTile label="Jobs done" value={formatNumber(completedJobCount.value ?? 0)}>
        <ChangeBadge changePct={completedJobCount.changePct} />
      </MetricTile>
      <MetricTile
        label="Turnaround"
        value={turnaroundHours.value === null ? '–' : formatHours(turnaroundHours.value)}
      >
        <ChangeBadge changePct={turnaroundHours.changePct} isLowerBetter />
      </MetricTile>
      <MetricTile
        label="Unpaid"
        value={formatWholeMoney(unpaidBalance, currency)}
        color={unpaidBalance > 0 ? colors.warning : colors.text}
        onPress={() =>
          navigation.navigate('GarageTabs', { screen: 'Jobs', params: { segment: 'invoices' } })
        }
      >
        <Text variant="captionStrong" color={colors.accent}>
          Invoices
        </Text>
        <Icon name="chevron-right" size={16} color={colors.accent} />
      </MetricTile>
      {Boolean(comebackCount.value || comebackCount.changePct) && (
        <MetricTile label="Comebacks" value={formatNumber(comebackCount.value ?? 0)}>
          <ChangeBadge changePct={comebackCount.changePct} isLowerBetter />
        </MetricTile>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
