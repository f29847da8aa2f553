import { type ReactElement, useState } from 'react';
import { useMoveJobStage } from '@/api/jobs';
import type { Job, Stage } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { formatMoveLabel, getAdjacentStages } from './adjacent-stages';
import { type NotedMove, showStageToast, StageNoteSheet } from './stage-note-sheet';

export function StageActionBar({ job }: { job: Job }): ReactElement | null {
  const moveJobStage = useMoveJobStage(job.id);
  const [notedMove, setNotedMove] = useState<NotedMove | null>(null);
  const { previousStage, nextStage } = getAdjacentStages(job);

  async function moveForward(stage: Stage): Promise<void> {
    showStageToast(await moveJobStage({ stage, expectedStage: job.stage }));
  }

  if (!nextStage) {
    return null;
  }
  return (
    <ActionBar>
      {previousStage && (
        <IconButton
          icon="corner-up-left"
          label="Step back"
          shape="square"
          onPress={() =>
            setNotedMove({ kind: 'backward', stage: previousStage, expectedStage: job.stage })
          }
        />
      )}
      <Button
        label={formatMoveLabel(nextStage)}
        trailingIcon="arrow-right"
        isFlexible
        onPress={() => moveForward(nextStage)}
      />
      {notedMove && (
        <StageNoteSheet jobId={job.id} move={notedMove} onClose={() => setNotedMove(null)} />
      )}
    </ActionBar>
  );
}
