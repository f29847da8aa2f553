import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDateAtTime } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';
import { showSuccessToast } from '@/lib/toasts';
import type { CustomerBooking } from './booking-messages';

interface CancelBookingButtonProps {
  booking: CustomerBooking;
  /** Runs after the user confirms the dialog. */
  onCancel: () => Promise<unknown>;
}

export function CancelBookingButton({ booking, onCancel }: CancelBookingButtonProps): ReactElement {
  const requestConfirmation = useConfirmDialog();

  async function cancelIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: `We’ll tell ${booking.garageName} that ${formatDateAtTime(booking.start, booking.timeZone)} no longer works for you.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
    });
    if (isConfirmed) {
      await onCancel();
      showSuccessToast(localizeSpelling('Booking cancelled'));
    }
  }

  return (
    <Button
      label="Cancel booking"
      variant="secondary"
      isCompact
      isFlexible
      onPress={cancelIfConfirmed}
    />
  );
}
