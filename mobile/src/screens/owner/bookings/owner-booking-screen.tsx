import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnBooking } from '@/api/own-bookings';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useNotificationReceipt } from '@/hooks/use-read-receipt';
import { BookingActionBar } from './booking-action-bar';
import { BookingDetails } from './booking-details';

export function OwnerBookingScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { bookingId } = route.params;
  const query = useOwnBooking(bookingId);
  useNotificationReceipt(bookingId);
  return (
    <Screen header={<ScreenHeader title="Your booking" subtitle={query.data?.garageName} />}>
      <QueryState query={query} shape="cards">
        {(booking) => (
          <>
            <BookingDetails booking={booking} />
            <BookingActionBar booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
