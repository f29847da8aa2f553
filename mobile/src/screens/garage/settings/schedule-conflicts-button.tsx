import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScheduleConflicts } from '@/api/locations';
import { Button } from '@/components/ui/button';

/** Renders only while the location has conflicts. */
export function ScheduleConflictsButton({
  locationId,
}: {
  locationId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const { data: conflicts = [] } = useScheduleConflicts(locationId);
  return conflicts.length === 0 ? null : (
    <Button
      label="Review bookings that no longer fit"
      icon="alert-triangle"
      variant="tinted"
      isCompact
      onPress={() => navigation.navigate('ScheduleConflicts', { locationId })}
    />
  );
}
