import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { JobFlagBadges } from '@/components/jobs/job-flag-badges';
import { formatAssignment } from '@/components/jobs/job-list-card';
import { StageStepper } from '@/components/jobs/stage-indicators';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatDistance, formatVehicleName } from '@/lib/vehicles';
import { SelfAssignButton } from './self-assign-button';

export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  const { label } = STAGE_APPEARANCE[job.stage];
  return (
    <Card>
      <Column gap="none">
        <Row>
          <Text variant="label" isFlexible>
            {formatVehicleName(job.vehicle)}
          </Text>
          <Plate plate={job.vehicle.plate} />
        </Row>
        <Text variant="caption">
          {joinDetails(
            formatDistance(job.odometerIn, job.odometerUnit),
            formatAssignment(job, now),
          )}
        </Text>
      </Column>
      {job.stage !== 'cancelled' && <StageStepper stage={job.stage} />}
      <Row justify="space-between" gap="sm" isWrapping>
        <Text variant="label" role="heading" aria-label={`Stage: ${label}`} aria-live="polite">
          {label}
        </Text>
        <JobFlagBadges job={job} />
      </Row>
      <SelfAssignButton job={job} />
    </Card>
  );
}
