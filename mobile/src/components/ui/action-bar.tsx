import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { Column, Row } from './layout';

interface ActionBarProps {
  /** Content above the buttons, such as an error or a total. */
  summary?: ReactNode;
  /** Buttons. The primary one has `isFlexible`. */
  children: ReactNode;
}

export function ActionBar({ summary, children }: ActionBarProps): ReactElement {
  const paddingBottom = spacing.md + useBottomInset();
  return (
    <Column style={[styles.bar, { paddingBottom }]}>
      {summary}
      <Row gap="sm" align="stretch">
        {children}
      </Row>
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
