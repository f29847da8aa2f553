import { createContext, type Dispatch, type SetStateAction, useEffect, useId } from 'react';
import { useRequiredContext } from '@/context/required-context';

interface OverlayStack {
  /** The open overlays of one screen, bottom first. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Keeps the calling overlay on the stack while it is mounted, and returns whether it is on top. */
export function useIsTopOverlay(): boolean {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayIds.at(-1) === overlayId;
}
