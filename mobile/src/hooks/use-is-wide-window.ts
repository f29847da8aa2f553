import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/theme';

/** True when the window width is at least the wide breakpoint. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= breakpoints.wide;
}
