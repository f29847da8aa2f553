import { useEffect, useEffectEvent } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { usePreferences } from '@/hooks/use-preferences';
import { showErrorToast, showWarningToast } from '@/lib/toasts';
import { useEnqueueJobPhotos } from '@/offline/use-pending-photos';

/**
 * Recovers the photos of a pick during which Android destroyed the activity. Every home route must
 * call it, because an unread result would be assigned to the target of a later pick.
 */
export function usePhotoRecovery(): void {
  const { photoGateway } = useAppRuntime().services;
  const [{ photoRecoveryTarget: target, recoveredPhoto }, updatePreferences] = usePreferences();
  const enqueueJobPhotos = useEnqueueJobPhotos();

  const recoverPhotos = useEffectEvent(async () => {
    if (target || recoveredPhoto) {
      updatePreferences({ photoRecoveryTarget: undefined, recoveredPhoto: undefined });
    }
    const uris = await photoGateway.recoverPhotos();
    const [uri] = uris;
    if (!target || !uri) {
      return;
    }
    if (typeof target === 'string') {
      updatePreferences({ recoveredPhoto: { target, uri } });
      showWarningToast(
        `Baylight restarted. We kept your photo for when you add the ${target} again.`,
      );
      return;
    }
    await enqueueJobPhotos(uris, target);
    const noun = uris.length === 1 ? 'photo' : 'photos';
    showWarningToast(`Baylight restarted. We saved your ${noun} to ${target.subject}.`);
  });
  useEffect(() => {
    recoverPhotos().catch(() =>
      showErrorToast('Your last photo wasn’t saved. Please add it again.'),
    );
  }, []);
}
