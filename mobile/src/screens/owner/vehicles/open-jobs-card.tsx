import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnJobs } from '@/api/customer-jobs';
import type { Vehicle } from '@/api/schema.generated';
import { JobStatusBadge } from '@/components/customer-job/job-status-badge';
import { ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { STAGE_APPEARANCE } from '@/constants/stages';

/** Renders nothing while no garage has an open job for `vehicle`. */
export function OpenJobsCard({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const navigation = useNavigation();
  const { data: openJobs = [] } = useOwnJobs({ isOpen: 'true' });
  const jobs = openJobs.filter((job) => job.ownerVehicleId === vehicle.id);
  if (jobs.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={`At ${job.garageName}`}
          subtitle={
            <Row>
              <JobStatusBadge job={job} />
            </Row>
          }
          leading={<IconTile {...STAGE_APPEARANCE[job.stage]} />}
          onPress={() => navigation.navigate('OwnerJob', { jobId: job.id })}
        />
      ))}
    </ListCard>
  );
}
