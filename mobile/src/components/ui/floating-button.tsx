import { createContext, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { colors, maxFontScales, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** True inside a `Screen` that has a `floatingButton`. */
export const HasFloatingButtonContext = createContext(false);

/** The bottom padding that lets scrolling content clear the system bar and the floating button. */
export function useScrollBottomPadding(): number {
  const buttonSpace = use(HasFloatingButtonContext) ? sizes.floatingButton + spacing.lg : 0;
  return spacing.lg + buttonSpace + useBottomInset();
}

export interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The button that adds a record, for the `floatingButton` of a `Screen`. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const bottom = spacing.lg + useBottomInset();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="plus" color={colors.textOnAccent} />
      <Text
        variant="button"
        color={colors.textOnAccent}
        maxFontSizeMultiplier={maxFontScales.header}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    height: sizes.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
});
