import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { Column, Row } from './layout';

interface ActionBarProps {
  /** Content above the buttons, such as an error or a total. */
  summary?: ReactNode;
  /** Buttons. The primary one has `isFlexible`. */
  children: ReactNode;
}

export function ActionBar({ summary, children }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = Boolean(use(BottomTabBarHeightContext));
  const paddingBottom = spacing.md + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <Column style={[styles.bar, { paddingBottom }]}>
      {summary}
      <Row gap="sm">{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
