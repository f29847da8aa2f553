import type { InspectionRating } from '@/api/schema.generated';
import type { SolidIconName } from './icon-names';
import { colors } from './theme';

/** In ascending severity. */
export const RATINGS: InspectionRating[] = ['good', 'advisory', 'urgent'];

export const RATING_APPEARANCE: Record<
  InspectionRating,
  { label: string; icon: SolidIconName; color: string }
> = {
  good: { label: 'Good', icon: 'check', color: colors.success },
  advisory: { label: 'Advisory', icon: 'clock', color: colors.warning },
  urgent: { label: 'Urgent', icon: 'triangle-exclamation', color: colors.danger },
};
