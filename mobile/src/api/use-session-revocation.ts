import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '@/context/app-runtime';
import type { Session } from '@/stores/session-store';
import { createApiClient } from './client';

const RETRY_INTERVAL_MS = 10_000;

async function revokeSession(
  { services, sessionStore }: AppRuntime,
  session: Session,
): Promise<void> {
  const api = createApiClient(services, sessionStore, { fixedSession: session });
  const result = await api.POST('/auth/logout').catch(() => undefined);
  // Any other response, such as a captive portal's page, leaves the session valid.
  if (result?.response.status === 204 || result?.error?.code === 'UNAUTHENTICATED') {
    sessionStore.setState(({ signedOutSessions }) => ({
      signedOutSessions: signedOutSessions.filter(({ token }) => token !== session.token),
    }));
  }
}

/** Ends each signed-out session on the server, which stops its pushes. Retries until it succeeds. */
export function useSessionRevocation(runtime: AppRuntime): void {
  const session = useStore(runtime.sessionStore, (state) => state.signedOutSessions[0]);
  useEffect(() => {
    if (!session) {
      return undefined;
    }
    const sendRequest = (): void => void revokeSession(runtime, session);
    sendRequest();
    const retryTimer = setInterval(sendRequest, RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(sendRequest);
    const unsubscribeFromFocus = focusManager.subscribe(sendRequest);
    return () => {
      clearInterval(retryTimer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [runtime, session]);
}
