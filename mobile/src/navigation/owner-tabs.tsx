import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRecentServiceRecords } from '@/api/service-records';
import { usePhotoRecovery } from '@/components/photos/use-photo-recovery';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { BookingsScreen } from '@/screens/owner/bookings/bookings-screen';
import { GaragesScreen } from '@/screens/owner/garages/garages-screen';
import { HomeScreen } from '@/screens/owner/home/home-screen';
import { VehiclesScreen } from '@/screens/owner/vehicles/vehicles-screen';
import { useOwnerBadgeCounts } from './tab-badges';
import {
  createTabOptions,
  renderTabBar,
  renderTabLayout,
  useTabNavigatorOptions,
} from './tab-options';

type OwnerTabParams = {
  Home: undefined;
  Vehicles: undefined;
  Garages: undefined;
  Bookings: undefined;
};

export const OWNER_TAB_PATHS: Record<keyof OwnerTabParams, string> = {
  Home: 'home',
  Vehicles: 'vehicles',
  Garages: 'garages',
  Bookings: 'bookings',
};

const Tab = createBottomTabNavigator<OwnerTabParams>();

export function OwnerTabs(
  _props: StaticScreenProps<NavigatorScreenParams<OwnerTabParams>>,
): ReactElement {
  const screenOptions = useTabNavigatorOptions();
  const badgeCounts = useOwnerBadgeCounts();
  usePushNotifications();
  usePhotoRecovery();
  // Keeps the histories cached for offline use.
  useRecentServiceRecords();
  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', badgeCounts)}
      />
      <Tab.Screen
        name="Vehicles"
        component={VehiclesScreen}
        options={createTabOptions('Vehicles', badgeCounts)}
      />
      <Tab.Screen
        name="Garages"
        component={GaragesScreen}
        options={createTabOptions('Garages', badgeCounts)}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={createTabOptions('Bookings', badgeCounts)}
      />
    </Tab.Navigator>
  );
}
