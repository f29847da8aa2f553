import { useEffect } from 'react';
import { announceMessage } from '@/platform/screen-reader';

/** Announces each non-empty `message`, because a phone does not announce `role="alert"`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
