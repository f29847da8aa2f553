import { useEffect, useEffectEvent } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { usePreferences } from '@/hooks/use-preferences';
import { showErrorToast, showWarningToast } from '@/lib/toasts';
import { useEnqueueJobPhotos } from '@/offline/use-pending-photos';

/** Enqueues the job photos of a pick during which Android destroyed the activity. */
export function usePhotoRecovery(): void {
  const { photoGateway } = useAppRuntime().services;
  const [{ photoRecoveryTarget: target }] = usePreferences();
  const enqueueJobPhotos = useEnqueueJobPhotos();

  const enqueueRecoveredPhotos = useEffectEvent(async () => {
    const uris = await photoGateway.recoverPhotos();
    if (target && uris.length > 0) {
      await enqueueJobPhotos(uris, target);
      const noun = uris.length === 1 ? 'photo' : 'photos';
      showWarningToast(`Baylight restarted. We saved your ${noun} to ${target.subject}.`);
    }
  });
  useEffect(() => {
    enqueueRecoveredPhotos().catch(() =>
      showErrorToast('Your last photo wasn’t saved. Please add it again.'),
    );
  }, []);
}
