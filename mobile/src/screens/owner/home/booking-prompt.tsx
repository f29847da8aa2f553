import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnBookings } from '@/api/own-bookings';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';

/** Renders nothing while the user has an upcoming booking. */
export function BookingPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const { data: bookings } = useOwnBookings({ period: 'upcoming' });
  if (bookings?.length !== 0) {
    return null;
  }
  return (
    <PromptCard
      icon="screwdriver-wrench"
      title="Need a service or a repair?"
      message="Pick a garage and a time, then follow the work live."
    >
      <Button
        label="Book a visit"
        icon="calendar"
        isFlexible
        onPress={() => navigation.navigate('NewBooking')}
      />
    </PromptCard>
  );
}
