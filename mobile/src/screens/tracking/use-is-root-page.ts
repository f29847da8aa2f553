import { Platform } from 'react-native';
import { useSession } from '@/context/app-runtime';

/** True for a signed-out browser. In the phone app, a public page always has Back to the home route. */
export function useIsRootPage(): boolean {
  const session = useSession();
  return Platform.OS === 'web' && !session;
}
