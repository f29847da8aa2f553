import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { getAdjacentStages } from './adjacent-stages';
import type { StageActions } from './use-stage-actions';

export function StageButtons({ job, actions }: { job: Job; actions: StageActions }): ReactElement {
  const { moveForward, openMoveSheet } = actions;
  const { previousStage, nextStage } = getAdjacentStages(job);
  return (
    <>
      {previousStage && (
        <IconButton
          icon="corner-up-left"
          label="Step back"
          shape="square"
          onPress={() => openMoveSheet('backward', previousStage)}
        />
      )}
      {nextStage && (
        <Button
          label={formatMoveLabel(nextStage)}
          trailingIcon="arrow-right"
          isFlexible
          onPress={() => moveForward(nextStage)}
        />
      )}
    </>
  );
}
