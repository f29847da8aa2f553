import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnBookings } from '@/api/own-bookings';
import { OwnBookingRow } from '@/components/bookings/own-booking-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';

/** `hasBookAction` is false while `BookingPrompt` offers the same action. */
export function UpcomingBookingSection({
  hasBookAction,
}: {
  hasBookAction: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const query = useOwnBookings({ period: 'upcoming' });
  if (!hasBookAction && !query.data?.length) {
    return null;
  }
  const bookAction = { label: 'Book a visit', onPress: () => navigation.navigate('NewBooking') };
  return (
    <Section title="Upcoming booking" action={hasBookAction ? bookAction : undefined}>
      <QueryState query={query} isInline>
        {([nextBooking]) => (
          <ListCard>
            {nextBooking ? (
              <OwnBookingRow booking={nextBooking} />
            ) : (
              <ListRow title="Nothing booked" leading={<IconTile icon="calendar" />} />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
