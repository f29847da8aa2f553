import { isAfter } from 'date-fns/isAfter';
import { type ReactElement, useState } from 'react';
import type { BookingDetail } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { hasEnded, isOnLaterDay } from './appointment-rules';
import { ExtendSheet } from './extend-sheet';
import { useAppointmentActions } from './use-appointment-actions';

/** The secondary actions of a requested, confirmed or checked-in booking. */
export function AppointmentOptions({ booking }: { booking: BookingDetail }): ReactElement {
  const now = useCurrentTime();
  const { acceptRequest, checkInVehicle, closeBooking, openRescheduleForm } =
    useAppointmentActions(booking);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isConfirmed = booking.status === 'confirmed';
  return (
    <Section title="Manage booking">
      <ListCard>
        {booking.status === 'requested' &&
          booking.freeBayCount === 0 &&
          !hasEnded(booking, now) && (
            <ListRow
              title="Accept without a free bay"
              leading={<IconTile icon="calendar-plus" />}
              onPress={acceptRequest}
            />
          )}
        {booking.status !== 'checked_in' && (
          <ListRow
            title="Reschedule"
            leading={<IconTile icon="calendar-days" />}
            onPress={openRescheduleForm}
          />
        )}
        <ListRow
          title="Extend or shorten"
          leading={<IconTile icon="clock" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {isConfirmed && isOnLaterDay(booking, now) && (
          <ListRow
            title="Arrived early"
            leading={<IconTile icon="key" />}
            onPress={checkInVehicle}
          />
        )}
        {isConfirmed && isAfter(now, booking.start) && (
          <ListRow
            title="Didn’t show up"
            leading={<IconTile icon="user-slash" color={colors.warning} />}
            onPress={() => closeBooking('no_show')}
          />
        )}
        {isConfirmed && (
          <ListRow
            title="Cancel booking"
            leading={<IconTile icon="ban" color={colors.danger} />}
            onPress={() => closeBooking('cancelled')}
          />
        )}
      </ListCard>
      {isSheetOpen && <ExtendSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
