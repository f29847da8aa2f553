import type { ReactElement } from 'react';
import type { BookingStatus } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';

export const BOOKING_STATUSES: Record<
  BookingStatus,
  { label: string; color: string; icon: SolidIconName }
> = {
  requested: { label: 'Requested', color: colors.warning, icon: 'calendar-plus' },
  confirmed: { label: 'Confirmed', color: colors.success, icon: 'calendar-check' },
  checked_in: { label: 'Checked in', color: colors.cyan, icon: 'car' },
  declined: { label: 'Declined', color: colors.danger, icon: 'calendar-xmark' },
  cancelled: {
    label: localizeSpelling('Cancelled'),
    color: colors.textMuted,
    icon: 'calendar-xmark',
  },
  no_show: { label: 'No-show', color: colors.danger, icon: 'calendar-minus' },
};

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  const { label, color } = BOOKING_STATUSES[status];
  return <Badge label={label} color={color} />;
}
