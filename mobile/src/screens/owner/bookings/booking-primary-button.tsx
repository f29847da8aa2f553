import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirectoryLocation } from '@/api/directory';
import type { OwnBooking } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { DirectionsButton } from '../garages/directions-button';
import { isBookingChangeable, isBookingOverdue } from './booking-messages';

export function BookingPrimaryButton({ booking }: { booking: OwnBooking }): ReactElement {
  const { id: bookingId, jobId, quoteId, isLocationBookable } = booking;
  const navigation = useNavigation();
  const now = useCurrentTime();
  // Directions need the town and postcode, which a booking does not have.
  const { data: location } = useDirectoryLocation(booking.locationId);

  function openPrefilledForm(): void {
    const vehicleId = booking.ownerVehicleId ?? undefined;
    navigation.navigate(
      'NewBooking',
      isLocationBookable
        ? {
            vehicleId,
            locationId: booking.locationId,
            serviceId: booking.serviceId ?? undefined,
            note: booking.note ?? undefined,
          }
        : { vehicleId, note: joinDetails(booking.serviceName, booking.note) },
    );
  }

  if (isBookingOverdue(booking, now)) {
    return (
      <Button
        label="Choose a new time"
        isFlexible
        onPress={() => navigation.navigate('RescheduleOwnerBooking', { bookingId })}
      />
    );
  }
  if (booking.status === 'confirmed' && isLocationBookable && location) {
    return <DirectionsButton location={location} />;
  }
  if (isBookingChangeable(booking)) {
    return (
      <Button
        label="Done"
        isFlexible
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    );
  }
  if (quoteId) {
    return (
      <Button
        label="View the quote"
        trailingIcon="arrow-right"
        isFlexible
        onPress={() => navigation.navigate('OwnerJob', { jobId: quoteId })}
      />
    );
  }
  return jobId ? (
    <Button
      label="View the repair"
      trailingIcon="arrow-right"
      isFlexible
      onPress={() => navigation.navigate('OwnerJob', { jobId })}
    />
  ) : (
    <Button
      label={isLocationBookable ? 'Book again' : 'Book somewhere else'}
      isFlexible
      onPress={openPrefilledForm}
    />
  );
}
