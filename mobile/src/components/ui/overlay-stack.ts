import { createContext, type Dispatch, type SetStateAction, useEffect, useId } from 'react';
import { useRequiredContext } from '@/context/required-context';

interface OverlayStack {
  /** The open overlays of one screen, bottom first. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

export const ConfirmDialogOpenContext = createContext(false);

function useOverlayStack(): OverlayStack {
  return useRequiredContext(OverlayStackContext, 'OverlayStackContext');
}

/** Returns an ID that is on the stack while the calling overlay is mounted. */
export function useOverlayId(): string {
  const overlayId = useId();
  const { setOverlayIds } = useOverlayStack();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayId;
}

export function useOverlayState(overlayId: string): { isOpen: boolean; isTop: boolean } {
  const { overlayIds } = useOverlayStack();
  return { isOpen: overlayIds.includes(overlayId), isTop: overlayIds.at(-1) === overlayId };
}

export function useHasOverlay(): boolean {
  return useOverlayStack().overlayIds.length > 0;
}
