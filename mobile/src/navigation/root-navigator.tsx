import {
  createStaticNavigation,
  type NavigationAction,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactElement, useEffect } from 'react';
import { Dimensions } from 'react-native';
import { useServerSettings } from '@/api/server-settings';
import { usePhotoRecovery } from '@/components/photos/use-photo-recovery';
import { OverlayHost } from '@/components/ui/overlay-host';
import { ScreenErrorBoundary } from '@/components/ui/screen-error-boundary';
import { breakpoints } from '@/constants/theme';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { GarageSetupScreen } from '@/screens/garage/setup/garage-setup-screen';
import { JoinGarageScreen } from '@/screens/garage/setup/join-garage-screen';
import { DOCUMENT_TITLE_OPTIONS, NAVIGATION_THEME } from './container-options';
import { GARAGE_TAB_PATHS, GarageTabs } from './garage-tabs';
import { OWNER_TAB_PATHS, OwnerTabs } from './owner-tabs';
import { createRecordRouter } from './record-router';
import {
  useHomeRouteName,
  useIsInGarageArea,
  useIsInGarageSetup,
  useIsInOwnerArea,
  useIsSignedIn,
  useIsSignedOut,
  useIsStaff,
} from './route-conditions';
import { accountRoutes, authRoutes } from './routes/account-routes';
import { appointmentRoutes } from './routes/appointment-routes';
import { customerRoutes } from './routes/customer-routes';
import { importRoutes } from './routes/import-routes';
import { inspectionRoutes } from './routes/inspection-routes';
import { inventoryRoutes } from './routes/inventory-routes';
import { invoiceRoutes } from './routes/invoice-routes';
import { jobRoutes } from './routes/job-routes';
import { ownerRoutes } from './routes/owner-routes';
import { reportRoutes } from './routes/report-routes';
import { searchRoutes } from './routes/search-routes';
import { settingsRoutes } from './routes/settings-routes';
import { staffRoutes } from './routes/staff-routes';
import { trackingRoutes } from './routes/tracking-routes';
import { SideMenuLayout } from './side-menu/side-menu-layout';

/** Handles push and photo recovery as the tabs do, because an account without a garage can own vehicles. */
function GarageSetupRoute(): ReactElement {
  usePushNotifications();
  usePhotoRecovery();
  const { isGarageSignUpOpen } = useServerSettings();
  return isGarageSignUpOpen ? <GarageSetupScreen /> : <JoinGarageScreen />;
}

/** The tab navigators render their own side menu, and a public page has none. */
const ROUTES_WITHOUT_MENU_LAYOUT = ['GarageTabs', 'OwnerTabs', ...Object.keys(trackingRoutes)];

const RootStack = createNativeStackNavigator({
  UNSTABLE_router: createRecordRouter,
  screenOptions: () => ({
    headerShown: false,
    // A slide transition would move the side menu.
    animation: Dimensions.get('window').width >= breakpoints.wide ? 'fade' : 'default',
  }),
  screenLayout: ({ route, options, children }) => (
    <ScreenErrorBoundary>
      <OverlayHost isGestureEnabled={options.gestureEnabled}>
        {ROUTES_WITHOUT_MENU_LAYOUT.includes(route.name) ? (
          children
        ) : (
          <SideMenuLayout>{children}</SideMenuLayout>
        )}
      </OverlayHost>
    </ScreenErrorBoundary>
  ),
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
    Home: {
      screens: {
        GarageSetup: { if: useIsInGarageSetup, screen: GarageSetupRoute, linking: 'setup' },
        GarageTabs: {
          if: useIsInGarageArea,
          screen: GarageTabs,
          linking: { path: 'garage', screens: GARAGE_TAB_PATHS },
        },
        OwnerTabs: {
          if: useIsInOwnerArea,
          screen: OwnerTabs,
          linking: { path: 'owner', screens: OWNER_TAB_PATHS },
        },
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        ...accountRoutes,
        ...ownerRoutes,
        ...importRoutes,
      },
    },
    Staff: {
      if: useIsStaff,
      screens: {
        ...jobRoutes,
        ...inspectionRoutes,
        ...staffRoutes,
        ...appointmentRoutes,
        ...customerRoutes,
        ...settingsRoutes,
        ...invoiceRoutes,
        ...inventoryRoutes,
        ...reportRoutes,
        ...searchRoutes,
      },
    },
    Public: { screens: trackingRoutes },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export interface RootNavigatorProps {
  /** When true, `Linking.getInitialURL` is ignored. It returns the same URL until the app exits. */
  isLaunchUrlHandled: boolean;
  /** Dispatched once, above the route of the launch URL. */
  initialAction?: NavigationAction;
  onReady: () => void;
}

export function RootNavigator({
  isLaunchUrlHandled,
  initialAction,
  onReady,
}: RootNavigatorProps): ReactElement {
  // A deep link opens above the home route, so that Back has a destination.
  const initialRouteName = useHomeRouteName();
  const isSignedIn = useIsSignedIn();
  const navigationRef = useNavigationContainerRef();

  // A change of area removes the previous home route, and would leave Profile as the only route.
  useEffect(() => {
    if (
      isSignedIn &&
      navigationRef.isReady() &&
      navigationRef.getRootState()?.routes[0]?.name !== initialRouteName
    ) {
      navigationRef.resetRoot({ routes: [{ name: initialRouteName }] });
    }
  }, [initialRouteName, isSignedIn, navigationRef]);

  function handleReady(): void {
    onReady();
    if (initialAction) {
      navigationRef.dispatch(initialAction);
    }
  }

  return (
    <Navigation
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={{
        // The native configuration restricts https links to the host of WEB_APP_URL.
        prefixes: [createURL('/'), 'https://*'],
        config: { initialRouteName },
        getInitialURL: isLaunchUrlHandled ? () => null : undefined,
      }}
      onReady={handleReady}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
    />
  );
}
