import type { Job, Stage } from '@/api/schema.generated';

export function getAdjacentStages({ stage, stageSequence }: Job): {
  previousStage?: Stage;
  nextStage?: Stage;
} {
  const index = stageSequence.indexOf(stage);
  return index === -1
    ? {}
    : { previousStage: stageSequence[index - 1], nextStage: stageSequence[index + 1] };
}
