import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxFontScales, readableWidth, sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

const LAYOUTS = {
  regular: { rootVariant: 'title', variant: 'section', titleGap: 'md', actionGap: 'sm' },
  narrow: { rootVariant: 'headline', variant: 'label', titleGap: 'sm', actionGap: 'xs' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Precedes the title, such as a logo. */
  leading?: ReactNode;
  /** Takes the free space between the title and `actions`, such as a search field. */
  center?: ReactNode;
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  /** A root screen has no back button, and a large title unless it has `leading`. */
  isRoot?: boolean;
  /** `Segments`, flush with the lower border. */
  segments?: ReactNode;
  /** Removes the readable-width limit, as on `Screen`. */
  isFullWidth?: boolean;
  /** Content below the title row, such as a `SearchField`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  center,
  actions,
  isRoot,
  segments,
  isFullWidth,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const layout = useIsNarrowWindow() ? LAYOUTS.narrow : LAYOUTS.regular;
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <Column style={[styles.content, !isFullWidth && readableWidth]}>
        <Row gap={layout.titleGap} style={styles.titleRow}>
          {!isRoot && (
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
          )}
          {leading}
          <Column gap="none" isFlexible={!center}>
            <Text
              variant={isRoot && !leading ? layout.rootVariant : layout.variant}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScales.header}
            >
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.header}
              >
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Column>
          {Boolean(center) && <View style={styles.center}>{center}</View>}
          <Row gap={layout.actionGap}>{actions}</Row>
        </Row>
        {children}
        {Boolean(segments) && <View style={styles.segments}>{segments}</View>}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  segments: { marginTop: -spacing.sm, marginBottom: -spacing.md - 1 },
  center: { flex: 1, marginLeft: spacing.xl },
  titleRow: { minHeight: sizes.touchTarget },
});
