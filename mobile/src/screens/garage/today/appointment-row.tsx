import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Booking } from '@/api/schema.generated';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { hasEnded } from '../appointments/appointment-rules';
import { formatBookedWork } from '../appointments/appointment-wording';
import { useAppointmentActions } from '../appointments/use-appointment-actions';

const TIME_COLUMN_WIDTH = 44;

function useNextAction(booking: Booking, now: Date): ButtonProps | undefined {
  const actions = useAppointmentActions(booking);
  if (booking.status === 'requested') {
    return hasEnded(booking, now)
      ? { label: 'Reschedule', variant: 'secondary', onPress: actions.openRescheduleForm }
      : { label: 'Accept', variant: 'tinted', onPress: actions.acceptRequest };
  }
  if (booking.status === 'confirmed') {
    return { label: 'Check in', variant: 'secondary', onPress: actions.checkInVehicle };
  }
  if (booking.status === 'checked_in' && !booking.jobId) {
    return { label: 'Start job', variant: 'tinted', onPress: actions.openJobForm };
  }
  return undefined;
}

export function AppointmentRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const locationLabel = useLocationLabel(booking.locationId);
  const action = useNextAction(booking, now);
  return (
    <ListRow
      title={booking.customerName}
      subtitle={joinDetails(formatBookedWork(booking), locationLabel)}
      leading={
        <Text
          variant="captionStrong"
          style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
        >
          {formatTime(booking.start, booking.timeZone).replace(/\s/, '\n')}
        </Text>
      }
      trailing={!action && <BookingStatusBadge status={booking.status} />}
      control={
        action && (
          <Button
            {...action}
            accessibilityLabel={`${action.label} ${booking.customerName}`}
            isCompact
          />
        )
      }
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
    />
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
