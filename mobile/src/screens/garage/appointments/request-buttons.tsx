import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { useCurrentTime } from '@/hooks/use-current-time';
import { hasEnded } from './appointment-rules';
import { useAppointmentActions } from './use-appointment-actions';

interface RequestButtonsProps {
  booking: Booking;
  /** Undefined when it is not loaded. */
  freeBayCount?: number;
  isCompact?: boolean;
}

/** Decline and Accept. A request that cannot be accepted offers Reschedule instead. */
export function RequestButtons({
  booking,
  freeBayCount,
  isCompact,
}: RequestButtonsProps): ReactElement {
  const now = useCurrentTime();
  const { acceptRequest, closeBooking, openRescheduleForm } = useAppointmentActions(booking);
  const canAccept = freeBayCount !== 0 && !hasEnded(booking, now);
  const label = canAccept ? 'Accept' : 'Reschedule';
  return (
    <>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${booking.customerName}`}
        variant="secondary"
        isCompact={isCompact}
        onPress={() => closeBooking('declined')}
      />
      <Button
        label={label}
        accessibilityLabel={`${label} ${booking.customerName}`}
        variant={isCompact ? 'tinted' : 'primary'}
        isCompact={isCompact}
        isFlexible
        onPress={canAccept ? acceptRequest : openRescheduleForm}
      />
    </>
  );
}
