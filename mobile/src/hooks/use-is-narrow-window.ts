import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/theme';

/** True when the window width, relative to the font scale, is below the narrow breakpoint. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoints.narrow;
}
