import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SlotList } from '@/api/schema.generated';
import { CallButton } from '@/components/locations/call-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatShortDate, formatTime } from '@/lib/dates';
import { ChoiceTile } from './choice-tile';

interface SlotGridProps {
  slots: SlotList;
  timeZone: string;
  /** The garage's number, offered when no date has a slot. */
  phone: string | null;
  value: string;
  onChange: (start: string) => void;
  onDateChange: (date: string) => void;
}

/** Renders one date's open slots, or a button that selects the next date with a slot or calls `phone`. */
export function SlotGrid({
  slots: { items, nextOpenDate },
  timeZone,
  phone,
  value,
  onChange,
  onDateChange,
}: SlotGridProps): ReactElement {
  const cellWidth = useIsNarrowWindow() ? '33.33%' : '25%';
  if (items.length === 0) {
    return (
      <Card>
        <Text color={colors.textMuted} isCentered>
          {nextOpenDate ? 'No open times on this day.' : 'No open times in the coming weeks.'}
        </Text>
        {nextOpenDate === null ? (
          <CallButton phone={phone} label="Call the garage" />
        ) : (
          <Button
            label={`Next open day: ${formatShortDate(nextOpenDate)}`}
            variant="tinted"
            trailingIcon="arrow-right"
            isCompact
            onPress={() => onDateChange(nextOpenDate)}
          />
        )}
      </Card>
    );
  }
  return (
    <Row role="radiogroup" aria-label="Open times" gap="none" isWrapping style={styles.grid}>
      {items.map(({ start, freeBayCount }) => (
        <View key={start} style={[styles.cell, { width: cellWidth }]}>
          <ChoiceTile
            label={formatTime(start, timeZone)}
            accessibilityLabel={
              freeBayCount === 0 ? `${formatTime(start, timeZone)}, full` : undefined
            }
            isUnavailable={freeBayCount === 0}
            isSelected={start === value}
            onPress={() => onChange(start)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
