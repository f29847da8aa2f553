import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, maxFontScales, sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import type { Option } from './chips';
import { Text } from './text';
import { Touchable } from './touchable';

/** From this option count, the segments are distributed over the width of a phone. */
const MIN_JUSTIFIED_COUNT = 4;

interface SegmentsProps<Value> {
  /** A `count` above 0 follows the label. */
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs, for the `segments` of a `ScreenHeader`. */
export function Segments<Value>({ options, value, onChange }: SegmentsProps<Value>): ReactElement {
  const isJustified = !useIsWideWindow() && options.length >= MIN_JUSTIFIED_COUNT;
  const isNarrow = useIsNarrowWindow();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[styles.list, isJustified && styles.justified]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant={isNarrow ? 'captionStrong' : 'control'}
                color={isSelected ? colors.accent : colors.textMuted}
                maxFontSizeMultiplier={maxFontScales.header}
              >
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends under the header's gutter, so that segments scroll to the edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  list: { flexGrow: 1, flexDirection: 'row', gap: spacing.lg },
  justified: { justifyContent: 'space-between', gap: 0 },
  segment: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedSegment: { borderBottomColor: colors.accent },
});
