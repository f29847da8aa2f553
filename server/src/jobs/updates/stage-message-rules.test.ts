import { expect, it } from 'vitest';
import { createStageMessage } from './stage-message-rules.js';

const SETTINGS = { smsStages: ['ready'], countryCode: 'CA' };

it.each([
  ['quality_check', 'ready', false, true],
  ['received', 'inspection', false, false],
  ['inspection', 'awaiting_approval', false, true],
  ['ready', 'quality_check', true, true],
  ['delivered', 'ready', true, false],
  ['in_progress', 'awaiting_approval', true, true],
])(
  'a move from %s to %s with isCorrection %s has an SMS: %s',
  (previousStage, stage, isCorrection, expected) => {
    const job = { number: 'JC-000001', stage: previousStage };

    const { smsText } = createStageMessage(job, { stage, isCorrection }, SETTINGS);

    expect(smsText !== null).toBe(expected);
  },
);
