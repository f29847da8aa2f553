import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnBooking } from '@/api/own-bookings';
import { ActionBar } from '@/components/ui/action-bar';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useNotificationReceipt } from '@/hooks/use-read-receipt';
import { startPhoneCall } from '@/platform/phone-call';
import { BookingDetails } from './booking-details';
import { BookingPrimaryButton } from './booking-primary-button';

export function OwnerBookingScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { bookingId } = route.params;
  const query = useOwnBooking(bookingId);
  useNotificationReceipt(bookingId);
  const phone = query.data?.locationPhone;
  const callButton = phone ? (
    <IconButton icon="phone" label="Call" onPress={() => startPhoneCall(phone)} />
  ) : null;
  return (
    <Screen
      header={
        <ScreenHeader title="Your booking" subtitle={query.data?.garageName} actions={callButton} />
      }
    >
      <QueryState query={query} shape="cards">
        {(booking) => (
          <>
            <BookingDetails booking={booking} />
            <ActionBar>
              <BookingPrimaryButton booking={booking} />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
