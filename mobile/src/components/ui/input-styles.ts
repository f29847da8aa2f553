import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';

/** The styles shared by every text input and picker. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The container's border is the focus indicator, and replaces the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  accessory: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
