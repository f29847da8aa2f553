import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetCalendarLink } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { PushPrompt } from '@/components/account/push-prompt';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentTime } from '@/hooks/use-current-time';
import { AddToCalendarButton } from './add-to-calendar-button';
import { BookingChangeButtons } from './booking-change-buttons';
import { getStatusExplanation, isBookingChangeable, isBookingOverdue } from './booking-messages';
import { BookingSummary } from './booking-summary';

export function BookingDetails({ booking }: { booking: OwnBooking }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const getCalendarLink = useGetCalendarLink(booking.id);
  const { locationId, quoteId } = booking;
  return (
    <ScrollContent>
      <BookingSummary
        booking={booking}
        explanation={getStatusExplanation(booking, now)}
        action={
          booking.status === 'confirmed' &&
          !isBookingOverdue(booking, now) && (
            <AddToCalendarButton getCalendarLink={getCalendarLink} />
          )
        }
        onOpenWork={quoteId ? () => navigation.navigate('OwnerJob', { jobId: quoteId }) : undefined}
        onOpenLocation={
          booking.isLocationBookable
            ? () => navigation.navigate('GarageDetail', { locationId })
            : undefined
        }
      />
      {isBookingChangeable(booking) && <BookingChangeButtons booking={booking} />}
      {booking.status === 'requested' && <PushPrompt />}
    </ScrollContent>
  );
}
