import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SolidIcon } from '@/components/ui/icon';
import { ScreenErrorBoundary } from '@/components/ui/screen-error-boundary';
import { breakpoints, colors, fonts } from '@/constants/theme';
import { HiddenTabContext } from '@/context/hidden-tab-context';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { AreaSideMenu } from './side-menu/area-side-menu';
import { type BadgeCounts, formatBadge, formatTabLabel } from './tab-badges';
import { TAB_ICONS, type TabName } from './tab-icons';

const TAB_BAR_HEIGHT = 58;

export function useTabNavigatorOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = useIsWideWindow();
  return {
    headerShown: false,
    tabBarPosition: isWide ? 'left' : 'bottom',
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    // Five scaled labels do not fit the width of a phone.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: fonts.regular, fontSize: width < breakpoints.narrow ? 10 : 11 },
    tabBarBadgeStyle: {
      top: -4,
      end: -11,
      color: colors.textOnAccent,
      fontFamily: fonts.semiBold,
      fontSize: 11,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function createTabOptions(
  name: TabName,
  badgeCounts: BadgeCounts,
): BottomTabNavigationOptions {
  const badge = formatBadge(badgeCounts[name]);
  return {
    tabBarBadge: badge,
    tabBarAccessibilityLabel: formatTabLabel(name, badge),
    tabBarIcon: ({ color }) => <SolidIcon name={TAB_ICONS[name]} size={19} color={color} />,
  };
}

/** Tabs are at the bottom of a phone, and in the side menu of a wide window. */
function TabBar(props: BottomTabBarProps): ReactElement {
  const route = props.state.routes[props.state.index];
  function emitTabPress(): void {
    props.navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
  }
  return useIsWideWindow() ? (
    <AreaSideMenu activeRoute={route} onReselect={emitTabPress} />
  ) : (
    <BottomTabBar {...props} />
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

interface TabLayoutProps {
  route: { key: string };
  children: ReactElement;
}

function TabLayout({ route, children }: TabLayoutProps): ReactElement {
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== route.key);
  return (
    <HiddenTabContext value={isHidden}>
      <ScreenErrorBoundary isTab>{children}</ScreenErrorBoundary>
    </HiddenTabContext>
  );
}

export function renderTabLayout(props: TabLayoutProps): ReactElement {
  return <TabLayout {...props} />;
}
