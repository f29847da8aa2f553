import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { PendingSyncBadge } from '@/components/ui/sync-status';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { hasPendingChanges } from '@/offline/pending-changes';
import { usePendingCommands } from '@/offline/use-command-queue';
import { getDeclinedFlag } from './job-flags';
import { isPastPromisedTime } from './job-rules';
import { WaitingForPartsBadge } from './stage-indicators';

interface JobFlagBadgesProps {
  job: JobSummary;
  /** For a screen whose header shows the sync state. */
  isSyncHidden?: boolean;
}

export function JobFlagBadges({ job, isSyncHidden }: JobFlagBadgesProps): ReactElement | null {
  const isOverdue = isPastPromisedTime(job, useCurrentTime());
  const declinedFlag = getDeclinedFlag(job);
  const isPending = hasPendingChanges(job.id, usePendingCommands()) && !isSyncHidden;
  if (!isPending && !declinedFlag && !isOverdue && !job.isWaitingForParts) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {declinedFlag && <Badge {...declinedFlag} icon="xmark" />}
      {isOverdue && <Badge label="Overdue" icon="clock" color={colors.danger} />}
      {job.isWaitingForParts && <WaitingForPartsBadge />}
      {isPending && <PendingSyncBadge />}
    </Row>
  );
}
