import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { CallButton } from '@/components/locations/call-button';
import { GarageLogo } from '@/components/locations/garage-logo';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';
import { ShareJobButton } from './share-job-button';

export function GarageContactRow({ job }: { job: CustomerJob }): ReactElement {
  return (
    <ListRow
      title={job.garageName}
      subtitle={job.locationAddress}
      leading={<GarageLogo name={job.garageName} logo={job.garageLogo} />}
      control={<CallButton phone={job.locationPhone} />}
    />
  );
}

export function VisitDetails({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement {
  return (
    <Section title="This visit">
      <ListCard>
        <ListRow
          title={job.complaint}
          subtitle={joinDetails(
            job.vehicle.plate,
            formatDistance(job.odometerIn, job.odometerUnit),
          )}
          leading={<IconTile icon="car" />}
        />
        <GarageContactRow job={job} />
        {'token' in access && (
          <ListRow
            title="Let someone follow along"
            subtitle="They see only the progress."
            leading={<IconTile icon="user-group" />}
            control={<ShareJobButton access={access} job={job} />}
          />
        )}
      </ListCard>
    </Section>
  );
}
