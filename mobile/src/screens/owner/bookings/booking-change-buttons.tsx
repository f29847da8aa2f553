import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCancelOwnBooking } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDateAtTime } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';

export function BookingChangeButtons({ booking }: { booking: OwnBooking }): ReactElement {
  const { id: bookingId, garageName } = booking;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const cancelBooking = useCancelOwnBooking(bookingId);

  async function cancelIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: `We’ll tell ${garageName} that ${formatDateAtTime(booking.start, booking.timeZone)} no longer works for you.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
    });
    if (isConfirmed) {
      await cancelBooking();
      showSuccessToast('Booking cancelled');
    }
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Reschedule"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('RescheduleOwnerBooking', { bookingId })}
      />
      <Button
        label="Cancel booking"
        variant="secondary"
        isCompact
        isFlexible
        onPress={cancelIfConfirmed}
      />
    </Row>
  );
}
