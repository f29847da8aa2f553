import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, readableWidth, spacing } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Column gap="none" isFlexible>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </Column>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </Row>
        <SheetScrollView contentStyle={styles.section}>{children}</SheetScrollView>
        {Boolean(footer) && <Column style={styles.section}>{footer}</Column>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
