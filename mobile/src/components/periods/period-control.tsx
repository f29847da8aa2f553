import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { RadioRow } from '@/components/ui/radio-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { DateRangeSheet } from './date-range-sheet';
import {
  CURRENT_MONTH,
  findPresetLabel,
  formatDateRange,
  formatPeriod,
  getDateRange,
  type Period,
  PERIOD_PRESETS,
  shiftPeriod,
} from './period-rules';

const UNBOUNDED_LABEL = 'All time';

interface PeriodControlProps {
  /** Undefined means no date limit. */
  period: Period | undefined;
  /** From `useCurrentDate`. */
  today: string;
  onChange: (period: Period) => void;
  /** Adds the option without a date limit. */
  onClear?: () => void;
  trailing?: ReactNode;
}

function PeriodSheet({
  period,
  today,
  onChange,
  onClear,
  onClose,
}: PeriodControlProps & { onClose: () => void }): ReactElement {
  const [isCustomRange, setIsCustomRange] = useState(false);
  if (isCustomRange) {
    const range = getDateRange(period ?? CURRENT_MONTH, today);
    return <DateRangeSheet range={range} onChange={onChange} onClose={onClose} />;
  }
  const selectedLabel = period ? findPresetLabel(period) : UNBOUNDED_LABEL;
  const options = PERIOD_PRESETS.map((preset) => ({
    title: preset.label,
    subtitle: formatDateRange(getDateRange(preset.period, today), today),
    onSelect: () => onChange(preset.period),
  }));
  if (onClear) {
    options.unshift({ title: UNBOUNDED_LABEL, subtitle: 'Every record', onSelect: onClear });
  }
  return (
    <BottomSheet title="Period" onClose={onClose}>
      <Column gap="none" role="radiogroup" aria-label="Period">
        {options.map(({ onSelect, ...option }) => (
          <RadioRow
            key={option.title}
            {...option}
            isSelected={option.title === selectedLabel}
            onPress={() => {
              onSelect();
              onClose();
            }}
          />
        ))}
        <RadioRow
          title="Other dates"
          subtitle="Choose the first and last day"
          trailing={<Icon name="chevron-right" color={colors.textMuted} />}
          isSelected={selectedLabel === undefined}
          onPress={() => setIsCustomRange(true)}
        />
      </Column>
    </BottomSheet>
  );
}

export function PeriodControl(props: PeriodControlProps): ReactElement {
  const { period, today, onChange, trailing } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthFormat = useIsNarrowWindow() ? 'short' : 'long';
  const label = period ? formatPeriod(period, today, monthFormat) : UNBOUNDED_LABEL;
  return (
    <Row gap="sm">
      {period && (
        <IconButton
          icon="chevron-left"
          label="Previous period"
          isRepeatable
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
      )}
      <Row justify="center" isFlexible>
        <Touchable
          aria-label={`Period: ${label}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <Text variant="section" isCentered style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.textMuted} />
        </Touchable>
      </Row>
      {period && getDateRange(period, today).to < today && (
        <IconButton
          icon="chevron-right"
          label="Next period"
          isRepeatable
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      )}
      {trailing}
      {isSheetOpen && <PeriodSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
