import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnBookings } from '@/api/own-bookings';
import { OwnBookingRow } from '@/components/bookings/own-booking-row';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';

export function UpcomingBookingSection(): ReactElement | null {
  const navigation = useNavigation();
  const { data: bookings = [] } = useOwnBookings({ period: 'upcoming' });
  const [nextBooking] = bookings;
  if (!nextBooking) {
    return null;
  }
  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all bookings',
    onPress: () => navigation.navigate('OwnerTabs', { screen: 'Bookings' }),
  };
  return (
    <Section title="Upcoming booking" action={bookings.length > 1 ? listAction : undefined}>
      <ListCard>
        <OwnBookingRow booking={nextBooking} />
      </ListCard>
    </Section>
  );
}
