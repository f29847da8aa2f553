import { use } from 'react';
import { UserContext } from '@/context/account-context';

/** Unlike `useIsAdmin`, a route condition also runs while the user is signed out. */
export function useHasAdminSession(): boolean {
  return use(UserContext)?.staff?.role === 'admin';
}
