import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface ChoiceTileProps {
  label: string;
  /** Shown above `label`. */
  caption?: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  /** Uses the accent colour for the text while the tile is enabled and not selected. */
  isHighlighted?: boolean;
  /** Draws an outline without a fill, and strikes `label` through. */
  isUnavailable?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: ViewStyle;
  /** Shown below `label`. */
  children?: ReactNode;
}

/** A day or a time, as one option of a radio group. */
export function ChoiceTile({
  label,
  caption,
  isSelected,
  isUnavailable,
  ...props
}: ChoiceTileProps): ReactElement {
  const isFilled = isSelected && !isUnavailable;
  const baseColor = isUnavailable ? colors.textMuted : undefined;
  const isAccented = isSelected || (props.isHighlighted && !props.isDisabled);
  const unfilledColor = isAccented ? colors.accent : baseColor;
  const color = isFilled ? colors.textOnAccent : unfilledColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel}
      onPress={props.onPress}
      disabled={props.isDisabled}
      style={[
        styles.tile,
        isUnavailable && styles.unavailableTile,
        isSelected && styles.selectedTile,
        isFilled && styles.filledTile,
        props.style,
      ]}
    >
      {caption !== undefined && (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {caption}
        </Text>
      )}
      <Text
        variant={caption === undefined ? 'captionStrong' : 'section'}
        color={color}
        isCentered
        style={isUnavailable && styles.unavailableLabel}
      >
        {label}
      </Text>
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceElevated,
    backgroundColor: colors.surfaceElevated,
  },
  unavailableTile: { borderColor: colors.border, backgroundColor: 'transparent' },
  unavailableLabel: { textDecorationLine: 'line-through' },
  selectedTile: { borderColor: colors.accent },
  filledTile: { backgroundColor: colors.accent },
});
