import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@/api/schema.generated';
import { JobFlagBadges } from '@/components/jobs/job-flag-badges';
import { formatAssignment, formatMoveLabel } from '@/components/jobs/job-messages';
import { StageStepper } from '@/components/jobs/stage-indicators';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatDistance, formatVehicleName } from '@/lib/vehicles';
import { getAdjacentStages } from './adjacent-stages';
import { getNextAction } from './next-action';
import { SelfAssignButton } from './self-assign-button';
import { useStageActions } from './use-stage-actions';

function StageRow({ job }: { job: Job }): ReactElement {
  const { moveForward, moveSheet } = useStageActions(job);
  const { nextStage } = getAdjacentStages(job);
  const { label } = STAGE_APPEARANCE[job.stage];
  const hasMoveButton = getNextAction(job) !== 'moveStage' && job.stage !== 'awaiting_approval';

  return (
    <Row gap="sm" align="flex-start">
      <Row gap="sm" isFlexible isWrapping>
        <Text variant="label" role="heading" aria-label={`Stage: ${label}`} aria-live="polite">
          {label}
        </Text>
        <JobFlagBadges job={job} />
      </Row>
      {nextStage && hasMoveButton && (
        <View style={styles.moveButton}>
          <Button
            label={formatMoveLabel(nextStage)}
            trailingIcon="arrow-right"
            variant="link"
            isCompact
            onPress={() => moveForward(nextStage)}
          />
        </View>
      )}
      {moveSheet}
    </Row>
  );
}

export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Text variant="section" numberOfLines={2} isFlexible>
            {formatVehicleName(job.vehicle)}
          </Text>
          <Plate plate={job.vehicle.plate} />
        </Row>
        <Text numberOfLines={3}>{job.complaint}</Text>
        <Text variant="caption">
          {joinDetails(
            formatDistance(job.odometerIn, job.odometerUnit),
            formatAssignment(job, now),
          )}
        </Text>
      </Column>
      {job.stage !== 'cancelled' && <StageStepper stage={job.stage} />}
      <StageRow job={job} />
      <SelfAssignButton job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target within the height of the stage label.
  moveButton: { marginVertical: -spacing.md },
});
