import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCancelOwnBooking } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { CancelBookingButton } from './cancel-booking-button';

export function BookingChangeButtons({ booking }: { booking: OwnBooking }): ReactElement {
  const { id: bookingId } = booking;
  const navigation = useNavigation();
  const cancelBooking = useCancelOwnBooking(bookingId);

  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Reschedule"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('RescheduleOwnerBooking', { bookingId })}
      />
      <CancelBookingButton booking={booking} onCancel={cancelBooking} />
    </Row>
  );
}
