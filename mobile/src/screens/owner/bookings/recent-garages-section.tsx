import type { ReactElement } from 'react';
import { useOwnJobs } from '@/api/customer-jobs';
import { useOwnBookings } from '@/api/own-bookings';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';

const MAX_LOCATION_COUNT = 3;

/** The locations of the user's bookings and past jobs, above the heading of the full directory. */
export function RecentGaragesSection({
  onSelect,
}: {
  onSelect: (locationId: string) => void;
}): ReactElement | null {
  const { data: bookings = [] } = useOwnBookings({ period: 'upcoming' });
  const { data: jobs = [] } = useOwnJobs({ isOpen: 'false' });
  const visitByLocationId = new Map(
    [...bookings, ...jobs].map((visit) => [visit.locationId, visit]),
  );
  if (visitByLocationId.size === 0) {
    return null;
  }
  return (
    <>
      <Section title="Your garages">
        <ListCard>
          {[...visitByLocationId.values()].slice(0, MAX_LOCATION_COUNT).map((visit) => (
            <ListRow
              key={visit.locationId}
              title={visit.garageName}
              subtitle={visit.locationName}
              leading={<IconTile icon="clock-rotate-left" />}
              onPress={() => onSelect(visit.locationId)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="All garages" />
    </>
  );
}
