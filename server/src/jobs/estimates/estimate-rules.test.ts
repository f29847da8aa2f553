import { expect, it } from 'vitest';
import { buildLine, buildWork, PRICING } from '../../../test/factories/job-work.js';
import { editLine } from '../work/line-rules.js';
import {
  canSendEstimate,
  priceApprovedWork,
  priceWork,
  requirePendingEstimate,
  shouldAwaitApproval,
} from './estimate-rules.js';

it('prices included lines together with approved lines', () => {
  const work = buildWork([buildLine('approved', 100), buildLine('draft', 50)]);

  expect(priceWork(work, () => true)).toMatchObject({
    total: 165,
    previouslyApprovedTotal: 110,
    additionalTotal: 55,
  });
});

it('returns null for work without an approved line', () => {
  expect(priceApprovedWork(buildWork([buildLine('sent', 50)]))).toBeNull();
});

it('permits sending a draft line', () => {
  expect(canSendEstimate(buildWork([buildLine('draft', 50)]))).toBe(true);
});

it('does not permit resending a notified version', () => {
  expect(canSendEstimate(buildWork([buildLine('sent', 50)]))).toBe(false);
});

it('rejects an estimateId that is not pending', () => {
  expect(() => requirePendingEstimate(buildWork([buildLine('sent', 50)]), 'other')).toThrow(
    'estimateId other',
  );
});

it('moves a ready job to awaiting_approval for an addition', () => {
  const work = buildWork([buildLine('draft', 50)]);

  expect(
    shouldAwaitApproval(
      'ready',
      priceWork(work, () => true),
    ),
  ).toBe(true);
});

it('keeps stage ready for an increase', () => {
  const work = buildWork([editLine(buildLine('approved', 50), { qty: 2 }, PRICING)]);

  expect(
    shouldAwaitApproval(
      'ready',
      priceWork(work, () => true),
    ),
  ).toBe(false);
});
