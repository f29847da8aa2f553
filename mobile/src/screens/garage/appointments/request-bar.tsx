import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBooking } from '@/api/bookings';
import type { Booking } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { RequestButtons } from './request-buttons';
import { RequestRow } from './request-row';

interface RequestBarProps {
  booking: Booking;
  hasOtherRequests: boolean;
}

export function RequestBar({ booking, hasOtherRequests }: RequestBarProps): ReactElement {
  const navigation = useNavigation();
  const freeBayCount = useBooking(booking.id).data?.freeBayCount;
  const listButton = hasOtherRequests && (
    <Button
      label="See all"
      accessibilityLabel="See all requests"
      variant="link"
      isCompact
      onPress={() => navigation.navigate('AppointmentRequests')}
    />
  );
  return (
    <ActionBar
      summary={<RequestRow booking={booking} freeBayCount={freeBayCount} control={listButton} />}
    >
      <RequestButtons booking={booking} freeBayCount={freeBayCount} />
    </ActionBar>
  );
}
