import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { colors } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';

const MESSAGE_BY_REASON = {
  expired: 'You were signed out after 90 days without using Baylight here.',
  revoked: 'You were signed out from another device, such as by a change of password.',
};

/** Renders nothing unless the server ended the previous session. */
export function SignOutNotice(): ReactElement | null {
  const reason = useStore(useAppRuntime().sessionStore, (state) => state.signOutReason);
  return (
    reason && (
      <Banner
        icon="log-out"
        color={colors.warning}
        message={`${MESSAGE_BY_REASON[reason]} Any changes waiting to sync are sent when you sign in again.`}
      />
    )
  );
}
