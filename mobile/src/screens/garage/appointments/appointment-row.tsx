import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Booking } from '@/api/schema.generated';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatTime } from '@/lib/dates';
import { formatModelAndPlate } from '@/lib/vehicles';
import { hasEnded } from './appointment-rules';
import { splitDayPeriod } from './appointment-messages';
import { CaptionLines } from './caption-lines';
import { useAppointmentActions } from './use-appointment-actions';

const TIME_COLUMN_WIDTH = 44;

function useNextAction(booking: Booking, now: Date): ButtonProps | undefined {
  const actions = useAppointmentActions(booking);
  if (booking.status === 'requested') {
    return hasEnded(booking, now)
      ? { label: 'Reschedule', variant: 'secondary', onPress: actions.openRescheduleForm }
      : { label: 'Accept', variant: 'tinted', onPress: actions.acceptRequest };
  }
  if (booking.status === 'confirmed') {
    return { label: 'Check in', variant: 'tinted', onPress: actions.checkInVehicle };
  }
  if (booking.status === 'checked_in' && !booking.jobId) {
    return { label: 'Start job', variant: 'tinted', onPress: actions.openJobForm };
  }
  return undefined;
}

/** A 12-hour time shows its day period on a second line. */
function StartTime({ booking }: { booking: Booking }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { time, dayPeriod } = splitDayPeriod(formatTime(booking.start, booking.timeZone));
  return (
    <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
      <Text variant="label">{time}</Text>
      {dayPeriod !== '' && <Text variant="caption">{dayPeriod}</Text>}
    </View>
  );
}

export function AppointmentRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(booking.locationId);
  const action = useNextAction(booking, now);

  function openJobOrAppointment(): void {
    if (booking.jobId) {
      navigation.navigate('JobCard', { jobId: booking.jobId });
    } else {
      navigation.navigate('Appointment', { bookingId: booking.id });
    }
  }

  return (
    <ListRow
      title={booking.customerName}
      subtitle={
        <CaptionLines
          lines={[formatModelAndPlate(booking.vehicle), booking.serviceName, locationLabel]}
        />
      }
      leading={<StartTime booking={booking} />}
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
      onPress={openJobOrAppointment}
    />
  );
}
