import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type {
  NavigatorScreenParams,
  PathConfigMap,
  StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePhotoRecovery } from '@/components/photos/use-photo-recovery';
import { useIsMechanic } from '@/context/account-context';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { useOpenJobSync } from '@/offline/open-job-sync';
import { type CustomersParams, CustomersScreen } from '@/screens/garage/customers/customers-screen';
import { type InsightsParams, InsightsScreen } from '@/screens/garage/insights/insights-screen';
import { type InventoryParams, InventoryScreen } from '@/screens/garage/inventory/inventory-screen';
import { type JobsParams, JobsScreen } from '@/screens/garage/jobs/jobs-screen';
import { usePendingLocationForm } from '@/screens/garage/setup/use-pending-location-form';
import { type TodayParams, TodayScreen } from '@/screens/garage/today/today-screen';
import { useGarageBadgeCounts } from './tab-badges';
import {
  createTabOptions,
  renderTabBar,
  renderTabLayout,
  useTabNavigatorOptions,
} from './tab-options';

type GarageTabParams = {
  Today: TodayParams;
  Jobs: JobsParams;
  Customers: CustomersParams;
  Inventory: InventoryParams;
  Insights: InsightsParams;
};

export const GARAGE_TAB_PATHS: Required<PathConfigMap<GarageTabParams>> = {
  Today: {
    path: 'today',
    alias: [{ path: ':segment(appointments)', exact: true, parse: { segment: () => 'calendar' } }],
  },
  Jobs: { path: 'jobs', alias: [{ path: ':segment(invoices)', exact: true }] },
  Customers: 'customers',
  Inventory: 'inventory',
  Insights: 'insights',
};

/** Loads a tab's list before it is opened, so that it is cached for offline use. */
const PRELOAD_OPTIONS = { lazy: false };

const Tab = createBottomTabNavigator<GarageTabParams>();

export function GarageTabs(
  _props: StaticScreenProps<NavigatorScreenParams<GarageTabParams>>,
): ReactElement {
  const screenOptions = useTabNavigatorOptions();
  const isMechanic = useIsMechanic();
  const badgeCounts = useGarageBadgeCounts();
  usePushNotifications();
  useOpenJobSync();
  usePhotoRecovery();
  usePendingLocationForm();
  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions('Today', badgeCounts)}
      />
      <Tab.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions('Jobs', badgeCounts)}
      />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        options={{ ...createTabOptions('Customers', badgeCounts), ...PRELOAD_OPTIONS }}
      />
      <Tab.Screen
        name="Inventory"
        component={InventoryScreen}
        options={{ ...createTabOptions('Inventory', badgeCounts), ...PRELOAD_OPTIONS }}
      />
      {!isMechanic && (
        <Tab.Screen
          name="Insights"
          component={InsightsScreen}
          options={createTabOptions('Insights', badgeCounts)}
        />
      )}
    </Tab.Navigator>
  );
}
