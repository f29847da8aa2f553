import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { useCurrentTime } from '@/hooks/use-current-time';
import { ActivityRow } from './activity-row';
import { StageCard } from './stage-card';
import { getStatusMessages } from './status-messages';

interface JobStatusCardProps {
  job: CustomerJob;
  /** Null hides the Call button. */
  phone: string | null;
  isLive: boolean;
}

export function JobStatusCard({ job, phone, isLive }: JobStatusCardProps): ReactElement {
  const now = useCurrentTime();
  return (
    <StageCard
      job={job}
      {...getStatusMessages(job, now)}
      isLive={isLive}
      isSceneLow={job.pendingEstimateTotal !== null}
    >
      <ActivityRow job={job} phone={phone} now={now} />
    </StageCard>
  );
}
