import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TokenStorage } from '@/platform/app-services';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** Sessions that have ended on the device, and that the server has yet to revoke. */
  signedOutSessions: Session[];
  /** Why the server ended the previous session. Null after a sign-in or the user's own sign-out. */
  signOutReason: 'expired' | 'revoked' | null;
  /** False until this device has had a session. */
  hasSignedIn: boolean;
  /** False until the stored session has been read. */
  isRestored: boolean;
  /** True after the server has rejected this build's `App-Version`. Not persisted. */
  isUpdateRequired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  const store: SessionStore = createStore<SessionState>()(
    persist(
      (): SessionState => ({
        session: null,
        signedOutSessions: [],
        signOutReason: null,
        hasSignedIn: false,
        isRestored: false,
        isUpdateRequired: false,
      }),
      {
        name: 'baylight.session',
        version: 1,
        storage: createJSONStorage(() => tokenStorage),
        partialize: ({ session, signedOutSessions, signOutReason, hasSignedIn }) => ({
          session,
          signedOutSessions,
          signOutReason,
          hasSignedIn,
        }),
        onRehydrateStorage: () => () =>
          store.setState(({ session, hasSignedIn }) => ({
            isRestored: true,
            hasSignedIn: hasSignedIn || session !== null,
          })),
      },
    ),
  );
  return store;
}
