import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { type ThreadAccess, useMarkMessagesRead } from '@/api/messages';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-state';

/** Marks the thread read up to `newestUnreadId` while the user can see it. */
export function useReadReceipt(access: ThreadAccess, newestUnreadId: string | undefined): void {
  const markMessagesRead = useMarkMessagesRead(access);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const sendReceipt = useEffectEvent((lastMessageId: string) => {
    // On failure the messages stay unread until the thread is opened again.
    markMessagesRead({ lastMessageId }).catch(() => undefined);
  });
  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground && isOnline) {
      sendReceipt(newestUnreadId);
    }
  }, [newestUnreadId, isFocused, isForeground, isOnline]);
}
