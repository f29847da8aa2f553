import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScheduleConflicts } from '@/api/locations';
import type { ScheduleConflict } from '@/api/schema.generated';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatDateAtTime } from '@/lib/dates';

const REASON_LABELS: Record<ScheduleConflict['reason'], string> = {
  closure_date: 'You’re closed that day',
  outside_hours: 'Outside your opening hours',
  over_capacity: 'More bookings than bays',
};

const NO_CONFLICTS = {
  icon: 'calendar-check',
  color: colors.success,
  title: 'Every booking fits',
  message: 'No upcoming booking falls outside your schedule.',
} as const;

export function ScheduleConflictsScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const { locationId } = route.params;
  const navigation = useNavigation();
  const location = useGarageLocation(locationId);
  const query = useScheduleConflicts(locationId);
  return (
    <Screen header={<ScreenHeader title="Bookings to review" subtitle={location?.name} />}>
      <PagedList
        query={query}
        header={
          Boolean(query.data?.length) && (
            <Banner
              icon="alert-triangle"
              color={colors.warning}
              message="These bookings no longer fit your schedule. Customers still expect to come, until you move or cancel them."
            />
          )
        }
        emptyState={NO_CONFLICTS}
        renderItem={({ id, customerName, start, timeZone, reason }) => (
          <ListCard>
            <ListRow
              title={customerName}
              subtitle={`${formatDateAtTime(start, timeZone)}\n${REASON_LABELS[reason]}`}
              leading={<IconTile icon="calendar-xmark" color={colors.warning} />}
              onPress={() => navigation.navigate('Appointment', { bookingId: id })}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
