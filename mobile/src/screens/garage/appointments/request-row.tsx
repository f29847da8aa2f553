import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema.generated';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatDateAtTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { CaptionLines } from './caption-lines';

export function RequestRow({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(booking.locationId);
  const lines = [
    `Asks for ${formatDateAtTime(booking.start, booking.timeZone)}`,
    joinDetails(formatModelAndPlate(booking.vehicle), booking.serviceName),
    locationLabel,
    booking.customerId ? null : 'From your booking page',
    booking.isPhoneUnconfirmed ? 'Number not confirmed' : null,
  ];
  return (
    <ListRow
      title={booking.customerName}
      subtitle={<CaptionLines lines={lines} />}
      leading={<IconTile {...BOOKING_STATUSES.requested} />}
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
    />
  );
}
