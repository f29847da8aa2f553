import { expect, it } from 'vitest';
import { buildLine, buildWork } from '../../../test/factories/job-work.js';
import { listJobCardLines, summarizeWork } from './work-summary-rules.js';

it('separates the approved total from the additional total', () => {
  const work = buildWork([buildLine('approved', 100), buildLine('draft', 50)]);

  expect(summarizeWork(work, false)).toMatchObject({ approvedTotal: 110, additionalTotal: 55 });
});

it('permits no estimate or invoice for an invoiced job', () => {
  const work = buildWork([buildLine('approved', 100), buildLine('draft', 50)]);

  expect(summarizeWork(work, true)).toMatchObject({
    canSendEstimate: false,
    canCreateInvoice: false,
  });
});

it('marks a discount above the subtotal as capped', () => {
  const work = buildWork([buildLine('draft', 20), buildLine('approved', -50, { groupId: null })]);

  expect(listJobCardLines(work)[1]).toMatchObject({ total: -20, isCapped: true });
});
