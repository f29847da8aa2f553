import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto further lines, as in a form. The default scrolls horizontally. */
  isWrapping?: boolean;
}

/** A single choice among a few options. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChipsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const groupRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  // Centres the selected chip, which another screen may have selected outside the visible range.
  useEffect(() => {
    if (groupRef.current && viewportWidth > 0) {
      selectedChipRef.current?.measureLayout(groupRef.current, (left, _top, width) =>
        scrollViewRef.current?.scrollTo({ x: Math.max(0, left - (viewportWidth - width) / 2) }),
      );
    }
  }, [value, viewportWidth]);

  const group = (
    <View
      ref={groupRef}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping ? styles.wrapping : styles.inset]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              ref={isSelected ? selectedChipRef : undefined}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? colors.textOnAccent : colors.text}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (isWrapping) {
    return group;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends under the screen's gutter, so that chips scroll to the edge.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  inset: { paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceElevated,
  },
  selectedChip: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
});
