import type { Job, Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';

export function getAdjacentStages({ stage, stageSequence }: Job): {
  previousStage?: Stage;
  nextStage?: Stage;
} {
  const index = stageSequence.indexOf(stage);
  return index === -1
    ? {}
    : { previousStage: stageSequence[index - 1], nextStage: stageSequence[index + 1] };
}

export function formatMoveLabel(stage: Stage): string {
  return `Move to ${STAGE_APPEARANCE[stage].label.toLowerCase()}`;
}
