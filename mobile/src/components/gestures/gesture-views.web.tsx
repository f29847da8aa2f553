import {
  type ComponentProps,
  type ComponentType,
  createElement,
  type ReactElement,
  useEffect,
  useEffectEvent,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { showErrorToast } from '@/lib/toasts';
import type * as gestureChunk from './gesture-chunk';

type GestureChunk = typeof gestureChunk;

/** Leaves the bandwidth to the first screen's data and fonts. */
const PRELOAD_DELAY_MS = 1000;

const chunkStore = createStore<GestureChunk | null>(() => null);

export async function loadGestureChunk(): Promise<void> {
  chunkStore.setState(await import('./gesture-chunk'), true);
}

/** The view renders nothing until the chunk is loaded. `React.lazy` would suspend even afterwards. */
function createDeferredView<Props extends object>(
  selectView: (chunk: GestureChunk) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredView(props: Props): ReactElement | null {
    const chunk = useStore(chunkStore);
    return chunk && createElement(selectView(chunk), props);
  };
}

export const AnimatedCheckmark = createDeferredView((chunk) => chunk.AnimatedCheckmark);
export const SheetPanel = createDeferredView((chunk) => chunk.SheetPanel);
export const StrokeDetector = createDeferredView((chunk) => chunk.StrokeDetector);
export const ZoomView = createDeferredView((chunk) => chunk.ZoomView);

/** Requests the chunk if it is missing, and closes the overlay if that download fails. */
export function OverlayLayer(
  props: ComponentProps<GestureChunk['OverlayLayer']>,
): ReactElement | null {
  const chunk = useStore(chunkStore);
  const handleLoadError = useEffectEvent(() => {
    showErrorToast('That didn’t open. Check your connection and try again.');
    props.onClose();
  });
  useEffect(() => {
    if (!chunk) {
      loadGestureChunk().catch(() => handleLoadError());
    }
  }, [chunk]);
  return chunk && <chunk.OverlayLayer {...props} />;
}

/** Gesture Handler needs no root view in a browser, so this one only preloads the chunk. */
export function GestureRootView(props: ViewProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => loadGestureChunk().catch(console.error), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} />;
}
