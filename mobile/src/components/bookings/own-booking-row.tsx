import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { OwnBooking } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { formatDateAtTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { BOOKING_STATUSES, BookingStatusBadge } from './booking-status-badge';

export function getBookingTitle({ serviceName }: OwnBooking): string {
  return serviceName ?? 'Garage visit';
}

export function OwnBookingRow({ booking }: { booking: OwnBooking }): ReactElement {
  const navigation = useNavigation();
  const { icon, color } = BOOKING_STATUSES[booking.status];
  const details = joinDetails(booking.garageName, booking.vehicle.plate);
  return (
    <ListRow
      title={getBookingTitle(booking)}
      subtitle={`${formatDateAtTime(booking.start, booking.timeZone)}\n${details}`}
      leading={<IconTile icon={icon} color={color} />}
      trailing={<BookingStatusBadge status={booking.status} />}
      onPress={() => navigation.navigate('OwnerBooking', { bookingId: booking.id })}
    />
  );
}
