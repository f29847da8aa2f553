import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBooking } from '@/api/bookings';
import type { BookingDetail } from '@/api/schema.generated';
import { getCallNumber } from '@/components/customers/contact-rules';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentTime } from '@/hooks/use-current-time';
import { startPhoneCall } from '@/platform/phone-call';
import { AppointmentOptions } from './appointment-options';
import { isOnLaterDay, isScheduled } from './appointment-rules';
import { AppointmentSummary } from './appointment-summary';
import { RequestButtons } from './request-buttons';
import { useAppointmentActions } from './use-appointment-actions';

function PrimaryButtons({ booking }: { booking: BookingDetail }): ReactElement {
  const navigation = useNavigation();
  const { checkInVehicle, openJobForm } = useAppointmentActions(booking);
  const { jobId, quoteId, customerId } = booking;
  if (jobId) {
    return (
      <Button
        label="View job card"
        isFlexible
        onPress={() => navigation.navigate('JobCard', { jobId })}
      />
    );
  }
  switch (booking.status) {
    case 'requested':
      return <RequestButtons booking={booking} freeBayCount={booking.freeBayCount} />;
    case 'confirmed':
      return <Button label="Check in" icon="log-in" isFlexible onPress={checkInVehicle} />;
    case 'checked_in':
      return <Button label="Start job card" icon="plus" isFlexible onPress={openJobForm} />;
    default:
      return (
        <Button
          label="Book again"
          isFlexible
          onPress={() =>
            quoteId
              ? navigation.navigate('JobCard', { jobId: quoteId })
              : navigation.navigate('NewAppointment', { customerId: customerId ?? undefined })
          }
        />
      );
  }
}

export function AppointmentScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const now = useCurrentTime();
  const phone = query.data ? getCallNumber(query.data) : null;
  const callButton = phone !== null && (
    <IconButton icon="phone" label="Call customer" onPress={() => startPhoneCall(phone)} />
  );
  return (
    <Screen header={<ScreenHeader title="Appointment" actions={callButton} />}>
      <QueryState query={query} shape="cards">
        {(booking) => (
          <>
            <ScrollContent>
              <AppointmentSummary booking={booking} />
              {isScheduled(booking) && booking.status !== 'no_show' && (
                <AppointmentOptions booking={booking} />
              )}
            </ScrollContent>
            {!(booking.status === 'confirmed' && isOnLaterDay(booking, now)) && (
              <ActionBar>
                <PrimaryButtons booking={booking} />
              </ActionBar>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
