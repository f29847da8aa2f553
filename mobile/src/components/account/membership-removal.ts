import { createContext, useRef } from 'react';
import { useRequiredContext } from '@/context/required-context';
import { showErrorToast, showSuccessToast } from '@/lib/toasts';

/** Runs `sendRequest`, which ends the user's membership. `successMessage` shows when it has ended. */
type RunMembershipRemoval = (
  successMessage: string,
  sendRequest: () => Promise<unknown>,
) => Promise<void>;

export const MembershipRemovalContext = createContext<RunMembershipRemoval | null>(null);

export function useRunMembershipRemoval(): RunMembershipRemoval {
  return useRequiredContext(MembershipRemovalContext, 'MembershipRemovalContext');
}

/** For a component above the navigator, whose screens unmount when the membership ends. */
export function useMembershipRemovalNotice(): {
  runMembershipRemoval: RunMembershipRemoval;
  showNotice: () => void;
} {
  const successMessageRef = useRef<string | null>(null);
  return {
    async runMembershipRemoval(successMessage, sendRequest) {
      // Set first, because the live update can arrive before the response.
      successMessageRef.current = successMessage;
      await sendRequest().catch((error: unknown) => {
        successMessageRef.current = null;
        throw error;
      });
    },
    showNotice() {
      if (successMessageRef.current === null) {
        showErrorToast('You no longer have access to the garage.');
      } else {
        showSuccessToast(successMessageRef.current);
      }
      successMessageRef.current = null;
    },
  };
}
