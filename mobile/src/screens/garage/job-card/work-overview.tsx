import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Job } from '@/api/schema.generated';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { JobFlagBadges } from '@/components/jobs/job-flag-badges';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCanBill } from '@/context/account-context';
import { formatDistance } from '@/lib/vehicles';
import { getAdjacentStages } from './adjacent-stages';
import { getNextAction } from './next-action';
import { useStageActions } from './use-stage-actions';

/** The complaint and warnings, with the stage move when the action bar has another action. */
export function WorkOverview({ job }: { job: Job }): ReactElement {
  const { moveForward, moveSheet } = useStageActions(job);
  const { nextStage } = getAdjacentStages(job);
  const canBill = useCanBill();
  const hasMoveButton =
    getNextAction(job, canBill) !== 'moveStage' && job.stage !== 'awaiting_approval';
  return (
    <>
      <Row gap="sm" isWrapping>
        <Column gap="none" style={styles.complaint}>
          <Text numberOfLines={2}>{job.complaint}</Text>
          <Text variant="caption">{`Came in at ${formatDistance(job.odometerIn, job.odometerUnit)}`}</Text>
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
      <JobFlagBadges job={job} isSyncHidden />
      {job.isOpen && <UnreachableBanner reason={job.unreachableReason} />}
      {moveSheet}
    </>
  );
}

const styles = StyleSheet.create({
  complaint: { flexGrow: 1, flexBasis: 150 },
});
