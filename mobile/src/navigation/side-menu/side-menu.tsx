import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/badge';
import { SolidIcon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, getTint, maxFontScales, radii, sizes, spacing } from '@/constants/theme';
import { formatBadge, formatTabLabel } from '../tab-badges';

const SIDE_MENU_WIDTH = 208;

interface SideMenuItemProps {
  label: string;
  icon: SolidIconName;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces `onPress` while the item is selected. */
  onReselect?: () => void;
}

export function SideMenuItem({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
  onReselect = onPress,
}: SideMenuItemProps): ReactElement {
  const color = isSelected ? colors.accent : colors.textMuted;
  const badge = formatBadge(badgeCount);
  return (
    <Touchable
      role="tab"
      aria-label={formatTabLabel(label, badge)}
      aria-selected={isSelected}
      onPress={isSelected ? onReselect : onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <View style={styles.icon}>
        <SolidIcon name={icon} color={color} />
      </View>
      <Text color={color} maxFontSizeMultiplier={maxFontScales.header} isFlexible>
        {label}
      </Text>
      {badge !== undefined && <Badge label={badge} color={colors.accent} />}
    </Touchable>
  );
}

interface SideMenuProps {
  title: string;
  subtitle?: ReactNode;
  children: ReactNode;
}

export function SideMenu({ title, subtitle, children }: SideMenuProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <Column gap="none" style={styles.header}>
        <Text variant="section" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.header}>
          {title}
        </Text>
        {subtitle}
      </Column>
      <ScrollView role="tablist" aria-label="Main menu" contentContainerStyle={styles.items}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  header: { width: SIDE_MENU_WIDTH, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  items: { width: SIDE_MENU_WIDTH, paddingHorizontal: spacing.md },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selectedItem: { backgroundColor: getTint(colors.accent) },
  icon: { width: 20, alignItems: 'center' },
});
