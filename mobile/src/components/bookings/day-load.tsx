import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DayLoad } from '@/api/schema.generated';
import { colors, getTint } from '@/constants/theme';

const BAR_HEIGHT = 4;

export function formatDayLoad({ bookedMinutes, capacityMinutes, isOverbooked }: DayLoad): string {
  if (isOverbooked || bookedMinutes >= capacityMinutes) {
    return isOverbooked ? 'Overbooked' : 'Fully booked';
  }
  return `${Math.min(99, Math.ceil((100 * bookedMinutes) / capacityMinutes))}% booked`;
}

interface DayLoadBarProps {
  /** Undefined keeps the bar's space empty. */
  load: DayLoad | undefined;
  /** Overrides the colour that stands for the load. */
  color?: string;
  style?: ViewStyle;
}

function getLoadColor(ratio: number): string {
  if (ratio >= 1) {
    return colors.danger;
  }
  return ratio >= 0.75 ? colors.warning : colors.success;
}

export function DayLoadBar({ load, color, style }: DayLoadBarProps): ReactElement {
  const ratio = load ? Math.min(1, load.bookedMinutes / load.capacityMinutes) : 0;
  const barColor = color ?? (load?.isOverbooked ? colors.danger : getLoadColor(ratio));
  const trackColor = getTint(color ?? colors.text);
  return (
    <View style={[styles.track, load && { backgroundColor: trackColor }, style]}>
      <View style={{ width: `${100 * ratio}%`, height: BAR_HEIGHT, backgroundColor: barColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
