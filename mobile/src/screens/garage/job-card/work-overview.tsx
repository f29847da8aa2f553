import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Job } from '@/api/schema.generated';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import { isPastPromisedTime } from '@/components/jobs/job-rules';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDistance } from '@/lib/vehicles';
import { getAdjacentStages } from './adjacent-stages';
import { getNextAction } from './next-action';
import { useStageActions } from './use-stage-actions';

function WarningBadges({ job }: { job: Job }): ReactElement | null {
  const isOverdue = isPastPromisedTime(job, useCurrentTime());
  // `estimateStatus` stays `declined` during a revision, until the next version is sent.
  const isDeclined = job.isOpen && job.estimateStatus === 'declined' && job.canReviseEstimate;
  if (!isDeclined && !isOverdue && !job.isWaitingForParts) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {isDeclined && (
        <Badge
          label={job.stage === 'awaiting_approval' ? 'Estimate declined' : 'Extra work declined'}
          icon="xmark"
          color={colors.danger}
        />
      )}
      {isOverdue && <Badge label="Overdue" icon="clock" color={colors.danger} />}
      {job.isWaitingForParts && (
        <Badge label="Waiting for parts" icon="truck" color={colors.warning} />
      )}
    </Row>
  );
}

/** The complaint and warnings, with the stage move when the action bar has another action. */
export function WorkOverview({ job }: { job: Job }): ReactElement {
  const { moveForward, moveSheet } = useStageActions(job);
  const { nextStage } = getAdjacentStages(job);
  const hasMoveButton = getNextAction(job) !== 'moveStage' && job.stage !== 'awaiting_approval';
  return (
    <>
      <Row gap="sm" isWrapping>
        <Column gap="none" style={styles.complaint}>
          <Text numberOfLines={2}>{job.complaint}</Text>
          <Text variant="caption">{`In at ${formatDistance(job.odometerIn, job.odometerUnit)}`}</Text>
        </Column>
        {nextStage && hasMoveButton && (
          <Button
            label={formatMoveLabel(nextStage)}
            variant="tinted"
            isCompact
            onPress={() => moveForward(nextStage)}
          />
        )}
      </Row>
      <WarningBadges job={job} />
      {moveSheet}
    </>
  );
}

const styles = StyleSheet.create({
  complaint: { flexGrow: 1, flexBasis: 150 },
});
