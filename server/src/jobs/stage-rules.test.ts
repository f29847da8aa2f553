import { describe, expect, it } from 'vitest';
import {
  classifyStageMove,
  listStageSequence,
  shouldClearWaitingForParts,
  STAGES,
} from './stage-rules.js';

describe('classifyStageMove', () => {
  it.each([
    ['received', { inspection: 'forward', cancelled: 'cancel' }],
    [
      'inspection',
      {
        received: 'backward',
        awaiting_approval: 'forward',
        in_progress: 'forward',
        cancelled: 'cancel',
      },
    ],
    ['awaiting_approval', { inspection: 'backward', in_progress: 'forward', cancelled: 'cancel' }],
    [
      'in_progress',
      {
        inspection: 'backward',
        awaiting_approval: 'backward',
        quality_check: 'forward',
        cancelled: 'cancel',
      },
    ],
    ['quality_check', { in_progress: 'backward', ready: 'forward', cancelled: 'cancel' }],
    ['ready', { quality_check: 'backward', delivered: 'forward', cancelled: 'cancel' }],
    ['delivered', { ready: 'backward' }],
    ['cancelled', {}],
  ])('allows exactly the listed moves from %s', (currentStage, expectedMoves) => {
    const moves = STAGES.map((stage) => [stage, classifyStageMove(currentStage, stage, false)]);

    expect(Object.fromEntries(moves.filter(([, move]) => move))).toEqual(expectedMoves);
  });

  it.each([
    ['inspection', 'in_progress'],
    ['in_progress', 'inspection'],
  ])('rejects %s to %s while an estimate is pending', (currentStage, targetStage) => {
    expect(classifyStageMove(currentStage, targetStage, true)).toBeNull();
  });
});

describe('listStageSequence', () => {
  it('omits awaiting_approval', () => {
    expect(listStageSequence('inspection', false)).not.toContain('awaiting_approval');
  });

  it('includes awaiting_approval when it is the current stage', () => {
    expect(listStageSequence('awaiting_approval', false)).toContain('awaiting_approval');
  });
});

it('clears isWaitingForParts for ready and the closed stages', () => {
  expect(STAGES.filter(shouldClearWaitingForParts)).toEqual(['ready', 'delivered', 'cancelled']);
});
