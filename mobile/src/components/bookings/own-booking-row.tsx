import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnBooking } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { spacing } from '@/constants/theme';
import { formatDateAtTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { BookingStatusBadge } from './booking-status-badge';

export function getBookingTitle({ serviceName, quoteId }: Partial<OwnBooking>): string {
  return serviceName ?? (quoteId ? 'Quoted work' : 'Garage visit');
}

/** Unlike in a `ListRow`, the badge shares only the title's line, so the date fits at 320 points. */
export function OwnBookingRow({ booking }: { booking: OwnBooking }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('OwnerBooking', { bookingId: booking.id })}>
      <Row style={styles.row}>
        <VehicleDrawing vehicle={booking.vehicle} width={60} />
        <Column gap="none" isFlexible>
          <Row gap="xs" align="flex-start" justify="space-between" isWrapping>
            <Text variant="label" numberOfLines={2}>
              {getBookingTitle(booking)}
            </Text>
            <BookingStatusBadge status={booking.status} />
          </Row>
          <Text variant="caption">{formatDateAtTime(booking.start, booking.timeZone)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(booking.vehicle.plate, booking.garageName)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
