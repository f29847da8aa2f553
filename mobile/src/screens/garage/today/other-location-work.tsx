import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';
import { formatCount } from '@/lib/text';

/** One row for each location of `jobs`, which selects that location. */
export function OtherLocationWork({ jobs }: { jobs: JobSummary[] }): ReactElement | null {
  const { locations } = useCurrentGarage();
  const [, updatePreferences] = usePreferences();
  if (jobs.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {locations.map(({ id, name }) => {
        const jobCount = jobs.filter((job) => job.locationId === id).length;
        return (
          jobCount > 0 && (
            <ListRow
              key={id}
              title={`You have ${formatCount(jobCount, 'job')} at ${name}`}
              subtitle="Switch to that location"
              leading={<IconTile icon="location-dot" />}
              onPress={() => updatePreferences({ selectedLocationId: id })}
            />
          )
        );
      })}
    </ListCard>
  );
}
