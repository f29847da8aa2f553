import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useOwnBookings } from '@/api/own-bookings';
import { TabHeader } from '@/components/account/tab-header';
import { OwnBookingRow } from '@/components/bookings/own-booking-row';
import { FloatingButton } from '@/components/ui/floating-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { BayScene } from '@/components/vehicles/bay-scene';
import { localizeSpelling } from '@/lib/spelling';

const EMPTY_STATE_BY_PERIOD = {
  upcoming: {
    title: 'No upcoming bookings',
    message: 'Choose a garage and a time that suits you.',
  },
  past: {
    title: 'No past bookings',
    message: localizeSpelling('Earlier and cancelled visits will appear here.'),
  },
};

type Period = keyof typeof EMPTY_STATE_BY_PERIOD;

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function BookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>('upcoming');
  const query = useOwnBookings({ period });
  const bookingAction = { label: 'Book a visit', onPress: () => navigation.navigate('NewBooking') };
  const segments = (
    <Segments<Period> options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
  );
  return (
    <Screen
      header={<TabHeader title="Bookings" subtitle="Your garage visits" segments={segments} />}
      floatingButton={Boolean(query.data?.length) && <FloatingButton {...bookingAction} />}
    >
      <PagedList
        query={query}
        isDivided
        emptyState={{
          ...EMPTY_STATE_BY_PERIOD[period],
          drawing: <BayScene />,
          action: bookingAction,
        }}
        renderItem={(booking) => <OwnBookingRow booking={booking} />}
      />
    </Screen>
  );
}
