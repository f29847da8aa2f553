import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { WaitingForPartsBadge } from '@/components/jobs/stage-indicators';
import { Row } from '@/components/ui/layout';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatPromisedTime } from './promised-time';
import { StageCard } from './stage-card';

/** A job stays at `awaiting_approval` when its estimate is declined or edited. */
function getHeadline({ stage, estimates: [estimate] }: CustomerJob): string {
  if (stage !== 'awaiting_approval' || estimate?.status === 'sent') {
    return STAGE_APPEARANCE[stage].headline;
  }
  return estimate?.status === 'declined'
    ? 'You declined the estimate'
    : 'The garage is preparing your estimate';
}

export function JobStatusCard({
  job,
  isLive,
}: {
  job: CustomerJob;
  isLive: boolean;
}): ReactElement {
  const now = useCurrentTime();
  const isMechanicWorking = job.mechanicFirstName !== null && job.isOpen && job.stage !== 'ready';
  const workshopText = isMechanicWorking ? `${job.mechanicFirstName} is on it` : job.locationName;
  return (
    <StageCard
      stage={job.stage}
      title={getHeadline(job)}
      subtitle={joinDetails(workshopText, formatPromisedTime(job, now))}
      isLive={job.isOpen && isLive}
    >
      {job.isWaitingForParts && (
        <Row>
          <WaitingForPartsBadge />
        </Row>
      )}
    </StageCard>
  );
}
