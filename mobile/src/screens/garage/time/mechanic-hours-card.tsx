import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HoursReport, MechanicHours } from '@/api/schema.generated';
import { formatHourCount } from '@/components/time/time-messages';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatNumber } from '@/lib/intl-formats';

interface HoursBarProps {
  label: string;
  hourCount: number;
  maxHourCount: number;
  color: string;
  onPress: () => void;
}

function HoursBar({ label, hourCount, maxHourCount, color, onPress }: HoursBarProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Row gap="xs">
        <Text isFlexible>{label}</Text>
        <Text variant="label">{formatHourCount(hourCount)}</Text>
        <Icon name="chevron-right" size={16} color={colors.textMuted} />
      </Row>
      <View aria-hidden>
        <ProgressBar
          label={label}
          progress={hourCount > 0 ? hourCount / maxHourCount : 0}
          color={color}
        />
      </View>
    </Touchable>
  );
}

/** The bars of all mechanics in `report` share one scale. */
export function MechanicHoursCard({
  report,
  hours,
}: {
  report: HoursReport;
  hours: MechanicHours;
}): ReactElement {
  const navigation = useNavigation();
  const { mechanicId, mechanicName, clockedHours, billedHours } = hours;
  const params = { from: report.from, to: report.to, mechanicId: mechanicId ?? undefined };
  const maxHourCount = Math.max(
    ...report.byMechanic.flatMap((row) => [row.clockedHours, row.billedHours]),
  );
  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="section" role="heading">
          {mechanicName ?? 'No mechanic'}
        </Text>
        {clockedHours > 0 && billedHours > 0 && (
          <Text variant="caption">
            {`${formatNumber(billedHours / clockedHours, { style: 'percent' })} billed`}
          </Text>
        )}
      </Row>
      {mechanicId !== null && (
        <HoursBar
          label="Clocked"
          hourCount={clockedHours}
          maxHourCount={maxHourCount}
          color={colors.blue}
          onPress={() => navigation.navigate('ClockedHours', params)}
        />
      )}
      <HoursBar
        label="Billed"
        hourCount={billedHours}
        maxHourCount={maxHourCount}
        color={colors.accent}
        onPress={() => navigation.navigate('BilledHours', params)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  bar: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
});
