import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/theme';

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoints.narrow;
}
