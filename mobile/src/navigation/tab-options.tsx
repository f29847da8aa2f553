import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SolidIcon } from '@/components/ui/icon';
import { ScreenErrorBoundary } from '@/components/ui/screen-error-boundary';
import type { SolidIconName } from '@/constants/icon-names';
import { breakpoints, colors, fonts, getTint } from '@/constants/theme';

const SIDEBAR_WIDTH = 220;
const TAB_BAR_HEIGHT = 58;

/** Tabs are at the bottom of a phone, and at the side of a wide window. */
export function useTabNavigatorOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = width >= breakpoints.wide;
  const bottomLabelSize = width < breakpoints.narrow ? 10 : 11;
  return {
    headerShown: false,
    tabBarPosition: isWide ? 'left' : 'bottom',
    tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
    tabBarActiveTintColor: colors.accent,
    tabBarActiveBackgroundColor: isWide ? getTint(colors.accent) : undefined,
    tabBarInactiveTintColor: colors.textMuted,
    // Five scaled labels do not fit the width of a phone.
    tabBarAllowFontScaling: isWide,
    tabBarLabelStyle: { fontFamily: fonts.regular, fontSize: isWide ? 15 : bottomLabelSize },
    tabBarStyle: isWide ? { minWidth: SIDEBAR_WIDTH } : { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function createTabOptions(title: string, icon: SolidIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <SolidIcon name={icon} size={19} color={color} />,
  };
}

export function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary isTab>{children}</ScreenErrorBoundary>;
}
