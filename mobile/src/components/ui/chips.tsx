import { type ReactElement, type Ref, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Text } from './text';
import { Touchable } from './touchable';

/** Leaves part of the next chip visible beside a long label in a scrolling group. */
const MAX_CHIP_WIDTH_RATIO = 0.8;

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

interface ChipProps {
  ref?: Ref<View>;
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  /** Truncates `label` to one line of this width. */
  maxWidth?: number;
  onPress: () => void;
}

function Chip({ ref, role, label, isSelected, maxWidth, onPress }: ChipProps): ReactElement {
  const color = isSelected ? colors.textOnAccent : colors.text;
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View ref={ref} style={[styles.chip, isSelected && styles.selectedChip, { maxWidth }]}>
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={maxWidth ? 1 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A multiple choice among a few options. `onChange` receives the values in the order of `options`. */
export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
}: Pick<ChipsProps<Value>, 'label' | 'options'> & {
  values: Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const allValues = options.map(({ value }) => value);
    onChange(allValues.filter((value) => values.includes(value) !== (value === toggledValue)));
  }

  return (
    <View role="group" aria-label={label} style={[styles.group, styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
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
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? selectedChipRef : undefined}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          maxWidth={viewportWidth > 0 ? viewportWidth * MAX_CHIP_WIDTH_RATIO : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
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
