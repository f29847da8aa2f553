const ORDERED_STAGES = [
  'received',
  'inspection',
  'awaiting_approval',
  'in_progress',
  'quality_check',
  'ready',
  'delivered',
] as const;

export const STAGES = [...ORDERED_STAGES, 'cancelled'] as const;
export type Stage = (typeof STAGES)[number];

type StageMove = 'forward' | 'backward' | 'cancel';

export function isBeforeStage(stage: Stage, otherStage: Stage): boolean {
  return STAGES.indexOf(stage) < STAGES.indexOf(otherStage);
}

export function isWorkComplete(stage: Stage): boolean {
  return stage === 'ready' || stage === 'delivered';
}

/** The stages that the app's next and back buttons step through, starting from `currentStage`. */
export function listStageSequence(currentStage: Stage, isEstimatePending: boolean): Stage[] {
  const includesApproval = isEstimatePending || currentStage === 'awaiting_approval';
  return ORDERED_STAGES.filter((stage) => stage !== 'awaiting_approval' || includesApproval);
}

/** Returns null for a move that is not allowed. */
export function classifyStageMove(
  currentStage: Stage,
  targetStage: Stage,
  isEstimatePending: boolean,
): StageMove | null {
  if (currentStage === 'cancelled') {
    return null;
  }
  if (targetStage === 'cancelled') {
    return currentStage === 'delivered' ? null : 'cancel';
  }
  const offsets = [ORDERED_STAGES, listStageSequence(currentStage, isEstimatePending)]
    .filter((sequence) => sequence.includes(targetStage))
    .map((sequence) => sequence.indexOf(targetStage) - sequence.indexOf(currentStage));
  if (offsets.includes(1)) {
    return 'forward';
  }
  return offsets.includes(-1) ? 'backward' : null;
}

/** A move to `ready` or to a closed stage resets `isWaitingForParts`. */
export function shouldClearWaitingForParts(targetStage: Stage): boolean {
  return ['ready', 'delivered', 'cancelled'].includes(targetStage);
}
