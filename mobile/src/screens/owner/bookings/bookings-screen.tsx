import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useOwnBookings } from '@/api/own-bookings';
import { TabHeader } from '@/components/account/tab-header';
import { OwnBookingRow } from '@/components/bookings/own-booking-row';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Chips, type Option } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';

const EMPTY_STATE_BY_PERIOD = {
  upcoming: {
    icon: 'calendar',
    title: 'No upcoming bookings',
    message: 'Choose a garage and a time that suits you.',
  },
  past: {
    icon: 'clock-rotate-left',
    title: 'No past bookings',
    message: 'Earlier and cancelled visits will appear here.',
  },
} as const;

type Period = keyof typeof EMPTY_STATE_BY_PERIOD;

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>('upcoming');
  const query = useOwnBookings({ period });
  return (
    <Screen header={<TabHeader title="Bookings" subtitle="Your garage visits" />}>
      <PagedList
        query={query}
        toolbar={
          <Chips label="Show" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        }
        emptyState={EMPTY_STATE_BY_PERIOD[period]}
        renderItem={(booking) => (
          <ListCard>
            <OwnBookingRow booking={booking} />
          </ListCard>
        )}
      />
      <ActionBar>
        <Button
          label="Book a visit"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewBooking')}
        />
      </ActionBar>
    </Screen>
  );
}
