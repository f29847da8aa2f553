import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { WaitingForPartsBadge } from '@/components/jobs/stage-indicators';
import { Row } from '@/components/ui/layout';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatClosingDay, formatPromisedTime } from './job-messages';
import { StageCard } from './stage-card';

/** A job stays at `awaiting_approval` when its estimate is declined or edited. */
function getHeadline({ stage, estimates: [estimate] }: CustomerJob): string {
  if (stage !== 'awaiting_approval' || estimate?.status === 'sent') {
    return STAGE_APPEARANCE[stage].headline;
  }
  if (estimate?.status === 'declined') {
    return 'You declined the estimate';
  }
  return `The garage is ${estimate ? 'updating' : 'preparing'} your estimate`;
}

function formatSubtitle(job: CustomerJob, now: Date): string {
  if (!job.isOpen) {
    return joinDetails(formatClosingDay(job, now), job.locationName);
  }
  if (job.stage === 'ready') {
    return `Waiting for you at ${job.locationAddress}`;
  }
  const workshopText = job.mechanicFirstName
    ? `${job.mechanicFirstName} is on it`
    : job.locationName;
  return joinDetails(workshopText, formatPromisedTime(job, now));
}

export function JobStatusCard({
  job,
  isLive,
}: {
  job: CustomerJob;
  isLive: boolean;
}): ReactElement {
  const now = useCurrentTime();
  return (
    <StageCard
      stage={job.stage}
      title={getHeadline(job)}
      subtitle={formatSubtitle(job, now)}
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
