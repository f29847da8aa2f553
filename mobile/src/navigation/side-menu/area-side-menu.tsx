import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationSwitcher } from '@/components/garage/location-switcher';
import { Divider } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { useCurrentGarage, useIsAdmin, useIsMechanic } from '@/context/account-context';
import { useHomeRouteName } from '../route-conditions';
import { useGarageBadgeCounts, useOwnerBadgeCounts } from '../tab-badges';
import { TAB_ICONS } from '../tab-icons';
import { SideMenu, SideMenuItem } from './side-menu';

const OWNER_TAB_NAMES = ['Home', 'Vehicles', 'Garages', 'Bookings'] as const;

const GARAGE_TAB_TARGETS = [
  { screen: 'Today', params: { segment: 'overview' } },
  { screen: 'Jobs', params: { segment: 'workshop' } },
  { screen: 'Customers', params: { segment: 'customers' } },
  { screen: 'Inventory' },
  { screen: 'Insights' },
] as const;

const SEGMENT_SHORTCUTS = [
  {
    label: 'Calendar',
    icon: 'calendar',
    target: { screen: 'Today', params: { segment: 'calendar' } },
  },
  {
    label: 'Invoices',
    icon: 'file-invoice',
    target: { screen: 'Jobs', params: { segment: 'invoices' } },
  },
  {
    label: 'Follow-ups',
    icon: 'phone',
    target: { screen: 'Customers', params: { segment: 'follow-ups' } },
  },
] as const;

interface AreaSideMenuProps {
  /** The route of a tab, or Settings. */
  activeRoute?: { name: string; params?: { segment?: string } };
  onReselect?: () => void;
}

function GarageSideMenu({ activeRoute, onReselect }: AreaSideMenuProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentGarage();
  const isAdmin = useIsAdmin();
  const isMechanic = useIsMechanic();
  const badgeCounts = useGarageBadgeCounts();
  const activeShortcut = SEGMENT_SHORTCUTS.find(
    ({ target }) => target.params.segment === activeRoute?.params?.segment,
  );
  const selectedLabel = activeShortcut?.label ?? activeRoute?.name;

  function openTab(
    target: (typeof GARAGE_TAB_TARGETS)[number] | (typeof SEGMENT_SHORTCUTS)[number]['target'],
  ): void {
    // A nested navigator ignores a params object that it has already handled.
    navigation.navigate('GarageTabs', { ...target }, { pop: true });
  }

  return (
    <SideMenu title={name} subtitle={<LocationSwitcher />}>
      {GARAGE_TAB_TARGETS.filter(({ screen }) => !isMechanic || screen !== 'Insights').map(
        (target) => (
          <SideMenuItem
            key={target.screen}
            label={target.screen}
            icon={TAB_ICONS[target.screen]}
            badgeCount={badgeCounts[target.screen]}
            isSelected={selectedLabel === target.screen}
            onPress={() => openTab(target)}
            onReselect={onReselect}
          />
        ),
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      {SEGMENT_SHORTCUTS.map(({ label, icon, target }) => (
        <SideMenuItem
          key={label}
          label={label}
          icon={icon}
          isSelected={selectedLabel === label}
          onPress={() => openTab(target)}
          onReselect={onReselect}
        />
      ))}
      {isAdmin && (
        <SideMenuItem
          label="Settings"
          icon="gear"
          isSelected={selectedLabel === 'Settings'}
          onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
        />
      )}
    </SideMenu>
  );
}

function OwnerSideMenu({ activeRoute, onReselect }: AreaSideMenuProps): ReactElement {
  const navigation = useNavigation();
  const badgeCounts = useOwnerBadgeCounts();
  return (
    <SideMenu title="Baylight">
      {OWNER_TAB_NAMES.map((screen) => (
        <SideMenuItem
          key={screen}
          label={screen}
          icon={TAB_ICONS[screen]}
          badgeCount={badgeCounts[screen]}
          isSelected={activeRoute?.name === screen}
          onPress={() => navigation.navigate('OwnerTabs', { screen }, { pop: true })}
          onReselect={onReselect}
        />
      ))}
    </SideMenu>
  );
}

/** Renders nothing while the user has no tabs: signed out, or in the garage setup. */
export function AreaSideMenu(props: AreaSideMenuProps): ReactElement | null {
  const homeRouteName = useHomeRouteName();
  if (homeRouteName === 'GarageTabs') {
    return <GarageSideMenu {...props} />;
  }
  return homeRouteName === 'OwnerTabs' ? <OwnerSideMenu {...props} /> : null;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
