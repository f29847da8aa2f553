import { createStaticNavigation, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OverlayHost } from '@/components/ui/overlay-host';
import { ScreenErrorBoundary } from '@/components/ui/screen-error-boundary';
import { DOCUMENT_TITLE_OPTIONS, NAVIGATION_THEME } from './container-options';
import { trackingRoutes } from './routes/tracking-routes';

const LinkStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <ScreenErrorBoundary>
      <OverlayHost>{children}</OverlayHost>
    </ScreenErrorBoundary>
  ),
  screens: trackingRoutes,
});

const Navigation = createStaticNavigation(LinkStack);

export function isLinkPath(pathname: string): boolean {
  return Object.values(trackingRoutes).some(({ linking }) =>
    new RegExp(`^/${linking.replace(/:\w+/g, '[\\w-]+')}$`).test(pathname),
  );
}

interface LinkNavigatorProps {
  /** Receives an action whose target is not in `trackingRoutes`. */
  onUnhandledAction: (action: NavigationAction) => void;
}

/** The public pages without the rest of the app, for a signed-out browser. */
export function LinkNavigator({ onUnhandledAction }: LinkNavigatorProps): ReactElement {
  return (
    <Navigation
      theme={NAVIGATION_THEME}
      linking={{ prefixes: [] }}
      onUnhandledAction={onUnhandledAction}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
    />
  );
}
