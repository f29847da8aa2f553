import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { formatMoveLabel, getAdjacentStages } from './adjacent-stages';
import { useStageActions } from './use-stage-actions';

export function StageButtons({ job }: { job: Job }): ReactElement {
  const { moveForward, openMoveSheet, moveSheet } = useStageActions(job);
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
      {moveSheet}
    </>
  );
}
