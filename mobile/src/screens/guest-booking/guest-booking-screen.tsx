import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirectoryLocation } from '@/api/directory';
import { getGuestCalendarLink, useCancelGuestBooking, useGuestBooking } from '@/api/guest-bookings';
import type { GuestBooking } from '@/api/schema.generated';
import { CallIconButton } from '@/components/customer-job/contact-buttons';
import { GarageLogo } from '@/components/locations/garage-logo';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { AddToCalendarButton } from '../owner/bookings/add-to-calendar-button';
import {
  getStatusExplanation,
  isBookingChangeable,
  isBookingOverdue,
} from '../owner/bookings/booking-messages';
import { BookingSummary } from '../owner/bookings/booking-summary';
import { CancelBookingButton } from '../owner/bookings/cancel-booking-button';
import { DirectionsButton } from '../owner/garages/directions-button';
import { isLinkError, LinkErrorScreen } from '../tracking/link-error-screen';
import { useIsRootPage } from '../tracking/use-is-root-page';
import { usePageTitle } from '../tracking/use-page-title';

/** A guest's link can neither reschedule `booking` nor open its job. */
function getGuestExplanation(booking: GuestBooking, now: Date): string {
  if (booking.status === 'checked_in') {
    return 'Your vehicle is checked in. Follow the repair with the link in the garage’s texts.';
  }
  return isBookingOverdue(booking, now)
    ? 'This time has passed. Book again if you still need the visit.'
    : getStatusExplanation(booking, now);
}

function BookingGarageLogo({ booking }: { booking: GuestBooking }): ReactElement {
  const { data: location } = useDirectoryLocation(booking.locationId);
  return <GarageLogo name={booking.garageName} logo={location?.logo ?? null} />;
}

function GuestActionBar({ booking }: { booking: GuestBooking }): ReactElement | null {
  const { locationId, status } = booking;
  const navigation = useNavigation();
  const isOverdue = isBookingOverdue(booking, useCurrentTime());
  const { data: location } = useDirectoryLocation(locationId);
  if (!location || (status === 'requested' && !isOverdue)) {
    return null;
  }
  return (
    <ActionBar>
      {status === 'confirmed' && !isOverdue ? (
        <DirectionsButton location={location} />
      ) : (
        <Button
          label="Book again"
          isFlexible
          onPress={() => navigation.navigate('BookingPage', { locationId })}
        />
      )}
    </ActionBar>
  );
}

/** The page of the link in a guest's SMS. */
export function GuestBookingScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const isRootPage = useIsRootPage();
  const now = useCurrentTime();
  const query = useGuestBooking(token);
  const cancelBooking = useCancelGuestBooking(token);
  usePageTitle(joinDetails('Your booking', query.data?.garageName));
  if (isLinkError(query.error)) {
    return <LinkErrorScreen error={query.error} sender="the garage" title="Your booking" />;
  }
  const header = (
    <ScreenHeader
      title={query.data?.garageName ?? 'Your booking'}
      subtitle={query.data && `Booking for ${query.data.name}`}
      leading={query.data?.isLocationBookable && <BookingGarageLogo booking={query.data} />}
      actions={query.data && <CallIconButton phone={query.data.locationPhone} />}
      isRoot={isRootPage}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(booking) => (
          <>
            <ScrollContent>
              <BookingSummary
                booking={booking}
                explanation={getGuestExplanation(booking, now)}
                action={
                  booking.status === 'confirmed' &&
                  !isBookingOverdue(booking, now) && (
                    <AddToCalendarButton getCalendarLink={() => getGuestCalendarLink(token)} />
                  )
                }
              />
              {isBookingChangeable(booking) && (
                <Row>
                  <CancelBookingButton booking={booking} onCancel={cancelBooking} />
                </Row>
              )}
              <GuestFooter />
            </ScrollContent>
            {booking.isLocationBookable && <GuestActionBar booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
