import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema.generated';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatDateAtTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { CaptionLines } from './caption-lines';

export function RequestRow({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(booking.locationId);
  const isNarrowWindow = useIsNarrowWindow();
  const lines = [
    joinDetails(formatModelAndPlate(booking.vehicle), booking.serviceName ?? booking.note),
    locationLabel,
    booking.customerId ? null : 'From your booking page',
    booking.isPhoneUnconfirmed ? 'Number not confirmed' : null,
  ];
  return (
    <ListRow
      title={booking.customerName}
      subtitle={
        <>
          <Text variant="caption" color={colors.text}>
            Asks for {formatDateAtTime(booking.start, booking.timeZone)}
          </Text>
          <CaptionLines lines={lines} />
        </>
      }
      leading={!isNarrowWindow && <IconTile {...BOOKING_STATUSES.requested} />}
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
    />
  );
}
