import { Portal } from '@gorhom/portal';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { durations } from '@/constants/theme';
import { OverlayLayer, type OverlayProps } from './overlay-layer';
import { useOverlayId, useOverlayState } from './overlay-stack';

/** Keeps the portal's content mounted until the exit animation has ended. */
function schedulePortalRemoval(removePortal: () => void): void {
  setTimeout(removePortal, durations.medium);
}

/**
 * Covers the current screen. It uses a portal, because iOS cannot present one native modal while
 * another is closing. Its children do not receive context that is provided inside the screen.
 * They receive props one render late, so the state of a text input belongs in a child component.
 */
export function Overlay(props: OverlayProps): ReactElement {
  const { onClose } = props;
  const overlayId = useOverlayId();
  const { isTop } = useOverlayState(overlayId);

  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== 'android' || !isTop) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [isTop, onClose]),
  );

  return (
    <Portal handleOnUnmount={schedulePortalRemoval}>
      {/* The portal host renders an array of these elements, and adds no keys. */}
      <OverlayLayer key={overlayId} overlayId={overlayId} {...props} />
    </Portal>
  );
}
