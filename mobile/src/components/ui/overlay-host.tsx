import { PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/context/required-context';
import {
  ConfirmDialog,
  type ConfirmDialogOptions,
  type ConfirmDialogProps,
} from './confirm-dialog';
import { ConfirmDialogOpenContext, OverlayStackContext } from './overlay-stack';

type RequestConfirmation = (options: ConfirmDialogOptions) => Promise<boolean>;

const ConfirmDialogContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows the dialog and resolves to whether the user confirmed. */
export function useConfirmDialog(): RequestConfirmation {
  return useRequiredContext(ConfirmDialogContext, 'ConfirmDialogContext');
}

interface OverlayHostProps {
  /** The screen's `gestureEnabled` option. Its value at mount is restored after each overlay. */
  isGestureEnabled?: boolean;
  children: ReactNode;
}

/** Wraps each screen of the root stack, and renders its sheets and dialogs above it. */
export function OverlayHost({ isGestureEnabled = true, children }: OverlayHostProps): ReactElement {
  const [isGestureEnabledAtMount] = useState(isGestureEnabled);
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const resolveDialogRef = useRef<ConfirmDialogProps['onResult']>(undefined);
  const navigation = useNavigation();
  const hasOverlay = overlayIds.length > 0;

  // From iOS 26, a swipe anywhere goes back, which includes a swipe on a sheet or a photo.
  useEffect(() => {
    if (!hasOverlay) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: isGestureEnabledAtMount });
  }, [navigation, hasOverlay, isGestureEnabledAtMount]);

  /** Replaces an open dialog, whose promise resolves to false. */
  function requestConfirmation(options: ConfirmDialogOptions): Promise<boolean> {
    resolveDialogRef.current?.(false);
    return new Promise((resolve) => {
      resolveDialogRef.current = resolve;
      setDialogProps({
        ...options,
        onResult: (isConfirmed) => {
          setDialogProps(null);
          resolve(isConfirmed);
        },
      });
    });
  }

  return (
    <ConfirmDialogContext value={requestConfirmation}>
      <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
        <ConfirmDialogOpenContext value={dialogProps !== null}>
          <PortalProvider>
            {/* Android ignores aria-modal, so TalkBack would read the screen behind an overlay. */}
            <View
              collapsable={false}
              importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
              style={styles.screen}
            >
              {children}
            </View>
            {dialogProps && <ConfirmDialog {...dialogProps} />}
          </PortalProvider>
        </ConfirmDialogOpenContext>
      </OverlayStackContext>
    </ConfirmDialogContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
