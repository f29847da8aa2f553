import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@/api/schema.generated';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getTint, radii, spacing } from '@/constants/theme';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatBookedVehicle } from './appointment-wording';
import { CaptionLines } from './caption-lines';

export function CalendarEvent({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(booking.locationId);
  const { customerName, status, start, timeZone } = booking;
  const { label, color } = BOOKING_STATUSES[status];
  return (
    <Touchable
      aria-label={joinDetails(formatTime(start, timeZone), customerName, label, locationLabel)}
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
      style={[
        styles.event,
        status === 'requested' ? styles.dashedBorder : styles.leftBorder,
        { borderColor: color, backgroundColor: getTint(color) },
      ]}
    >
      <View>
        <Text variant="captionStrong" numberOfLines={1}>
          {customerName}
        </Text>
        {status !== 'confirmed' && (
          <Text variant="caption" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
        <CaptionLines lines={[locationLabel, booking.serviceName, formatBookedVehicle(booking)]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  event: {
    flex: 1,
    margin: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  dashedBorder: { borderWidth: 1, borderStyle: 'dashed' },
  leftBorder: { borderLeftWidth: 3 },
});
