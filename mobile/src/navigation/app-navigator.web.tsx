import type { NavigationAction } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { loadGestureChunk } from '@/components/gestures/gesture-views.web';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import { useSession } from '@/context/app-runtime';
import { loadPhoneLibrary } from '@/lib/phone-library';
import { startAppUpdate } from '@/platform/app-update';
import { isLinkPath, LinkNavigator } from './link-navigator';
import type { RootNavigatorProps } from './root-navigator';

/** Retry reloads the page, because a deployment may have replaced the chunk. */
function ChunkErrorScreen(_props: RootNavigatorProps): ReactElement {
  return (
    <Screen>
      <StateMessage
        icon="wifi"
        color={colors.warning}
        title="Baylight didn’t load"
        message="Check your connection and try again."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: startAppUpdate }}
      />
    </Screen>
  );
}

// Waits for all chunks, so that every screen and sheet opens after the connection is lost.
const RootNavigator = lazy(() =>
  Promise.all([import('./root-navigator'), loadGestureChunk(), loadPhoneLibrary()]).then(
    ([chunk]) => ({ default: chunk.RootNavigator }),
    (error: unknown) => {
      console.error(error);
      return { default: ChunkErrorScreen };
    },
  ),
);

/** Downloads `RootNavigator` unless a signed-out user stays on the pages of a link. */
export function AppNavigator(props: RootNavigatorProps): ReactElement {
  const session = useSession();
  const [isLinkVisit] = useState(() => !session && isLinkPath(window.location.pathname));
  const [unhandledAction, setUnhandledAction] = useState<NavigationAction>();

  if (isLinkVisit && !session && !unhandledAction) {
    return <LinkNavigator onUnhandledAction={setUnhandledAction} />;
  }
  return (
    <Suspense
      fallback={
        <Screen>
          <LoadingSkeleton shape="cards" />
        </Screen>
      }
    >
      <RootNavigator {...props} initialAction={unhandledAction} />
    </Suspense>
  );
}
