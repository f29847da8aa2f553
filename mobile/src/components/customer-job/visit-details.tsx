import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { CallButton } from '@/components/locations/call-button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';

export function VisitDetails({ job }: { job: CustomerJob }): ReactElement {
  return (
    <Section title="This visit">
      <ListCard>
        <ListRow
          title={job.complaint}
          subtitle={joinDetails(
            job.vehicle.plate,
            formatDistance(job.odometerIn, job.odometerUnit),
          )}
          leading={<IconTile icon="car" color={colors.cyan} />}
        />
        <ListRow
          title={job.garageName}
          subtitle={job.locationAddress}
          leading={<IconTile icon="warehouse" />}
          control={<CallButton phone={job.locationPhone} />}
        />
      </ListCard>
    </Section>
  );
}
