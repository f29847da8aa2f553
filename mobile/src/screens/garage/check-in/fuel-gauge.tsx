import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FuelLevel } from '@/api/schema.generated';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { LABEL_BY_FUEL_LEVEL } from './check-in-messages';

const SEGMENTS: { level: FuelLevel; symbol: string }[] = [
  { level: 'empty', symbol: 'E' },
  { level: 'quarter', symbol: '¼' },
  { level: 'half', symbol: '½' },
  { level: 'three_quarters', symbol: '¾' },
  { level: 'full', symbol: 'F' },
];

interface FuelGaugeProps {
  value: FuelLevel | null;
  onChange: (level: FuelLevel) => Promise<unknown>;
}

interface GaugeSegmentProps extends FuelGaugeProps {
  level: FuelLevel;
  symbol: string;
  isFilled: boolean;
}

function GaugeSegment({
  level,
  symbol,
  isFilled,
  value,
  onChange,
}: GaugeSegmentProps): ReactElement {
  const { runAction, isPending } = useAsyncAction(() => onChange(level));
  const isSelected = level === value;
  const backgroundColor = value === 'empty' && isSelected ? colors.danger : colors.accent;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={LABEL_BY_FUEL_LEVEL[level]}
      onPress={runAction}
      style={styles.segment}
    >
      <View style={[styles.bar, (isFilled || isPending) && { backgroundColor }]} />
      <Text variant="label" color={isSelected ? colors.text : colors.textMuted} isCentered>
        {symbol}
      </Text>
    </Touchable>
  );
}

export function FuelGauge(props: FuelGaugeProps): ReactElement {
  const selectedIndex = SEGMENTS.findIndex(({ level }) => level === props.value);
  return (
    <Row gap="xs" role="radiogroup" aria-label="Fuel level">
      {SEGMENTS.map((segment, index) => (
        <GaugeSegment
          key={segment.level}
          {...props}
          {...segment}
          isFilled={index <= selectedIndex}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'flex-end', gap: spacing.sm },
  bar: { height: spacing.md, borderRadius: radii.round, backgroundColor: colors.switchTrack },
});
