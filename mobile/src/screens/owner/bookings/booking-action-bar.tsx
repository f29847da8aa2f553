import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCancelOwnBooking } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDateAtTime } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';
import { isBookingChangeable } from './booking-messages';

export function BookingActionBar({ booking }: { booking: OwnBooking }): ReactElement {
  const { id: bookingId, jobId, garageName } = booking;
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

  function openPrefilledForm(): void {
    navigation.navigate('NewBooking', {
      locationId: booking.locationId,
      vehicleId: booking.ownerVehicleId ?? undefined,
      serviceId: booking.serviceId ?? undefined,
      note: booking.note ?? undefined,
    });
  }

  if (isBookingChangeable(booking)) {
    return (
      <ActionBar>
        <Button label="Cancel booking" variant="secondary" isFlexible onPress={cancelIfConfirmed} />
        <Button
          label="Reschedule"
          isFlexible
          onPress={() => navigation.navigate('RescheduleOwnerBooking', { bookingId })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {jobId ? (
        <Button
          label="View the repair"
          trailingIcon="arrow-right"
          isFlexible
          onPress={() => navigation.navigate('OwnerJob', { jobId })}
        />
      ) : (
        <Button label="Book again" isFlexible onPress={openPrefilledForm} />
      )}
    </ActionBar>
  );
}
