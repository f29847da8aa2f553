import type { ReactElement } from 'react';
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
  /** Uses the accent colour for the text while the tile is not selected. */
  isHighlighted?: boolean;
  onPress: () => void;
  style?: ViewStyle;
}

/** A day or a time, as one option of a radio group. */
export function ChoiceTile({
  label,
  caption,
  isSelected,
  ...props
}: ChoiceTileProps): ReactElement {
  const unselectedColor = props.isHighlighted ? colors.accent : undefined;
  const color = isSelected ? colors.textOnAccent : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel}
      onPress={props.onPress}
      style={[styles.tile, isSelected && styles.selectedTile, props.style]}
    >
      {caption !== undefined && (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {caption}
        </Text>
      )}
      <Text variant={caption === undefined ? 'captionStrong' : 'section'} color={color} isCentered>
        {label}
      </Text>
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
    backgroundColor: colors.surfaceElevated,
  },
  selectedTile: { backgroundColor: colors.accent },
});
