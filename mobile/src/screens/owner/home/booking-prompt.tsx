import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { SceneCard } from '@/components/customer-job/scene-card';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { BayScene } from '@/components/vehicles/bay-scene';

/** Replaces the job cards while the user has no open job. */
export function BookingPrompt({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const navigation = useNavigation();
  return (
    <SceneCard scene={<BayScene vehicle={vehicle} isLow />}>
      <Column gap="none">
        <Text variant="headline">Need a service or a repair?</Text>
        <Text variant="caption">Pick a garage and a time, then follow the work live.</Text>
      </Column>
      <Button
        label="Book a visit"
        icon="calendar"
        onPress={() => navigation.navigate('NewBooking')}
      />
    </SceneCard>
  );
}
