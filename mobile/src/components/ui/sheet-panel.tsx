import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxFontScales, radii, readableWidth, spacing } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { OverlayHeader } from './overlay-header';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { useSheetDrag } from './use-sheet-drag';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen's height. `children` must then provide the padding and the scrolling. */
  isFullHeight?: boolean;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useSheetDrag(onClose);
  return (
    <Animated.View
      style={[
        styles.sheet,
        isFullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[styles.header, subtitle !== undefined && styles.subtitledHeader]}
        >
          <View style={styles.dragHandle} />
          <Row>
            <OverlayHeader style={styles.title}>
              <Text variant="headline" role="heading" maxFontSizeMultiplier={maxFontScales.header}>
                {title}
              </Text>
              {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
            </OverlayHeader>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        children
      ) : (
        <SheetScrollView contentStyle={styles.section}>{children}</SheetScrollView>
      )}
      {Boolean(footer) && <Column style={styles.section}>{footer}</Column>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
  subtitledHeader: { paddingBottom: spacing.lg },
  title: { flex: 1 },
  dragHandle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
