import { Portal } from '@gorhom/portal';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { OverlayLayer } from '@/components/gestures/gesture-views';
import { durations } from '@/constants/theme';
import { useCloseRequest } from '@/hooks/use-close-request';
import type { OverlayProps } from './overlay-layer';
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
  const overlayId = useOverlayId();
  const { isTop } = useOverlayState(overlayId);

  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);
  useCloseRequest(isTop ? props.onClose : undefined);

  return (
    <Portal handleOnUnmount={schedulePortalRemoval}>
      {/* The portal host renders an array of these elements, and adds no keys. */}
      <OverlayLayer key={overlayId} overlayId={overlayId} {...props} />
    </Portal>
  );
}
