import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { StageBadge } from '@/components/jobs/stage-indicators';
import { Badge } from '@/components/ui/badge';
import { colors } from '@/constants/theme';

/** The stage of an open job, which at `awaiting_approval` names the party that has to act. */
export function JobStatusBadge({ job }: { job: CustomerJobSummary }): ReactElement {
  if (job.pendingEstimateTotal !== null) {
    return <Badge label="Needs your approval" color={colors.warning} />;
  }
  return job.stage === 'awaiting_approval' ? (
    <Badge label="Waiting for the garage" color={colors.warning} />
  ) : (
    <StageBadge stage={job.stage} />
  );
}
