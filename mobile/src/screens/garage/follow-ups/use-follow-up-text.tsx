import { type ReactElement, useState } from 'react';
import { useLoadFollowUpDraft } from '@/api/follow-ups';
import { showWarningToast } from '@/lib/toasts';
import { FollowUpTextSheet, type TextRequest } from './follow-up-text-sheet';

interface FollowUpTextControls {
  openTextSheet: (followUpId: string, title: string) => Promise<void>;
  textSheet: ReactElement | null;
}

export function useFollowUpText(): FollowUpTextControls {
  const loadDraft = useLoadFollowUpDraft();
  const [request, setRequest] = useState<TextRequest | null>(null);

  async function openTextSheet(followUpId: string, title: string): Promise<void> {
    const draft = await loadDraft(followUpId);
    if (draft.textChannel) {
      setRequest({ followUpId, title, draft });
    } else {
      showWarningToast('This customer can’t be texted. See why under Details.');
    }
  }

  return {
    openTextSheet,
    textSheet: request && <FollowUpTextSheet {...request} onClose={() => setRequest(null)} />,
  };
}
